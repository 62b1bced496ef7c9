import type { Money } from '@/domain/money';

import type { ServiceContext } from '../ServiceContext';
import { getDrawer } from './currentShift';
import { selectShiftHeaders } from './shiftHeader';

/** Returns the counted cash of the latest closed shift of this phone's drawer. */
export async function findLastCountedCash(context: ServiceContext): Promise<Money | null> {
  const { drawerId } = await getDrawer(context);
  const shift = await selectShiftHeaders(context.database)
    .where('shiftOpen.drawerId', '=', drawerId)
    .where('shiftClose.countedCash', 'is not', null)
    .orderBy('shiftOpen.shiftNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return shift?.countedCash ?? null;
}
