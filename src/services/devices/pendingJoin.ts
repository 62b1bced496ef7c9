import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';

import { parseInvitation, replySchema } from './invitationText';
import { findBusiness } from '../business/getBusiness';
import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';

const pendingJoinSchema = v.object({ businessName: v.string(), reply: replySchema });

export type PendingJoin = v.InferOutput<typeof pendingJoinSchema>;

/** Stored because the staff copy may arrive as a file, after the app was closed. */
const PENDING_JOIN: LocalValue<PendingJoin | null> = {
  key: 'pendingJoin',
  schema: v.nullable(pendingJoinSchema),
  defaultValue: null,
};

export function findPendingJoin(context: ServiceContext): Promise<PendingJoin | null> {
  return readLocalValue(context, PENDING_JOIN);
}

/**
 * Prepares the reply to a scanned invitation. The reply has a new device id: iOS keeps the current one
 * across a reinstall, and its sequence numbers may already be in use.
 */
export async function replyToInvitation(
  context: ServiceContext,
  { text }: { text: string },
): Promise<PendingJoin> {
  if (await findBusiness(context)) throw new DomainError('businessAlreadyExists');
  const { businessName, expiresAt, ...invitation } = parseInvitation(text);
  if (context.clock.getTime() >= expiresAt) throw new DomainError('invitationExpired');
  const previousJoin = await findPendingJoin(context);
  if (previousJoin?.reply.code === invitation.code) return previousJoin;

  const pendingJoin = { businessName, reply: { ...invitation, deviceId: context.generateId() } };
  await writeLocalValue(context, PENDING_JOIN, pendingJoin);
  return pendingJoin;
}
