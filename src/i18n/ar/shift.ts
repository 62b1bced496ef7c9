import type { shift as source } from '../en/shift';
import type { Translation } from '../Translation';

export const shift: Translation<typeof source, 'ar'> = {
  title: 'الوردية',
  open: 'فتح الوردية',
  close: 'إغلاق الوردية',
  openingFloat: 'رصيد أول الوردية',
  openingFloatHint: 'كم يوجد من النقد في الصندوق الآن؟',
  lastCounted: 'النقد عند آخر إغلاق: {{amount, money}}',
  dateCheck: {
    title: 'هل التاريخ صحيح؟',
    hint: 'إن كان خاطئًا فصحّحه أولًا من إعدادات الهاتف، وإلا سُجّلت المبيعات في يوم آخر.',
    confirm: 'التاريخ صحيح',
  },
  cashTotals: {
    sale: 'مبيعات نقدية',
    refund: 'مرتجعات نقدية',
    void: 'مبيعات نقدية ملغاة',
    customerPayment: 'ديون مسددة نقدًا',
    supplierPayment: 'مدفوعات للمورّدين',
    delivery: 'بضاعة مدفوعة نقدًا',
  },
  salesTotals: {
    grossSales: 'إجمالي البيع',
    refundTotal: 'المرتجعات',
    voidTotal: 'المبيعات الملغاة',
    roundingTotal: 'التقريب',
  },
  reasons: {
    expense: 'مصروف',
    owner: 'شخصي',
    safeOrBank: 'الخزنة أو البنك',
    otherIncome: 'دخل آخر',
  },
  summary: 'ملخص الوردية',
  expectedCash: 'النقد المتوقع',
  countedCash: 'النقد الفعلي',
  difference: 'الفرق',
  status: {
    open: 'مفتوحة',
    notCounted: 'لم تُجرد',
  },
  errors: {},
};
