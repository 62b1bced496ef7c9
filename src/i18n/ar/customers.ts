import type { customers as source } from '../en/customers';
import type { Translation } from '../Translation';

export const customers: Translation<typeof source, 'ar'> = {
  search: 'الاسم أو رقم الهاتف',
  phone: 'رقم الهاتف',
  owedSince: 'مستحق منذ {{date}}',
  nothingOwed: 'لا يوجد دين',
  overLimit: 'تجاوز الحد',
  customer: {
    inDebt: 'المتبقي عليه',
    inCredit: 'رصيد له',
    new: 'عميل جديد',
    choose: 'اختر العميل',
    noneYet: 'لا يوجد عملاء بعد',
  },
  supplier: {
    inDebt: 'المتبقي عليك',
    inCredit: 'رصيد لك',
    new: 'مورّد جديد',
    choose: 'اختر المورّد',
    noneYet: 'لا يوجد مورّدون بعد',
    label: 'المورّد',
    none: 'بدون مورّد',
  },
  errors: {
    paymentExceedsBalance: 'لا يمكن أن تزيد الدفعة على الدين البالغ {{debt, money}}.',
    paymentAlreadyReversed: 'سبق إلغاء هذه الدفعة.',
    documentNotPayment: 'يمكن إلغاء الدفعات فقط.',
    writeOffExceedsBalance: 'الدين {{debt, money}} فقط',
    balanceUnchanged: 'هذا هو الرصيد الحالي بالفعل',
    balanceNotZero: 'يجب أن يكون الرصيد صفرًا قبل الأرشفة.',
  },
};
