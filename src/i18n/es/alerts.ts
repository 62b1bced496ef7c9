import type { alerts as source } from '../en/alerts';
import type { Translation } from '../Translation';

export const alerts: Translation<typeof source, 'es'> = {
  channelName: 'Avisos de inventario',
  deliveryTime: 'Una notificación a las 09:00',
  contents: 'De qué te avisamos',
  expiryTitle: 'Caducidades',
  expiryRule: 'Desde siete días antes de la fecha',
  lowStockTitle: 'Por agotarse',
  lowStockRule: 'Productos en su mínimo o por debajo',
  expiresToday: 'Caduca hoy: {{names}}',
  expiresSoon: 'Caduca en 7 días o menos: {{names}}',
  low: 'Por agotarse: {{names}}',
  out: 'Agotado: {{names}}',
  nameSeparator: ',',
  namesAndMore: '{{names}} y {{unnamedCount}} más',
  promptTitle: 'Que no se te pase nada',
  promptMessage: 'Recibe un aviso a las 09:00 de lo que caduca o se agota.',
  allow: 'Activar',
  notNow: 'Ahora no',
  permissionDenied: 'Las notificaciones de esta app están desactivadas en el teléfono.',
  badgeHint:
    'La pestaña Inventario siempre muestra cuántos productos necesitan atención, aun sin notificaciones.',
  badge_one: '{{count}} producto necesita atención',
  badge_many: '{{count}} productos necesitan atención',
  badge_other: '{{count}} productos necesitan atención',
  errors: {
    alertSchedulingFailed: 'No se pudieron programar los avisos. Revisa la pestaña Inventario. ({{cause}})',
  },
};
