import type { backup as source } from '../en/backup';
import type { Translation } from '../Translation';

export const backup: Translation<typeof source, 'ar'> = {
  errors: {
    backupUnrecognized: 'هذا الملف ليس نسخة احتياطية من هذا التطبيق.',
    backupDamaged: 'هذه النسخة تالفة أو ناقصة. نزّلها أو أرسلها من جديد، أو استخدم نسخة أخرى.',
    backupTooNew: 'أُنشئت هذه النسخة بإصدار أحدث من التطبيق. حدّث التطبيق لاستعادتها.',
    backupTooLarge: 'هذا الملف كبير جدًا. الحد الأقصى للنسخة {{limitMegabytes, integer}} ميغابايت.',
    backupInflatesTooFar: 'حجم هذا الملف بعد فك ضغطه أكبر مما تتسع له النسخة الاحتياطية.',
    backupInconsistent: 'السجلات في هذه النسخة غير متطابقة. استخدم نسخة أخرى.',
    backupIsStaffCopy: 'هذه نسخة لهاتف موظف. لا يمكن استعادة إلا نسخة المالك.',
    staffCopyMismatch: 'هذه النسخة ليست لهذا الهاتف. اطلب من المالك دعوته من جديد.',
    backupDirectoryUnavailable:
      'تعذّر حفظ النسخة في {{directoryName}}. تأكد من وجود مساحة أو اختر المجلد من جديد.',
  },
};
