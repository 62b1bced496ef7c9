import type { shift as source } from '../en/shift';
import type { Translation } from '../Translation';

export const shift: Translation<typeof source, 'tr'> = {
  title: 'Vardiya',
  open: 'Kasayı aç',
  close: 'Kasayı kapat',
  openingFloat: 'Açılış parası',
  openingFloatHint: 'Şu an kasada ne kadar para var?',
  lastCounted: 'Son kapanışta sayılan: {{amount, money}}',
  dateCheck: {
    title: 'Tarih doğru mu?',
    hint: 'Yanlışsa önce telefonun ayarlarından düzeltin, yoksa satışlar yanlış güne yazılır.',
    confirm: 'Tarih doğru',
  },
  cashTotals: {
    sale: 'Nakit satışlar',
    refund: 'Nakit iadeler',
    void: 'İptal edilen nakit satışlar',
    customerPayment: 'Nakit tahsilat',
    supplierPayment: 'Toptancıya ödenen',
    delivery: 'Nakit ödenen mal girişi',
  },
  salesTotals: {
    grossSales: 'Satılan',
    refundTotal: 'İadeler',
    voidTotal: 'İptaller',
    roundingTotal: 'Yuvarlama',
  },
  reasons: {
    expense: 'Gider',
    owner: 'Şahsi',
    safeOrBank: 'Ana kasa, banka',
    otherIncome: 'Diğer gelir',
  },
  summary: 'Vardiya özeti',
  expectedCash: 'Kasada olması gereken',
  countedCash: 'Sayılan para',
  difference: 'Fark',
  status: {
    open: 'Açık',
    notCounted: 'Sayılmadı',
  },
  errors: {},
};
