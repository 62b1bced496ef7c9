import { nodeCrypto } from '@dev/node/nodeCrypto';
import { createTestContext } from '@test/support/createTestContext';

import { enterStaffMode, exitStaffMode, removeOwnerPin, setOwnerPin } from './ownerPin';
import { getRole } from './role';

async function createLockedPhone(failedAttemptCount = 0) {
  const context = await createTestContext();
  const recoveryCode = await setOwnerPin(context, nodeCrypto, '4821');
  await enterStaffMode(context);
  for (let attemptIndex = 0; attemptIndex < failedAttemptCount; attemptIndex += 1) {
    await expect(exitStaffMode(context, '0000')).rejects.toMatchObject({ code: 'pinIncorrect' });
  }
  return { context, recoveryCode };
}

test('staff mode cannot remove the PIN', async () => {
  const { context } = await createLockedPhone();

  await expect(removeOwnerPin(context)).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});

test('stores neither the PIN nor the recovery code', async () => {
  const { context, recoveryCode } = await createLockedPhone();

  const { value } = await context.database
    .selectFrom('localValue')
    .select('value')
    .where('key', '=', 'ownerPin')
    .executeTakeFirst();

  expect(value).not.toMatch(new RegExp(`"4821"|${recoveryCode}`));
});

test('rejects the correct PIN after five failures', async () => {
  const { context } = await createLockedPhone(5);

  await expect(exitStaffMode(context, '4821')).rejects.toMatchObject({ code: 'pinLocked' });
});

test('accepts the PIN after the lockout', async () => {
  const { context } = await createLockedPhone(5);
  context.clock.advanceTime(60_000);

  await exitStaffMode(context, '4821');

  expect(await getRole(context)).toBe('owner');
});

test('accepts the recovery code in lower case during a lockout', async () => {
  const { context, recoveryCode } = await createLockedPhone(5);

  await exitStaffMode(context, recoveryCode.toLowerCase());

  expect(await getRole(context)).toBe('owner');
});
