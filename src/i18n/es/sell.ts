import type { sell as source } from '../en/sell';
import type { Translation } from '../Translation';

export const sell: Translation<typeof source, 'es'> = {
  search: 'Nombre o código',
  createProduct: 'Crear producto',
  salePrice: 'Precio de venta',
  inStock: 'Existencias: {{quantity}}',
  typePrice: 'Precio libre',
  errors: {},
};
