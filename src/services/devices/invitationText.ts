import * as v from 'valibot';

import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import { DomainError, type DomainErrorCode } from '@/domain/errors/DomainError';
import { idSchema, nameSchema } from '@/domain/inputSchemas';

const CODE_LENGTH = 8;

const commonEntries = {
  schemaVersion: v.number(),
  businessId: idSchema,
  code: v.pipe(v.string(), v.length(CODE_LENGTH)),
};

/** The content of the owner's QR code. */
const invitationSchema = v.object({ ...commonEntries, businessName: nameSchema, expiresAt: v.number() });

/** The content of the joining phone's QR code. */
export const replySchema = v.object({ ...commonEntries, deviceId: idSchema });

export type Invitation = v.InferOutput<typeof invitationSchema>;
type InvitationReply = v.InferOutput<typeof replySchema>;

function parseText<Content extends { schemaVersion: number }>(
  schema: v.GenericSchema<unknown, Content>,
  text: string,
  errorCode: DomainErrorCode,
): Content {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  if (!result.success) throw new DomainError(errorCode);
  const { schemaVersion } = result.output;
  if (schemaVersion !== SCHEMA_VERSION) throw new DomainError('invitationVersionMismatch', { schemaVersion });
  return result.output;
}

export function parseInvitation(text: string): Invitation {
  return parseText(invitationSchema, text, 'invitationUnrecognized');
}

export function parseInvitationReply(text: string): InvitationReply {
  return parseText(replySchema, text, 'invitationReplyUnrecognized');
}
