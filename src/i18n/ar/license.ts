import type { license as source } from '../en/license';
import type { Translation } from '../Translation';

export const license: Translation<typeof source, 'ar'> = {
  pro: 'Pro',
  upgrade: 'الترقية إلى Pro',
  summary: 'أصناف بلا حدود وكل التقارير',
  reasons: {
    productLimit: 'وصلت إلى حد {{limit}} صنف في النسخة المجانية. ادفع مرة واحدة لإزالة الحد نهائيًا.',
    reports: 'هذا التقرير ضمن Pro. دفعة واحدة بلا اشتراك.',
    general: 'دفعة واحدة لهذا المتجر وكل هواتفه، بلا اشتراك.',
  },
  benefits: {
    products: 'أصناف بلا حدود',
    productsDetail: 'بدلًا من {{limit}}',
    reports: 'كل التقارير',
    reportsDetail: 'مبيعات الأصناف والضريبة والأستاذ وغيرها',
    documents: 'ملفات PDF بلا علامة مائية',
    documentsDetail: 'جاهزة للمحاسب',
  },
  purchase: 'الحصول على Pro',
  restore: 'استعادة المشتريات',
  enterKey: 'إدخال المفتاح',
  key: 'مفتاح الترخيص',
  notOwnedAfter: {
    purchase: 'بعد الدفع يصلك مفتاح. اضغط على رابطه أو الصقه في «إدخال المفتاح».',
    restore: 'لم نجد عملية شراء لهذا المتجر. إن كان لديك مفتاح فأدخله.',
  },
  active: 'Pro مفعّل',
  activeMessage: 'شكرًا لك. ستحصل عليه هواتفك الأخرى عند المزامنة التالية.',
  errors: {
    storeUnavailable: 'الشراء غير متاح حاليًا',
    licenseKeyInvalid: 'هذا المفتاح غير صالح لهذا المتجر. تأكد من نسخه كاملًا.',
  },
};
