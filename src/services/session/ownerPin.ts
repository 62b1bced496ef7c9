import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford, hex } from '@scure/base';
import * as v from 'valibot';

import { MILLISECONDS_PER_MINUTE } from '@/domain/calendarDate';
import { normalizeDigits } from '@/domain/decimalText';
import { DomainError } from '@/domain/errors/DomainError';
import { parseInput } from '@/domain/parseInput';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { IS_STAFF_MODE_ACTIVE, requireOwnerRole } from './role';
import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { runInTransaction } from '../writePath/runInTransaction';

export const PIN_LENGTH = 4;

const RECOVERY_CODE_BYTE_COUNT = 5;
const HASH_ITERATION_COUNT = 500;
const LOCKOUT_FAILURE_THRESHOLD = 5;
const MAXIMUM_LOCKOUT_MINUTES = 60;

const pinSchema = v.pipe(v.string(), v.digits(), v.length(PIN_LENGTH));
const ownerPinSchema = v.object({
  salt: v.string(),
  pinHash: v.string(),
  recoveryCodeHash: v.string(),
  failureCount: v.number(),
  lockedUntil: v.number(),
});

type OwnerPin = v.InferOutput<typeof ownerPinSchema>;

const OWNER_PIN: LocalValue<OwnerPin | null> = {
  key: 'ownerPin',
  schema: v.nullable(ownerPinSchema),
  defaultValue: null,
};

/** Ignores case, separators and the letters that resemble 0 and 1. */
async function hashSecret(secret: string, salt: string): Promise<string> {
  const normalizedSecret = normalizeDigits(secret)
    .toUpperCase()
    .replace(/\W/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return hex.encode(await pbkdf2Async(sha256, normalizedSecret, salt, { c: HASH_ITERATION_COUNT }));
}

export async function hasOwnerPin(context: ServiceContext): Promise<boolean> {
  return (await readLocalValue(context, OWNER_PIN)) !== null;
}

/** Returns the recovery code, which is stored only as a hash. */
export async function setOwnerPin(
  context: ServiceContext,
  crypto: CryptoProvider,
  pin: string,
): Promise<string> {
  await requireOwnerRole(context);
  const salt = context.generateId();
  const recoveryCode = base32crockford
    .encode(crypto.generateRandomBytes(RECOVERY_CODE_BYTE_COUNT))
    .replace(/^.{4}/, '$&-');
  await writeLocalValue(context, OWNER_PIN, {
    salt,
    pinHash: await hashSecret(parseInput(pinSchema, pin), salt),
    recoveryCodeHash: await hashSecret(recoveryCode, salt),
    failureCount: 0,
    lockedUntil: 0,
  });
  return recoveryCode;
}

export async function removeOwnerPin(context: ServiceContext): Promise<void> {
  await requireOwnerRole(context);
  await writeLocalValue(context, OWNER_PIN, null);
}

export async function enterStaffMode(context: ServiceContext): Promise<void> {
  if (!(await hasOwnerPin(context))) throw new DomainError('pinNotSet');
  await writeLocalValue(context, IS_STAFF_MODE_ACTIVE, true);
}

function addFailedAttempt(ownerPin: OwnerPin, currentTime: number): OwnerPin {
  const failureCount = ownerPin.failureCount + 1;
  const lockoutMinutes =
    failureCount < LOCKOUT_FAILURE_THRESHOLD
      ? 0
      : Math.min(2 ** (failureCount - LOCKOUT_FAILURE_THRESHOLD), MAXIMUM_LOCKOUT_MINUTES);
  return {
    ...ownerPin,
    failureCount,
    lockedUntil: lockoutMinutes > 0 ? currentTime + lockoutMinutes * MILLISECONDS_PER_MINUTE : 0,
  };
}

/** secret is the PIN or the recovery code. The recovery code works during a lockout and removes the PIN. */
export async function exitStaffMode(context: ServiceContext, secret: string): Promise<void> {
  const ownerPin = await readLocalValue(context, OWNER_PIN);
  if (!ownerPin) throw new DomainError('pinNotSet');
  const secretHash = await hashSecret(secret, ownerPin.salt);
  const isRecoveryCode = secretHash === ownerPin.recoveryCodeHash;
  const currentTime = context.clock.getTime();

  if (!isRecoveryCode && currentTime < ownerPin.lockedUntil) {
    throw new DomainError('pinLocked', {
      minuteCount: Math.ceil((ownerPin.lockedUntil - currentTime) / MILLISECONDS_PER_MINUTE),
    });
  }
  if (!isRecoveryCode && secretHash !== ownerPin.pinHash) {
    await writeLocalValue(context, OWNER_PIN, addFailedAttempt(ownerPin, currentTime));
    throw new DomainError('pinIncorrect');
  }
  await runInTransaction(context, async (transaction) => {
    await writeLocalValue(
      transaction,
      OWNER_PIN,
      isRecoveryCode ? null : { ...ownerPin, failureCount: 0, lockedUntil: 0 },
    );
    await writeLocalValue(transaction, IS_STAFF_MODE_ACTIVE, false);
  });
}
