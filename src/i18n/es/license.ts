import type { license as source } from '../en/license';
import type { Translation } from '../Translation';

export const license: Translation<typeof source, 'es'> = {
  pro: 'Pro',
  upgrade: 'Pásate a Pro',
  summary: 'Productos ilimitados y todos los informes',
  reasons: {
    productLimit:
      'Llegaste a los {{limit}} productos de la versión gratuita. Paga una vez y quita el límite para siempre.',
    reports: 'Este informe viene con Pro. Un solo pago, sin suscripción.',
    general: 'Un solo pago para este negocio y todos sus teléfonos. Sin suscripción.',
  },
  benefits: {
    products: 'Productos ilimitados',
    productsDetail: 'En lugar de {{limit}}',
    reports: 'Todos los informes',
    reportsDetail: 'Productos, IVA, libro mayor y más',
    documents: 'PDF sin marca de agua',
    documentsDetail: 'Listos para tu contador',
  },
  purchase: 'Obtener Pro',
  restore: 'Restaurar compra',
  enterKey: 'Usar clave',
  key: 'Clave de licencia',
  notOwnedAfter: {
    purchase: 'Tras pagar recibirás una clave. Toca su enlace o pégala en «Introducir clave».',
    restore: 'No hay ninguna compra para este negocio. Si tienes una clave, introdúcela.',
  },
  active: 'Pro está activo',
  activeMessage: 'Gracias. Tus otros teléfonos lo recibirán al sincronizar.',
  errors: {
    storeUnavailable: 'Compra no disponible',
    licenseKeyInvalid: 'Esta clave no es válida para este negocio. Comprueba que la copiaste entera.',
  },
};
