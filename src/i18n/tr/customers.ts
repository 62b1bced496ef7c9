import type { customers as source } from '../en/customers';
import type { Translation } from '../Translation';

export const customers: Translation<typeof source, 'tr'> = {
  search: 'Ad veya telefon',
  phone: 'Telefon',
  owedSince: 'En eski borç: {{date}}',
  nothingOwed: 'Borç yok',
  overLimit: 'Limit aşıldı',
  customer: {
    inDebt: 'Borcu',
    inCredit: 'Alacağı',
    new: 'Yeni müşteri',
    choose: 'Müşteri seç',
    noneYet: 'Henüz müşteri yok',
  },
  supplier: {
    inDebt: 'Borcunuz',
    inCredit: 'Alacağınız',
    new: 'Yeni toptancı',
    choose: 'Toptancı seç',
    noneYet: 'Henüz toptancı yok',
    label: 'Toptancı',
    none: 'Toptancı yok',
  },
  errors: {
    paymentExceedsBalance: 'Ödeme, borçtan ({{debt, money}}) fazla olamaz.',
    paymentAlreadyReversed: 'Bu ödeme zaten geri alındı.',
    documentNotPayment: 'Yalnızca ödemeler geri alınabilir.',
    writeOffExceedsBalance: 'Borç yalnızca {{debt, money}}',
    balanceUnchanged: 'Bakiye zaten bu tutarda',
    balanceNotZero: 'Arşivlemek için bakiye sıfır olmalı.',
  },
};
