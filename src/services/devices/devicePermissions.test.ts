import { createTwoPhones } from '@test/simulation/createTwoPhones';
import { createTestPhone } from '@test/support/createTestPhone';

import { createStaffCopy } from './createStaffCopy';
import { removeDevice } from './removeDevice';
import { renameDevice } from './renameDevice';

test('a staff phone cannot rename another phone', async () => {
  const { owner, staff } = await createTwoPhones();

  const result = renameDevice(staff, { deviceId: owner.deviceId, name: 'Till' });

  await expect(result).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});

test('a staff phone cannot remove a phone', async () => {
  const { owner, staff } = await createTwoPhones();

  await expect(removeDevice(staff, owner)).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});

test('the owner phone cannot remove itself', async () => {
  const { owner } = await createTwoPhones();

  await expect(removeDevice(owner, owner)).rejects.toMatchObject({ code: 'deviceIsOwner' });
});

test('a phone without an accepted reply gets no staff copy', async () => {
  const { context, dependencies } = await createTestPhone();

  const result = createStaffCopy(context, dependencies, { deviceId: context.generateId() });

  await expect(result).rejects.toMatchObject({ code: 'deviceRemoved' });
});
