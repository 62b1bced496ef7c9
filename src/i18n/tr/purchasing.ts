import type { purchasing as source } from '../en/purchasing';
import type { Translation } from '../Translation';

export const purchasing: Translation<typeof source, 'tr'> = {
  methods: {
    cash: 'Kasadan',
    transfer: 'Bankadan',
    credit: 'Vadeli',
  },
  delivery: {
    title: 'Mal girişi',
  },
  supplierReturn: {
    title: 'Mal iadesi',
  },
  history: {
    title: 'Geçmiş mal girişleri',
  },
  count: {
    title: 'Sayım',
  },
  prices: {
    title: 'Toplu fiyat değişikliği',
  },
  reorder: {
    title: 'Sipariş listesi',
  },
  errors: {
    supplierRequired: 'Vadeli alım için toptancı seçin.',
  },
};
