import type { sync as source } from '../en/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof source, 'tr'> = {
  unnamedDevice: 'Telefon {{code}}',
  title: 'Eşitleme',
  stepPosition: 'Adım {{stepNumber}}/{{stepCount}}',
  preparing: 'Hazırlanıyor',
  listSeparator: ',',
  nothingNew: 'Yeni bir şey yok',
  start: {
    title: 'İki telefonu güncelleyin',
    ownerAdvice:
      'Önce diğer telefonun satışlarını alın, sonra fiyatları ve stoku gönderin. İnternet gerekmez.',
    staffAdvice:
      'Önce bu telefonun satışlarını gönderin, sonra yeni fiyatları ve stoku alın. İnternet gerekmez.',
    emptyTitle: 'Henüz başka telefon yok',
    emptyMessage: 'Kasiyerin telefonu katıldığında satışları buradan raporlara gelir.',
    removedNotice:
      'İşletme sahibi bu telefonu kaldırdı. Kayıtlarını yine de onun telefonuna gönderebilirsiniz.',
  },
  send: {
    title: 'Değişiklikleri gönder',
    chooseRecipient: 'Hangi telefona?',
    firstInstructions: 'Diğer telefonda eşitlemeyi açıp “Değişiklikleri al”a dokunun.',
    secondInstructions: 'Diğer telefonda “İleri: al”a dokunun.',
    next: 'İleri: al',
    finish: 'Bitir',
    received: 'Alınan: {{changes}}',
    everything: 'Her şeyi gönder',
    changesOnly: 'Yalnızca yenileri gönder',
  },
  receive: {
    title: 'Değişiklikleri al',
    firstInstructions: 'Diğer telefonda eşitlemeyi açıp “Değişiklikleri gönder”e dokunun.',
    secondInstructions: 'Şimdi diğer telefonun kodunu okutun veya gönderdiği dosyayı seçin.',
    merging: 'Değişiklikler ekleniyor',
    failed: 'Hiçbir şey eklenmedi',
    sendFirst: 'Önce bu telefondan gönder',
    accept: 'Değişiklikleri kabul et',
    becomeStaff: 'Personel telefonu yap',
  },
  confirmations: {
    mergeChangesOwner: 'Yetki devredilsin mi: {{name}}?',
    mergeHasRemovedDevice: 'Kayıtlar kabul edilsin mi: {{name}}?',
    mergeAddsDevice: '{{name}} eklensin mi?',
  },
  result: {
    title: 'Eşitleme tamamlandı',
    receivedFrom: 'Gelenler: {{name}}',
  },
  changes: {
    sale_one: '{{count, integer}} satış',
    sale_other: '{{count, integer}} satış',
    refund_one: '{{count, integer}} iade',
    refund_other: '{{count, integer}} iade',
    payment_one: '{{count, integer}} tahsilat',
    payment_other: '{{count, integer}} tahsilat',
    shift_one: '{{count, integer}} vardiya',
    shift_other: '{{count, integer}} vardiya',
    delivery_one: '{{count, integer}} mal girişi',
    delivery_other: '{{count, integer}} mal girişi',
    product_one: '{{count, integer}} ürün güncellemesi',
    product_other: '{{count, integer}} ürün güncellemesi',
    customer_one: '{{count, integer}} müşteri',
    customer_other: '{{count, integer}} müşteri',
    other_one: '{{count, integer}} diğer değişiklik',
    other_other: '{{count, integer}} diğer değişiklik',
  },
  conflictsTitle: 'Kontrol edin',
  clearConflicts: 'Kontrol edildi',
  conflicts: {
    customerOverpaid: 'Alacaklı duruma geçti. Bir tahsilat iki telefona da girilmiş olabilir.',
    paymentReversedTwice: 'Bir tahsilat iki telefonda da geri alındı, borç fazla görünüyor.',
    saleRefundedTwice: 'Bu satış iki telefonda da iade edildi. İki iade de geçerli.',
    duplicateCustomer: 'Bu adla artık iki müşteri var.',
    duplicateBarcode: 'Aynı barkod başka bir üründe de var, okutunca o ürün bulunur.',
    duplicateCategory: 'Bu kategori iki telefonda da eklendi ve birleştirildi.',
  },
  devices: {
    roles: {
      owner: 'Sahip',
      staff: 'Personel',
      removed: 'Kaldırıldı',
    },
    thisPhone: 'Bu telefon',
    lastSync: 'Son eşitleme: {{time}}',
    neverSynced: 'Henüz eşitlenmedi',
    replaced: 'Geri yüklemeyle değiştirildi',
    ownerHint:
      'Adını değiştirmek veya kaldırmak için telefona dokunun. Vardiyalarda ve raporlarda bu ad görünür.',
    staffHint:
      'Adını değiştirmek için bu telefona dokunun. Satışların işletme sahibine ulaşması için her vardiyadan sonra eşitleyin.',
    name: 'Telefon adı',
    rename: 'Adını değiştir',
    sendDataAgain: 'Dükkân verilerini yeniden gönder',
    remove: 'Telefonu kaldır',
    removeTitle: '{{name}} kaldırılsın mı?',
    removeMessage:
      'Artık güncelleme almaz, kasasındaki para ana kasaya veya bankaya yazılır. Tüm satışları sizde olsun diye mümkünse önce eşitleyin.',
    removeWarning: 'O telefondaki veri kopyası silinmez. Uygulamayı oradan kaldırın.',
  },
  invite: {
    title: 'Kasiyer telefonu ekleyin',
    message:
      'Satış, iade ve tahsilat yapar, kendi kasasını açıp kapatır. Maliyet ve rapor göstermez, ürünleri değiştiremez.',
    trustNotice: 'Telefon dükkân verilerinin tam kopyasını saklar, yalnızca güvendiğiniz kişiyi davet edin.',
    create: 'Davet oluştur',
    showTitle: 'Daveti gösterin',
    showInstructions: 'Diğer telefonda “Davetle katıl”a dokunup bu kodu okutun.',
    qrLabel: 'Davet QR kodu',
    codeLabel: 'Davet kodu {{code}}',
    validUntil: 'Tek telefon için. Son geçerlilik: {{expiresAt, dateTime}}',
    scanReply: 'İleri: yanıtı okut',
    scanTitle: 'Yanıtı okutun',
    scanInstructions: 'Diğer telefon şimdi kendi kodunu gösteriyor. Okutunca davet kullanılmış olur.',
    showAgain: 'Daveti yeniden göster',
    sendTitle: 'Dükkân verilerini gönderin',
    sendInstructions: 'Diğer telefonda “İleri: verileri al”a dokunun.',
    prepareData: 'Verileri hazırla',
  },
  join: {
    scanTitle: 'Daveti okutun',
    scanInstructions: 'İşletme sahibinin telefonunda Ayarlar’ı açıp “Cihaz davet et”e dokunun.',
    replyTitle: 'Yanıtınızı gösterin',
    replyInstructions: 'İşletme sahibi “İleri: yanıtı okut”a dokunup bu kodu okutur.',
    qrLabel: 'Yanıt QR kodu',
    scanAnother: 'Başka bir davet okut',
    receiveData: 'İleri: verileri al',
    receiveTitle: 'Dükkân verilerini alın',
    receiveInstructions: 'İşletme sahibinin telefonundaki kodu okutun veya gönderdiği dosyayı seçin.',
    showAgain: 'Yanıtı yeniden göster',
    installing: 'Dükkân kuruluyor',
    failed: 'Bu telefon katılamadı',
  },
  errors: {
    mergeChangesOwner:
      'İşletmeniz o telefona geri yüklenmiş. Devam ederseniz işletme sahibinin telefonu o olur, bu telefon da personel telefonu olur. Buradaki kayıtları göndermek için ardından yeniden eşitleyin.',
    mergeHasRemovedDevice:
      'Bu değişikliklerde kaldırdığınız bir telefonun kayıtları var. Yalnızca güveniyorsanız kabul edin. Telefon kaldırılmış olarak kalır.',
    mergeAddsDevice:
      'Bu değişiklikler, bu telefondan davet edilmemiş bir telefon ekliyor. Bir telefon değiştirildiğinde veya geri yüklendiğinde böyle olur. Yalnızca telefonu tanıyorsanız kabul edin.',
    changeSetUnrecognized: 'Bu bir eşitleme dosyası değil. Diğer telefonda eşitlemeyi açıp oradan gönderin.',
    changeSetTooLarge:
      'Eşitleme dosyası en fazla {{limitMegabytes}} MB olabilir. Doğru dosyayı seçtiğinizden emin olun.',
    changeSetTooNew:
      'Diğer telefonda uygulamanın daha yeni bir sürümü var. Bu telefonda uygulamayı güncelleyip yeniden eşitleyin.',
    changeSetTooOld:
      'Diğer telefonda uygulamanın eski bir sürümü var. Orada uygulamayı güncelleyip yeniden eşitleyin.',
    changeSetDamaged: 'Değişiklikler bozuk geldi, hiçbiri eklenmedi. Yeniden gönderin.',
    changeSetForeign: 'Bu değişiklikler başka bir işletmeye ait.',
    changeSetFromSelf: 'Bu dosya bu telefonda oluşturuldu. Diğer telefonda açın.',
    changeSetFromUnknownDevice: 'Bu değişiklikler işletmeye katılmamış bir telefondan geliyor.',
    changeSetFromRemovedDevice:
      'İşletme sahibi o telefonu kaldırdı. Değişikliklerini yalnızca işletme sahibinin telefonu kabul edebilir.',
    changeSetIncomplete:
      'Önceki değişiklikler eksik olduğu için hiçbir şey eklenmedi. Önce bu telefonun değişikliklerini gönderin ya da diğer telefonda “Her şeyi gönder”i seçin.',
    changeSetNotPermitted:
      'Bu değişikliklerde personel telefonunun yapamayacağı bir işlem var, hiçbiri eklenmedi.',
    changeLogRolledBack:
      'Bu telefon eski verilere dönmüş, bu hâliyle eşitlenemez. İşletme sahibinin telefonunda bir yedeği geri yükleyin. Personel telefonunda uygulama yeniden kurulup tekrar davet edilmelidir.',
    deviceRemoved: 'O telefon kaldırıldığı için ona bir şey gönderilmez.',
    deviceIsOwner: 'İşletme sahibinin telefonu kaldırılamaz.',
    deviceAlreadyJoined: 'O telefon zaten katılmış. Onunla eşitleme yapın.',
    invitationUnrecognized: 'Bu bir davet değil. İşletme sahibinin telefonundaki kodu okutun.',
    invitationReplyUnrecognized: 'Bu bir davet yanıtı değil. Katılan telefondaki kodu okutun.',
    invitationVersionMismatch:
      'İki telefonda uygulamanın farklı sürümleri var. İkisini de güncelleyip yeniden deneyin.',
    invitationForeign: 'Bu yanıt başka bir işletmenin veya telefonun davetine ait.',
    invitationExpired:
      'Bu davetin süresi dolmuş. Yeni bir davet oluşturun ve iki telefonun tarihini kontrol edin.',
    invitationUsed: 'Bu davet daha önce kullanılmış. Her telefon için ayrı davet gerekir.',
  },
};
