import { sumBy } from 'es-toolkit/math';

import { DomainError } from '@/domain/errors/DomainError';
import type { ExpiryBatch } from '@/domain/expiryBatches';
import type { Quantity } from '@/domain/quantity';

export function requireBatchesWithinQuantity(batches: readonly ExpiryBatch[], quantity: Quantity): void {
  if (sumBy(batches, (batch) => batch.quantity) > Math.max(quantity, 0)) {
    throw new DomainError('batchesExceedQuantity', { field: 'batches' });
  }
}
