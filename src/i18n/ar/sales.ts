import type { sales as source } from '../en/sales';
import type { Translation } from '../Translation';

export const sales: Translation<typeof source, 'ar'> = {
  receipt: 'الإيصال',
  receiptTitle: 'إيصال {{receiptNumber}}',
  customer: 'العميل',
  packName: '{{name}} (عبوة {{packSize}})',
  discount: 'خصم',
  rounding: 'تقريب',
  change: 'الباقي',
  includedVat: 'شامل ضريبة {{rate, percent}}',
  balanceOwed: 'المتبقي عليه',
  balanceInCredit: 'الرصيد له',
  notTaxInvoice: 'هذه ليست فاتورة ضريبية',
  status: {
    voided: 'ملغى',
    refunded: 'أُرجع كاملًا',
    partlyRefunded: 'أُرجع جزئيًا',
  },
  paperWidth: 'عرض الورق',
  paperSize: 'ورق {{width}} مم',
  print: 'طباعة',
  sharePdf: 'ملف PDF',
  shareText: 'إرسال كرسالة',
  errors: {
    saleAlreadyVoided: 'هذا البيع ملغى بالفعل.',
    saleHasRefund: 'لهذا البيع مرتجع فلا يمكن إلغاؤه. أرجِع المتبقي بدلًا من ذلك.',
    saleOutsideShift: 'يُلغى البيع في ورديته وعلى الهاتف الذي سجّله فقط. سجّل مرتجعًا بدلًا من ذلك.',
    refundExceedsSale: 'هذا أكثر من المتبقي للإرجاع في هذا البيع.',
  },
};
