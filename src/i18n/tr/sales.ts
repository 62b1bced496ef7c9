import type { sales as source } from '../en/sales';
import type { Translation } from '../Translation';

export const sales: Translation<typeof source, 'tr'> = {
  receipt: 'Fiş',
  receiptTitle: 'Fiş {{receiptNumber}}',
  customer: 'Müşteri',
  packName: '{{name}} ({{packSize}} adetlik paket)',
  discount: 'İndirim',
  rounding: 'Yuvarlama',
  change: 'Para üstü',
  includedVat: '{{rate, percent}} KDV dahil',
  balanceOwed: 'Yeni borç',
  balanceInCredit: 'Yeni alacak',
  notTaxInvoice: 'Mali değeri yoktur',
  status: {
    voided: 'İptal edildi',
    refunded: 'İade edildi',
    partlyRefunded: 'Kısmi iade',
  },
  paperWidth: 'Kâğıt genişliği',
  paperSize: '{{width}} mm kâğıt',
  print: 'Yazdır',
  sharePdf: 'PDF',
  shareText: 'Mesaj olarak gönder',
  errors: {
    saleAlreadyVoided: 'Bu satış zaten iptal edilmiş.',
    saleHasRefund: 'Bu satışın iadesi var, iptal edilemez. Kalanını iade edin.',
    saleOutsideShift:
      'Satış yalnızca kendi vardiyasında ve yapıldığı telefonda iptal edilebilir. Bunun yerine iade edin.',
    refundExceedsSale: 'Bu, satışta iade edilebilecek miktardan fazla.',
  },
};
