import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';
import { nodeCrypto } from '@dev/node/nodeCrypto';
import { createOwnerPhone, joinStaffPhone } from '@test/simulation/phoneActions';
import { openSimulatedPhone, type SimulatedPhone } from '@test/simulation/simulatedPhone';

import { acceptInvitationReply, createInvitation } from './invitations';
import { listDevices } from './listDevices';
import { replyToInvitation } from './pendingJoin';

async function createInvitationText(owner: SimulatedPhone) {
  return { text: JSON.stringify(await createInvitation(owner, nodeCrypto)) };
}

async function createReplyText(owner: SimulatedPhone, invitation: { text: string }) {
  const { reply } = await replyToInvitation(await openSimulatedPhone(owner.environment), invitation);
  return { text: JSON.stringify(reply) };
}

test('issues a code of 8 characters that is valid for 24 hours', async () => {
  const owner = await createOwnerPhone();

  expect(await createInvitation(owner, nodeCrypto)).toMatchObject({
    code: expect.stringMatching(/^[0-9A-Z]{8}$/),
    expiresAt: owner.clock.getTime() + MILLISECONDS_PER_DAY,
  });
});

test('adds the replying phone as staff', async () => {
  const owner = await createOwnerPhone();

  const { deviceId } = await acceptInvitationReply(
    owner,
    await createReplyText(owner, await createInvitationText(owner)),
  );

  expect((await listDevices(owner))[1]).toMatchObject({ id: deviceId, isOwner: false, hasJoined: false });
});

test('refuses a used code', async () => {
  const owner = await createOwnerPhone();
  const invitation = await createInvitationText(owner);
  await acceptInvitationReply(owner, await createReplyText(owner, invitation));

  const result = acceptInvitationReply(owner, await createReplyText(owner, invitation));

  await expect(result).rejects.toMatchObject({ code: 'invitationUsed' });
});

test('refuses an expired code on the owner phone', async () => {
  const owner = await createOwnerPhone();
  const reply = await createReplyText(owner, await createInvitationText(owner));
  owner.environment.clock.advanceTime(MILLISECONDS_PER_DAY);

  await expect(acceptInvitationReply(owner, reply)).rejects.toMatchObject({ code: 'invitationExpired' });
});

test('refuses an expired code on the joining phone', async () => {
  const owner = await createOwnerPhone();
  const invitation = await createInvitationText(owner);
  owner.environment.clock.advanceTime(MILLISECONDS_PER_DAY);

  await expect(createReplyText(owner, invitation)).rejects.toMatchObject({ code: 'invitationExpired' });
});

test('refuses the code of another business', async () => {
  const otherOwner = await createOwnerPhone(2);
  const reply = await createReplyText(otherOwner, await createInvitationText(otherOwner));

  await expect(acceptInvitationReply(await createOwnerPhone(1), reply)).rejects.toMatchObject({
    code: 'invitationForeign',
  });
});

test.each(['https://example.com', '{}', 'null'])('refuses %s as an invitation', async (text) => {
  await expect(createReplyText(await createOwnerPhone(), { text })).rejects.toMatchObject({
    code: 'invitationUnrecognized',
  });
});

test('gives the same reply to a second scan of one invitation', async () => {
  const owner = await createOwnerPhone();
  const invitation = await createInvitationText(owner);
  const joiningPhone = await openSimulatedPhone(owner.environment);
  const expectedJoin = await replyToInvitation(joiningPhone, invitation);

  expect(await replyToInvitation(joiningPhone, invitation)).toEqual(expectedJoin);
});

test('refuses to invite from a staff phone', async () => {
  const staff = await joinStaffPhone(await createOwnerPhone());

  await expect(createInvitation(staff, nodeCrypto)).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});
