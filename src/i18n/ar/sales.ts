import type { sales as source } from '../en/sales';
import type { Translation } from '../Translation';

export const sales: Translation<typeof source, 'ar'> = {
  errors: {
    saleAlreadyVoided: 'هذا البيع ملغى بالفعل.',
    saleHasRefund: 'لهذا البيع مرتجع فلا يمكن إلغاؤه. أرجِع المتبقي بدلًا من ذلك.',
    saleOutsideShift: 'يُلغى البيع في ورديته وعلى الهاتف الذي سجّله فقط. سجّل مرتجعًا بدلًا من ذلك.',
    refundExceedsSale: 'هذا أكثر من المتبقي للإرجاع في هذا البيع.',
  },
};
