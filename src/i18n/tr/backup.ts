import type { backup as source } from '../en/backup';
import type { Translation } from '../Translation';

export const backup: Translation<typeof source, 'tr'> = {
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
      'Bu, çalışan telefonu için bir kopya. Yalnızca işletme sahibinin yedeği geri yüklenebilir.',
    staffCopyMismatch: 'Bu kopya bu telefon için hazırlanmamış. İşletme sahibinden yeniden davet isteyin.',
    backupDirectoryUnavailable:
      'Yedek {{directoryName}} klasörüne kaydedilemedi. Boş yer olduğundan emin olun ya da klasörü yeniden seçin.',
  },
};
