import type { ServiceContext } from '../ServiceContext';
import { findOpenShift } from './currentShift';
import { getShiftSummary, type ShiftSummary } from './getShiftSummary';

export async function findOpenShiftSummary(context: ServiceContext): Promise<ShiftSummary | null> {
  const shift = await findOpenShift(context);
  return shift && getShiftSummary(context, { shiftId: shift.id });
}
