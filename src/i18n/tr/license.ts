import type { license as source } from '../en/license';
import type { Translation } from '../Translation';

export const license: Translation<typeof source, 'tr'> = {
  pro: 'Pro',
  upgrade: 'Pro’ya geç',
  summary: 'Sınırsız ürün ve bütün raporlar',
  reasons: {
    productLimit: 'Ücretsiz sürümdeki {{limit}} ürün sınırına ulaştınız. Bir kez ödeyin, sınır kalksın.',
    reports: 'Bu rapor Pro ile açılır. Bir kez ödersiniz, abonelik yok.',
    general: 'Bu işletme ve bütün telefonları için bir kez ödersiniz. Abonelik yok.',
  },
  benefits: {
    products: 'Sınırsız ürün',
    productsDetail: '{{limit}} ürün yerine',
    reports: 'Bütün raporlar',
    reportsDetail: 'Ürün satışları, KDV, mizan ve fazlası',
    documents: 'Filigransız PDF',
    documentsDetail: 'Muhasebeciniz için hazır',
  },
  purchase: 'Pro’yu al',
  restore: 'Satın alımı geri yükle',
  enterKey: 'Anahtar gir',
  key: 'Lisans anahtarı',
  notOwnedAfter: {
    purchase:
      'Ödemeden sonra bir anahtar alırsınız. Bağlantısına dokunun ya da “Anahtar gir” ile yapıştırın.',
    restore: 'Bu işletme için satın alım bulunamadı. Anahtarınız varsa girin.',
  },
  active: 'Pro etkin',
  activeMessage: 'Teşekkürler. Diğer telefonlarınızda ilk eşitlemede açılır.',
  errors: {
    storeUnavailable: 'Mağazaya ulaşılamıyor',
    licenseKeyInvalid: 'Bu anahtar bu işletme için geçerli değil. Tamamını kopyaladığınızdan emin olun.',
  },
};
