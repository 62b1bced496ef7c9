import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '@/domain/calendarDate';
import { hasErrorCode } from '@/domain/errors/DomainError';
import { findDevice } from '@/services/devices/findDevice';
import { removeDevice } from '@/services/devices/removeDevice';
import { getRole } from '@/services/session/role';

import { drawChance } from './drawValues';
import {
  acceptChanges,
  exportChanges,
  joinStaffPhone,
  restorePhone,
  takeBackup,
  type Backup,
} from './phoneActions';
import { runRandomCommand } from './randomCommands';
import type { Environment, SimulatedPhone } from './simulatedPhone';
import {
  assertAccountsReconcile,
  assertConsistent,
  assertContainsDocuments,
  listDocumentIds,
} from './syncAssertions';

const MAXIMUM_PHONE_COUNT = 5;
const SKEW_UNITS_MS = [0, 20 * MILLISECONDS_PER_MINUTE, MILLISECONDS_PER_DAY, 365 * MILLISECONDS_PER_DAY];

interface Message {
  recipient: SimulatedPhone;
  bytes: Uint8Array;
  senderDocumentIds: string[];
}

export interface Simulation extends Environment {
  hasClockSkew: boolean;
  phones: SimulatedPhone[];
  lostPhones: SimulatedPhone[];
  backups: Backup[];
  /** Every change set ever sent. Any of them can arrive late, repeatedly or never. */
  messages: Message[];
}

interface SimulationEvent {
  weight: number;
  run: (simulation: Simulation, phone: SimulatedPhone, otherPhone: SimulatedPhone) => unknown;
}

function drawSkew({ random, hasClockSkew }: Simulation): number {
  return hasClockSkew ? random.drawItem(SKEW_UNITS_MS) * random.drawInteger(-3, 3) : 0;
}

export async function createMessage(
  sender: SimulatedPhone,
  recipient: SimulatedPhone,
  includesEverything = false,
) {
  if ((await findDevice(sender, recipient.deviceId))?.isArchived) return null;
  const bytes = await exportChanges(sender, recipient, includesEverything);
  return { recipient, bytes, senderDocumentIds: await listDocumentIds(sender) };
}

export async function deliverMessage({ recipient, bytes, senderDocumentIds }: Message) {
  const documentIds = [...senderDocumentIds, ...(await listDocumentIds(recipient))];
  // A merge on the owner device would settle, and so hide, a drawer that a command had left wrong.
  await assertAccountsReconcile(recipient);
  try {
    await acceptChanges(recipient, bytes);
  } catch (error) {
    const refusalCodes = ['changeSetIncomplete', 'changeSetFromRemovedDevice', 'changeSetFromSelf'] as const;
    if (refusalCodes.some((code) => hasErrorCode(error, code))) return;
    throw error;
  }
  await assertContainsDocuments(recipient, documentIds);
  await assertConsistent(recipient);
}

export const SIMULATION_EVENTS = {
  runCommand: { weight: 76, run: ({ random }, phone) => runRandomCommand(phone, random) },
  sendChangeSet: {
    weight: 12,
    async run({ random, messages }, phone, otherPhone) {
      const message = await createMessage(phone, otherPhone, drawChance(random, 5));
      if (!message) return;
      messages.push(message);
      if (drawChance(random, 70)) await deliverMessage(message);
    },
  },
  deliverOldChangeSet: {
    weight: 4,
    async run({ random, messages }, phone) {
      if (messages.length === 0) return;
      const message = random.drawItem(messages);
      await deliverMessage(drawChance(random, 75) ? message : { ...message, recipient: phone });
    },
  },
  changeClock: { weight: 3, run: (simulation, phone) => (phone.clock.skewMs = drawSkew(simulation)) },
  takeBackup: { weight: 2, run: ({ backups }, phone) => backups.push(takeBackup(phone)) },
  restoreBackup: {
    weight: 1,
    async run(simulation) {
      const { random, phones, lostPhones, backups } = simulation;
      const backup = random.drawItem(backups);
      const phone = await restorePhone(backup, drawSkew(simulation));
      await assertConsistent(phone);
      phones.push(phone);
      if (phones.length > MAXIMUM_PHONE_COUNT || drawChance(random, 40)) {
        lostPhones.push(...phones.splice(Math.max(phones.indexOf(backup.source), 0), 1));
      }
    },
  },
  invitePhone: {
    weight: 1,
    async run({ phones }, phone) {
      if (phones.length < MAXIMUM_PHONE_COUNT && (await getRole(phone)) === 'owner')
        phones.push(await joinStaffPhone(phone));
    },
  },
  removePhone: {
    weight: 1,
    async run(_simulation, phone, { deviceId }) {
      if ((await getRole(phone)) !== 'owner' || !(await findDevice(phone, deviceId))) return;
      await removeDevice(phone, { deviceId });
      await assertConsistent(phone);
    },
  },
} satisfies Record<string, SimulationEvent>;
