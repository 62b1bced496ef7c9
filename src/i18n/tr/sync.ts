import type { sync as source } from '../en/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof source, 'tr'> = {
  unnamedDevice: 'Telefon {{code}}',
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
