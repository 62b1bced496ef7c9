import type { purchasing as source } from '../en/purchasing';
import type { Translation } from '../Translation';

export const purchasing: Translation<typeof source, 'ar'> = {
  methods: {
    cash: 'من الصندوق',
    transfer: 'من البنك',
    credit: 'على الحساب',
  },
  delivery: {
    title: 'استلام بضاعة',
  },
  supplierReturn: {
    title: 'إرجاع بضاعة',
  },
  history: {
    title: 'الاستلامات السابقة',
  },
  count: {
    title: 'جرد المخزون',
  },
  prices: {
    title: 'تغيير الأسعار',
  },
  reorder: {
    title: 'قائمة الطلبية',
  },
  errors: {
    supplierRequired: 'اختر مورّدًا للشراء على الحساب.',
  },
};
