import * as v from 'valibot';

import { parseInput } from '@/domain/parseInput';

import { businessPatchSchema, updateBusiness } from '../business/updateBusiness';
import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { runInTransaction } from '../writePath/runInTransaction';

export const PAPER_WIDTHS_MM = [58, 80] as const;
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

const paperWidthSchema = v.picklist(PAPER_WIDTHS_MM);

/** Each phone may have its own printer, so the width is not part of the business. */
const PAPER_WIDTH: LocalValue<PaperWidthMm> = {
  key: 'paperWidthMm',
  schema: paperWidthSchema,
  defaultValue: 58,
};

export const receiptSettingsSchema = v.object({
  ...v.pick(businessPatchSchema, ['receiptHeader', 'receiptFooter']).entries,
  paperWidthMm: paperWidthSchema,
});

export function getPaperWidth(context: ServiceContext): Promise<PaperWidthMm> {
  return readLocalValue(context, PAPER_WIDTH);
}

export function setPaperWidth(context: ServiceContext, paperWidthMm: PaperWidthMm): Promise<void> {
  return writeLocalValue(context, PAPER_WIDTH, paperWidthMm);
}

export function updateReceiptSettings(
  context: ServiceContext,
  input: v.InferInput<typeof receiptSettingsSchema>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { paperWidthMm, ...businessPatch } = parseInput(receiptSettingsSchema, input);
    await updateBusiness(transaction, businessPatch);
    await setPaperWidth(transaction, paperWidthMm);
  });
}
