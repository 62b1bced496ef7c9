import type { sales as source } from '../en/sales';
import type { Translation } from '../Translation';

export const sales: Translation<typeof source, 'es'> = {
  receipt: 'Ticket',
  receiptTitle: 'Ticket {{receiptNumber}}',
  customer: 'Cliente',
  packName: '{{name}} (paquete de {{packSize}})',
  discount: 'Descuento',
  rounding: 'Redondeo',
  change: 'Cambio',
  includedVat: 'IVA {{rate, percent}} incluido',
  balanceOwed: 'Nuevo saldo pendiente',
  balanceInCredit: 'Nuevo saldo a favor',
  notTaxInvoice: 'No es una factura fiscal',
  status: {
    voided: 'Anulada',
    refunded: 'Devuelta',
    partlyRefunded: 'Devuelta en parte',
  },
  paperWidth: 'Ancho del papel',
  paperSize: 'Papel de {{width}} mm',
  print: 'Imprimir',
  sharePdf: 'PDF',
  shareText: 'Enviar como texto',
  errors: {
    saleAlreadyVoided: 'Esta venta ya está anulada.',
    saleHasRefund: 'Esta venta tiene una devolución y no se puede anular. Devuelve el resto.',
    saleOutsideShift: 'Una venta solo se anula en su turno y en el teléfono que la hizo. Haz una devolución.',
    refundExceedsSale: 'Es más de lo que queda por devolver de esta venta.',
  },
};
