import type { sales as source } from '../en/sales';
import type { Translation } from '../Translation';

export const sales: Translation<typeof source, 'tr'> = {
  errors: {
    saleAlreadyVoided: 'Bu satış zaten iptal edilmiş.',
    saleHasRefund: 'Bu satışın iadesi var, iptal edilemez. Kalanını iade edin.',
    saleOutsideShift:
      'Satış yalnızca kendi vardiyasında ve yapıldığı telefonda iptal edilebilir. Bunun yerine iade edin.',
    refundExceedsSale: 'Bu, satışta iade edilebilecek miktardan fazla.',
  },
};
