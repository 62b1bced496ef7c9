import { base32crockford } from '@scure/base';
import * as v from 'valibot';

import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';
import { DomainError } from '@/domain/errors/DomainError';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { findDevice } from './findDevice';
import { parseInvitationReply, type Invitation } from './invitationText';
import { getBusiness } from '../business/getBusiness';
import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { recordCopiedVersionVector } from '../sync/peerStates';
import { runInTransaction } from '../writePath/runInTransaction';
import { createEntities } from '../writePath/writeEntities';

/** Eight base32 characters. */
const CODE_BYTE_COUNT = 5;
const KEPT_INVITATION_COUNT = 50;

const issuedInvitationSchema = v.object({
  id: v.string(),
  code: v.string(),
  createdAt: v.number(),
  expiresAt: v.number(),
  isUsed: v.boolean(),
});

const ISSUED_INVITATIONS: LocalValue<v.InferOutput<typeof issuedInvitationSchema>[]> = {
  key: 'issuedInvitations',
  schema: v.array(issuedInvitationSchema),
  defaultValue: [],
};

/** Issues a one-time code that is valid for 24 hours. */
export function createInvitation(context: ServiceContext, crypto: CryptoProvider): Promise<Invitation> {
  return runInTransaction(context, async (transaction) => {
    await requireOwnerRole(transaction);
    const business = await getBusiness(transaction);
    const code = base32crockford.encode(crypto.generateRandomBytes(CODE_BYTE_COUNT));
    const createdAt = transaction.clock.getTime();
    const expiresAt = createdAt + MILLISECONDS_PER_DAY;
    const invitations = await readLocalValue(transaction, ISSUED_INVITATIONS);
    const invitation = { id: transaction.generateId(), code, createdAt, expiresAt, isUsed: false };
    await writeLocalValue(
      transaction,
      ISSUED_INVITATIONS,
      [...invitations, invitation].slice(-KEPT_INVITATION_COUNT),
    );
    return {
      schemaVersion: SCHEMA_VERSION,
      businessId: business.id,
      code,
      businessName: business.name,
      expiresAt,
    };
  });
}

/** Marks the code in the scanned reply as used, and adds the replying phone as a staff device. */
export function acceptInvitationReply(
  context: ServiceContext,
  { text }: { text: string },
): Promise<{ deviceId: string }> {
  return runInTransaction(context, async (transaction) => {
    await requireOwnerRole(transaction);
    const { businessId, code, deviceId } = parseInvitationReply(text);
    const invitations = await readLocalValue(transaction, ISSUED_INVITATIONS);
    const invitation = invitations.find((candidate) => candidate.code === code);
    const currentTime = transaction.clock.getTime();
    if (!invitation || businessId !== (await getBusiness(transaction)).id)
      throw new DomainError('invitationForeign');
    if (invitation.isUsed || (await findDevice(transaction, deviceId)))
      throw new DomainError('invitationUsed');
    if (currentTime >= invitation.expiresAt) throw new DomainError('invitationExpired');

    invitation.isUsed = true;
    await writeLocalValue(transaction, ISSUED_INVITATIONS, invitations);
    await createEntities(transaction, 'device', [
      { id: deviceId, name: '', drawerId: transaction.generateId(), createdAt: currentTime, isArchived: 0 },
    ]);
    await recordCopiedVersionVector(transaction, deviceId);
    return { deviceId };
  });
}
