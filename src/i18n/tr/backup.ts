import type { backup as source } from '../en/backup';
import type { Translation } from '../Translation';

export const backup: Translation<typeof source, 'tr'> = {
  ownerOnly: 'Yedekler işletme sahibinin telefonunda alınır ve geri yüklenir.',
  lastBackup: 'Son yedek',
  overdue: 'Gecikti',
  age: {
    never: 'Henüz yok',
    daysAgo_one: '{{count, integer}} gün önce',
    daysAgo_other: '{{count, integer}} gün önce',
  },
  explanation:
    'Tüm dükkânınız tek bir dosyada. Telefon kaybolursa diye Drive’da, e-postada ya da kendinize attığınız bir mesajda saklayın. Dosyayı alan herkes okuyabilir.',
  create: 'Şimdi yedekle',
  creating: 'Yedek hazırlanıyor',
  savedQuestion: 'Yedek dosyasını kaydettiniz ya da gönderdiniz mi?',
  saved: 'Evet',
  notSaved: 'Hayır',
  pickFile: 'Yedek dosyası seç',
  pickFileHint: 'Onaylamadan hiçbir şey değişmez',
  automatic: {
    title: 'Otomatik yedek',
    hint: 'Her vardiyadan sonra bir klasöre',
    directory: 'Klasör',
  },
  reminder: {
    overdue_one: '{{count, integer}} gündür yedek alınmadı.',
    overdue_other: '{{count, integer}} gündür yedek alınmadı.',
    automaticFailed: 'Otomatik yedek alınamadı.',
    action: 'Yedekle',
  },
  localCopies: {
    title: 'Bu telefondaki kopyalar',
    safetyCopy: 'Son geri yüklemeden öncesi',
    snapshot: 'Kasa kapanışı kopyası',
  },
  guide: {
    title: 'İşletmenizi geri yükleyin',
    find: {
      title: 'Son yedeğinizi bulun',
      hint: 'Drive’da, e-postada ya da sohbetlerde, adında “backup” geçen bir zip dosyası.',
    },
    pick: {
      title: 'Dosyayı seçin ya da eski telefonu okutun',
      hint: 'Eski telefonda QR kodu Ayarlar’daki Veri aktarımı bölümündedir.',
    },
    confirm: {
      title: 'Kontrol edip onaylayın',
      hint: 'Ürünler, satışlar ve veresiyeler geri gelir; bu telefon işletme sahibinin telefonu olur.',
    },
    spreadsheetHint:
      'Yalnızca ürün listeniz mi var? CSV ya da Excel dosyasını seçip onunla yeni bir işletme açın.',
    scanTransfer: 'Eski telefondaki QR’ı okut',
  },
  restore: {
    title: 'Geri yükle',
    checking: 'Yedek kontrol ediliyor',
    failed: 'Geri yüklenemiyor',
    nothingChanged: 'Bu telefonda hiçbir şey değişmedi.',
    chooseAnother: 'Başka bir yedek seç',
    counts: '{{products}}, {{customers}}',
    customerCount_one: '{{count, integer}} müşteri',
    customerCount_other: '{{count, integer}} müşteri',
    savedAt: 'Tarih',
    sales: 'Satışlar',
    noLostSales: 'Bu telefonda daha yeni satış yok.',
    lostSales_one: 'Bu telefondaki daha yeni {{count, integer}} satış kaybolacak.',
    lostSales_other: 'Bu telefondaki daha yeni {{count, integer}} satış kaybolacak.',
    otherBusiness:
      'Bu farklı bir işletme. {{businessName}} ve tüm satışlarının ({{saleCount, integer}}) yerini alacak.',
    safetyCopyHint:
      'Bu telefondaki her şeyin yerine yedek yüklenir. Bir güvenlik kopyası saklanır; yedekleme ekranından ona dönebilirsiniz.',
    laterRecordsHint: 'Bu tarihten sonra kaydedilenler bu yedekte yoktur.',
    replace: 'Verilerimin üzerine yaz',
    done: 'Verileriniz geri yüklendi',
  },
  recovery: {
    otherSource: 'Dosyadan ya da başka telefondan',
    otherSourceMessage:
      'Uygulama karşılama ekranından yeniden başlar; orada bir yedeği geri yükleyebilir ya da davetle katılabilirsiniz. Bozuk dosya bu telefonda saklanır.',
  },
  errors: {
    backupUnrecognized: 'Bu dosya bu uygulamanın bir yedeği değil.',
    backupDamaged:
      'Bu yedek bozuk veya eksik. Yeniden indirin, yeniden gönderin ya da başka bir yedek kullanın.',
    backupTooNew:
      'Bu yedek uygulamanın daha yeni bir sürümüyle alınmış. Geri yüklemek için uygulamayı güncelleyin.',
    backupTooLarge: 'Bu dosya çok büyük. Bir yedek en fazla {{limitMegabytes, integer}} MB olabilir.',
    backupInflatesTooFar: 'Bu dosya açıldığında bir yedeğin alabileceğinden fazla veri çıkıyor.',
    backupInconsistent: 'Bu yedekteki kayıtlar birbirini tutmuyor. Başka bir yedek kullanın.',
    backupIsStaffCopy:
      'Bu, personel telefonu için bir kopya. Yalnızca işletme sahibinin yedeği geri yüklenebilir.',
    staffCopyMismatch: 'Bu kopya bu telefon için hazırlanmamış. İşletme sahibinden yeniden davet isteyin.',
    backupDirectoryUnavailable:
      'Yedek {{directoryName}} klasörüne kaydedilemedi. Boş yer olduğundan emin olun ya da klasörü yeniden seçin.',
  },
};
