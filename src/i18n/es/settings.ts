import type { settings as source } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof source, 'es'> = {
  welcome: {
    title: 'Toda tu tienda,\nen tu bolsillo',
    message: 'Ventas, inventario y fiados.\nSin cuenta y sin internet.',
    createHint: 'Empieza a vender en un minuto',
    join: 'Unirse con invitación',
    joinHint: 'Escanea el código del propietario',
    restorePrompt: '¿Ya tienes un negocio?',
    restore: 'Restaurar',
  },
  createBusiness: 'Crear negocio',
  createBusinessTitle: 'Tu negocio',
  businessName: 'Nombre del negocio',
  businessNameExample: 'Alimentación La Rosa',
  language: 'Idioma',
  currency: 'Moneda',
  searchCurrency: 'Buscar por nombre o código',
  changeCurrency: 'Cambiar moneda',
  changeCurrencyMessage:
    'Los importes no se convierten: solo pasan a mostrarse en {{currencyName}}. Precios, deudas y ventas conservan su cifra.',
  defaultVatRate: 'IVA predeterminado',
  defaultVatRateHint: 'Los precios incluyen IVA. Déjalo en 0 si no lo cobras.',
  sections: {
    business: 'Negocio',
    counter: 'En el mostrador',
    data: 'Tus datos',
    staff: 'Personal y teléfonos',
    phone: 'Este teléfono',
  },
  theme: 'Tema',
  themes: {
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  vatRates: 'Tipos de IVA',
  vatRatesHint:
    'Los productos nuevos usan el tipo predeterminado. Si todos son 0, el IVA se oculta en toda la app.',
  addVatRate: 'Añadir tipo de IVA',
  default: 'Predeterminado',
  makeDefault: 'Usar como predeterminado',
  receipt: 'Ticket',
  scaleLabels: 'Etiquetas de báscula',
  cashRounding: 'Redondeo del efectivo',
  cashRoundingExample: '{{amount, money}} pasa a {{roundedAmount, money}}',
  off: 'Desactivado',
  backup: 'Copia de seguridad',
  importExport: 'Importar y exportar',
  dataTransfer: 'Transferir datos',
  sync: 'Sincronizar con otro teléfono',
  inviteDevice: 'Invitar dispositivo',
  devices: 'Teléfonos',
  alerts: 'Avisos',
  about: {
    title: 'Acerca de',
  },
  errors: {
    businessAlreadyExists: 'Este teléfono ya tiene un negocio.',
    currencyExponentMismatch:
      '{{nextCode}} no tiene los mismos decimales que {{currentCode}}, y tus importes guardados cambiarían de valor.',
    vatRateAlreadyExists: 'Ya tienes este tipo.',
    vatRateIsDefault: 'Primero elige otro tipo como predeterminado.',
    vatRateInUse: '{{productName}} todavía usa este tipo.',
  },
};
