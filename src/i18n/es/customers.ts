import type { customers as source } from '../en/customers';
import type { Translation } from '../Translation';

export const customers: Translation<typeof source, 'es'> = {
  search: 'Nombre o teléfono',
  phone: 'Teléfono',
  owedSince: 'Desde el {{date}}',
  nothingOwed: 'Sin deuda',
  overLimit: 'Supera el límite',
  customer: {
    inDebt: 'Te debe',
    inCredit: 'Saldo a favor',
    new: 'Nuevo cliente',
    choose: 'Elige un cliente',
    noneYet: 'Aún no hay clientes',
  },
  supplier: {
    inDebt: 'Le debes',
    inCredit: 'A tu favor',
    new: 'Nuevo proveedor',
    choose: 'Elige un proveedor',
    noneYet: 'Aún no hay proveedores',
    label: 'Proveedor',
    none: 'Sin proveedor',
  },
  errors: {
    paymentExceedsBalance: 'El pago no puede superar la deuda de {{debt, money}}.',
    paymentAlreadyReversed: 'Este pago ya está anulado.',
    documentNotPayment: 'Solo se puede anular un pago.',
    writeOffExceedsBalance: 'La deuda es de solo {{debt, money}}',
    balanceUnchanged: 'Ese ya es el saldo actual',
    balanceNotZero: 'El saldo debe ser cero para archivar.',
  },
};
