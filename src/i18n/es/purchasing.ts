import type { purchasing as source } from '../en/purchasing';
import type { Translation } from '../Translation';

export const purchasing: Translation<typeof source, 'es'> = {
  methods: {
    cash: 'De la caja',
    transfer: 'Del banco',
    credit: 'A crédito',
  },
  delivery: {
    title: 'Recibir mercancía',
  },
  supplierReturn: {
    title: 'Devolver mercancía',
  },
  history: {
    title: 'Entradas anteriores',
  },
  count: {
    title: 'Hacer inventario',
  },
  prices: {
    title: 'Cambiar precios',
  },
  reorder: {
    title: 'Lista de pedido',
  },
  errors: {
    supplierRequired: 'Elige un proveedor para comprar a crédito.',
  },
};
