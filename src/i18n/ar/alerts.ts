import type { alerts as source } from '../en/alerts';
import type { Translation } from '../Translation';

export const alerts: Translation<typeof source, 'ar'> = {
  channelName: 'تنبيهات المخزون',
  deliveryTime: 'إشعار في التاسعة صباحًا',
  contents: 'ما الذي يصلك',
  expiryTitle: 'تواريخ الصلاحية',
  expiryRule: 'بدءًا من سبعة أيام قبل التاريخ',
  lowStockTitle: 'النواقص',
  lowStockRule: 'الأصناف التي بلغت حد النقص',
  expiresToday: 'ينتهي اليوم: {{names}}',
  expiresSoon: 'ينتهي خلال 7 أيام: {{names}}',
  low: 'قارب على النفاد: {{names}}',
  out: 'نفد: {{names}}',
  nameSeparator: '،',
  namesAndMore: '{{names}} وغيرها ({{unnamedCount}})',
  promptTitle: 'لا يفوتك أي تاريخ',
  promptMessage: 'إشعار في التاسعة صباحًا بما قارب على الانتهاء أو النفاد.',
  allow: 'تفعيل التنبيهات',
  notNow: 'ليس الآن',
  permissionDenied: 'إشعارات هذا التطبيق متوقفة في إعدادات الهاتف.',
  badgeHint: 'يعرض تبويب المخزون دائمًا عدد الأصناف التي تحتاج إلى متابعة، حتى بلا إشعارات.',
  badge_zero: '{{count}} صنف يحتاج إلى متابعة',
  badge_one: 'صنف واحد يحتاج إلى متابعة',
  badge_two: 'صنفان يحتاجان إلى متابعة',
  badge_few: '{{count}} أصناف تحتاج إلى متابعة',
  badge_many: '{{count}} صنفًا يحتاج إلى متابعة',
  badge_other: '{{count}} صنف يحتاج إلى متابعة',
  errors: {
    alertSchedulingFailed: 'تعذّرت جدولة التنبيهات. راجع تبويب المخزون. ({{cause}})',
  },
};
