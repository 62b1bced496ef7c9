import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { parseInput } from '@/domain/parseInput';
import { scaleLabelLayoutSchema, type ScaleLabelLayout } from '@/domain/scaleLabel';

import type { ServiceContext } from '../ServiceContext';
import { getBusiness } from './getBusiness';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { updateEntity } from '../writePath/writeEntities';

const layoutsSchema = v.array(scaleLabelLayoutSchema);

export async function listScaleLabelLayouts(context: ServiceContext): Promise<ScaleLabelLayout[]> {
  const business = await getBusiness(context);
  return v.parse(layoutsSchema, JSON.parse(business.scaleLabelLayouts));
}

export function replaceScaleLabelLayouts(
  context: ServiceContext,
  input: readonly ScaleLabelLayout[],
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const layouts = parseInput(layoutsSchema, input);
    await requireOwnerRole(transaction);
    if (new Set(layouts.map((layout) => layout.prefix)).size < layouts.length) {
      throw new DomainError('scalePrefixInUse', { field: 'prefix' });
    }
    const business = await getBusiness(transaction);
    await updateEntity(transaction, 'business', business.id, { scaleLabelLayouts: JSON.stringify(layouts) });
  });
}
