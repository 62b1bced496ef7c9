import type { backup as source } from '../en/backup';
import type { Translation } from '../Translation';

export const backup: Translation<typeof source, 'es'> = {
  errors: {
    backupUnrecognized: 'Este archivo no es una copia de seguridad de esta app.',
    backupDamaged: 'Esta copia está dañada o incompleta. Descárgala o envíala de nuevo, o usa otra.',
    backupTooNew: 'Esta copia se hizo con una versión más nueva de la app. Actualízala para restaurarla.',
    backupTooLarge:
      'Este archivo es demasiado grande. Una copia puede ocupar hasta {{limitMegabytes, integer}} MB.',
    backupInflatesTooFar: 'Al descomprimirse, este archivo ocupa más de lo que admite una copia.',
    backupInconsistent: 'Los registros de esta copia no cuadran entre sí. Usa otra copia.',
    backupIsStaffCopy: 'Esta copia es para el teléfono de un empleado. Solo se puede restaurar la del dueño.',
    staffCopyMismatch: 'Esta copia no se hizo para este teléfono. Pide al dueño que lo invite de nuevo.',
    backupDirectoryUnavailable:
      'No se pudo guardar la copia en {{directoryName}}. Comprueba que hay espacio o vuelve a elegir la carpeta.',
  },
};
