import type { sync as source } from '../en/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof source, 'es'> = {
  unnamedDevice: 'Teléfono {{code}}',
  errors: {
    mergeChangesOwner:
      'Tu negocio se restauró en ese teléfono. Si continúas, pasa a ser el del dueño y este queda como teléfono del personal. Después, sincroniza otra vez para enviar lo registrado aquí.',
    mergeHasRemovedDevice:
      'Estos cambios incluyen registros de un teléfono que quitaste. Acéptalos solo si confías en ellos. El teléfono sigue quitado.',
    mergeAddsDevice:
      'Estos cambios añaden un teléfono que no se invitó desde este. Ocurre al cambiar o restaurar un teléfono. Acéptalos solo si lo conoces.',
    changeSetUnrecognized:
      'Esto no es un archivo de sincronización. Abre la sincronización en el otro teléfono y envía desde ahí.',
    changeSetTooLarge:
      'Un archivo de sincronización ocupa como máximo {{limitMegabytes}} MB. Comprueba que elegiste el correcto.',
    changeSetTooNew:
      'El otro teléfono tiene una versión más nueva de la app. Actualízala en este y sincroniza otra vez.',
    changeSetTooOld:
      'El otro teléfono tiene una versión anterior de la app. Actualízala allí y sincroniza otra vez.',
    changeSetDamaged: 'Los cambios llegaron dañados y no se añadió ninguno. Envíalos otra vez.',
    changeSetForeign: 'Estos cambios son de otro negocio.',
    changeSetFromSelf: 'Este archivo se creó en este teléfono. Ábrelo en el otro.',
    changeSetFromUnknownDevice: 'Estos cambios vienen de un teléfono que no se ha unido a este negocio.',
    changeSetFromRemovedDevice:
      'El dueño quitó ese teléfono. Solo el teléfono del dueño puede aceptar sus cambios.',
    changeSetIncomplete:
      'Faltan cambios anteriores y no se añadió nada. Envía primero los cambios de este teléfono o elige «Enviar todo» en el otro.',
    changeSetNotPermitted:
      'Estos cambios incluyen algo que un teléfono del personal no puede hacer y no se añadió ninguno.',
    changeLogRolledBack:
      'Este teléfono volvió a datos anteriores y así no puede sincronizar. En el del dueño, restaura una copia de seguridad. Uno del personal debe reinstalar la app y ser invitado de nuevo.',
    deviceRemoved: 'Ese teléfono se quitó y no se le envía nada.',
    deviceIsOwner: 'El teléfono del dueño no se puede quitar.',
    deviceAlreadyJoined: 'Ese teléfono ya se unió. Sincroniza con él.',
    invitationUnrecognized: 'Esto no es una invitación. Escanea el código del teléfono del dueño.',
    invitationReplyUnrecognized:
      'Esto no es la respuesta a una invitación. Escanea el código del teléfono que se une.',
    invitationVersionMismatch:
      'Los dos teléfonos tienen versiones distintas de la app. Actualiza ambos e inténtalo otra vez.',
    invitationForeign: 'Esta respuesta es para una invitación de otro negocio u otro teléfono.',
    invitationExpired: 'Esta invitación caducó. Crea otra y revisa la fecha de los dos teléfonos.',
    invitationUsed: 'Esta invitación ya se usó. Cada teléfono necesita la suya.',
  },
};
