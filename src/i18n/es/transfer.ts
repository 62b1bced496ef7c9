import type { transfer as source } from '../en/transfer';
import type { Translation } from '../Translation';

export const transfer: Translation<typeof source, 'es'> = {
  code: 'Código QR de transferencia',
  scanHint: 'Apunta al QR del otro teléfono',
  showCode: 'Mostrar código QR',
  sendAsFile: 'Enviar como archivo',
  pickFile: 'Elegir un archivo',
  durationSeconds_one: 'Cerca de {{count}} segundo por QR',
  durationSeconds_many: 'Unos {{count}} segundos por QR',
  durationSeconds_other: 'Unos {{count}} segundos por QR',
  durationMinutes_one: 'Cerca de {{count}} minuto por QR',
  durationMinutes_many: 'Unos {{count}} minutos por QR',
  durationMinutes_other: 'Unos {{count}} minutos por QR',
  qrRecommended: 'Ten lista la cámara del otro teléfono. No hace falta internet.',
  fileRecommended: 'Un archivo es mucho más rápido. Envíalo por Quick Share, AirDrop, Bluetooth o un chat.',
  sendingHint: 'El código va cambiando. No muevas los teléfonos hasta que el otro lo reciba todo.',
  receiving: 'Recibiendo',
  title: 'Cambia de teléfono',
  message:
    'Copia toda la tienda de un teléfono a otro, sin internet. El que la recibe pasa a ser el del dueño.',
  send: 'Enviar desde este teléfono',
  receive: 'Recibir en este teléfono',
  preparing: 'Preparando tus datos',
  sendInstructions: 'En el otro teléfono, toca Restaurar en la primera pantalla y escanea el QR.',
  receiveInstructions:
    'En el otro teléfono abre Ajustes, Transferir datos y toca «Enviar desde este teléfono».',
  errors: {
    transferCodeForeign: 'Este no es un código de transferencia de esta app.',
    transferVersionTooNew: 'El otro teléfono tiene una versión más nueva. Actualiza la app en este.',
    transferDamaged: 'El código se leyó mal. Sigue escaneando.',
    transferIdMismatch: 'Este código es de otra transferencia. Toca Cancelar para empezar con ella.',
  },
};
