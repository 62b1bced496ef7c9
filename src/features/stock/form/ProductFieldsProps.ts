import type { useForm } from '@/components/form/useForm';
import type { ProductDetail } from '@/services/catalog/getProductDetail';

import type { ProductFormOutput, ProductFormValues } from './productFormValues';

export interface ProductFieldsProps {
  form: ReturnType<typeof useForm<ProductFormValues, ProductFormOutput>>;
  /** The stored product. Omitted for a new one. */
  product?: ProductDetail;
}
