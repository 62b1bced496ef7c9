import type { shift as source } from '../en/shift';
import type { Translation } from '../Translation';

export const shift: Translation<typeof source, 'es'> = {
  title: 'Turno',
  open: 'Abrir caja',
  close: 'Cerrar caja',
  openingFloat: 'Fondo de caja',
  openingFloatHint: '¿Cuánto efectivo hay ahora en la caja?',
  lastCounted: 'Contado en el último cierre: {{amount, money}}',
  dateCheck: {
    title: '¿La fecha es correcta?',
    hint: 'Si no lo es, corrígela primero en los ajustes del teléfono o tus ventas quedarán en otro día.',
    confirm: 'La fecha es correcta',
  },
  cashTotals: {
    sale: 'Ventas en efectivo',
    refund: 'Devoluciones en efectivo',
    void: 'Anulaciones en efectivo',
    customerPayment: 'Fiado cobrado en efectivo',
    supplierPayment: 'Pagos a proveedores',
    delivery: 'Mercancía pagada en efectivo',
  },
  salesTotals: {
    grossSales: 'Vendido',
    refundTotal: 'Devoluciones',
    voidTotal: 'Ventas anuladas',
    roundingTotal: 'Redondeo',
  },
  reasons: {
    expense: 'Gasto',
    owner: 'Personal',
    safeOrBank: 'Banco o caja fuerte',
    otherIncome: 'Otro',
  },
  summary: 'Resumen del turno',
  expectedCash: 'Efectivo esperado',
  countedCash: 'Efectivo contado',
  difference: 'Diferencia',
  status: {
    open: 'Abierto',
    notCounted: 'Sin contar',
  },
  errors: {},
};
