import * as v from 'valibot';

import { codeSchema, nameSchema, noteSchema, signedAmountSchema } from '@/domain/inputSchemas';

export const partyInputSchema = v.object({
  name: nameSchema,
  phone: v.optional(codeSchema, ''),
  note: v.optional(noteSchema, ''),
  openingBalance: v.nullish(signedAmountSchema, 0),
});

/** Has no defaults, so that an omitted field keeps its stored value. */
export const partyPatchSchema = v.partial(
  v.object({ name: nameSchema, phone: codeSchema, note: noteSchema }),
);

/** The reason for a correction or a write-off. */
export const requiredNoteSchema = v.pipe(noteSchema, v.nonEmpty('valueRequired'));
