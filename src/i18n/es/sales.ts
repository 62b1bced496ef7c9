import type { sales as source } from '../en/sales';
import type { Translation } from '../Translation';

export const sales: Translation<typeof source, 'es'> = {
  errors: {
    saleAlreadyVoided: 'Esta venta ya está anulada.',
    saleHasRefund: 'Esta venta tiene una devolución y no se puede anular. Devuelve el resto.',
    saleOutsideShift: 'Una venta solo se anula en su turno y en el teléfono que la hizo. Haz una devolución.',
    refundExceedsSale: 'Es más de lo que queda por devolver de esta venta.',
  },
};
