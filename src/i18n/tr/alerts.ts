import type { alerts as source } from '../en/alerts';
import type { Translation } from '../Translation';

export const alerts: Translation<typeof source, 'tr'> = {
  channelName: 'Stok uyarıları',
  deliveryTime: 'Saat 09:00’da bildirim',
  contents: 'Neler bildirilir',
  expiryTitle: 'Son kullanma tarihleri',
  expiryRule: 'Tarihten yedi gün önce başlar',
  lowStockTitle: 'Azalan stok',
  lowStockRule: 'Kritik stok seviyesine inen ürünler',
  expiresToday: 'Son gün bugün: {{names}}',
  expiresSoon: '7 gün içinde tarihi dolacak: {{names}}',
  low: 'Azalan: {{names}}',
  out: 'Tükenen: {{names}}',
  nameSeparator: ',',
  namesAndMore: '{{names}} ve {{unnamedCount}} ürün daha',
  promptTitle: 'Hiçbir tarihi kaçırmayın',
  promptMessage: 'Tarihi yaklaşan ve azalan ürünler 09:00’da bildirilsin.',
  allow: 'Uyarıları aç',
  notNow: 'Şimdi değil',
  permissionDenied: 'Telefon ayarlarında bu uygulamanın bildirimleri kapalı.',
  badgeHint: 'Stok sekmesi, bildirimler kapalıyken de kontrol bekleyen ürün sayısını gösterir.',
  badge_one: '{{count}} ürün kontrol bekliyor',
  badge_other: '{{count}} ürün kontrol bekliyor',
  errors: {
    alertSchedulingFailed: 'Stok uyarıları kurulamadı. Stok sekmesinden takip edin. ({{cause}})',
  },
};
