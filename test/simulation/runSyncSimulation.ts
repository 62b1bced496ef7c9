import assert from 'node:assert/strict';

import { MILLISECONDS_PER_MINUTE } from '@/domain/calendarDate';
import { getBusiness } from '@/services/business/getBusiness';
import { listDevices } from '@/services/devices/listDevices';
import { getVersionVector, includesEntry } from '@/services/sync/versionVector';
import { listChangeLogHeads } from '@/services/writePath/appendChangeLog';

import { drawChance, drawWeightedName } from './drawValues';
import { createOwnerPhone, joinStaffPhone, takeBackup } from './phoneActions';
import { runSetupCommands } from './randomCommands';
import type { SimulatedPhone } from './simulatedPhone';
import {
  assertConsistent,
  assertConverged,
  assertContainsDocuments,
  assertStockQuantities,
  listDocumentIds,
} from './syncAssertions';
import { createMessage, deliverMessage, SIMULATION_EVENTS, type Simulation } from './syncEvents';

const STEP_COUNT = 150;
const FINAL_ROUND_COUNT = 4;

async function createSimulation(seed: number): Promise<Simulation> {
  const owner = await createOwnerPhone(seed);
  await runSetupCommands(owner, owner.environment.random);
  const backups = [takeBackup(owner)];
  const phones = [owner, await joinStaffPhone(owner), await joinStaffPhone(owner)];
  return {
    ...owner.environment,
    hasClockSkew: seed % 2 === 0,
    phones,
    lostPhones: [],
    backups,
    messages: [],
  };
}

async function findOwnerPhone(phone: SimulatedPhone, candidates: SimulatedPhone[]) {
  const { ownerDeviceId } = await getBusiness(phone);
  return candidates.find((candidate) => candidate.deviceId === ownerDeviceId);
}

async function runStep(simulation: Simulation) {
  const { random, clock, phones } = simulation;
  clock.advanceTime(random.drawInteger(1, 30) * MILLISECONDS_PER_MINUTE);
  const drawnPhone = random.drawItem(phones);
  // The owner acts more often, because it has more commands.
  const phone = (drawChance(random, 25) && (await findOwnerPhone(drawnPhone, phones))) || drawnPhone;
  const otherPhone = random.drawItem(phones.filter((candidate) => candidate !== phone));
  const eventName = drawWeightedName(random, SIMULATION_EVENTS);
  await SIMULATION_EVENTS[eventName].run(simulation, phone, otherPhone);
}

async function sendMissingChanges(sender: SimulatedPhone, recipient: SimulatedPhone) {
  const recipientVector = await getVersionVector(recipient);
  if ((await listChangeLogHeads(sender)).every((head) => includesEntry(recipientVector, head))) return;
  const message = await createMessage(sender, recipient);
  if (!message) return;
  await deliverMessage(message);
  // The reply lets a sender recover from a refused change set without "Send everything".
  const reply = await createMessage(recipient, sender);
  if (reply) await deliverMessage(reply);
}

async function syncAllPhones({ phones }: Simulation) {
  for (let roundIndex = 0; roundIndex < FINAL_ROUND_COUNT; roundIndex += 1) {
    for (const sender of phones) for (const recipient of phones) await sendMissingChanges(sender, recipient);
  }
}

/** Without an owner device nothing is reconciled, so an owner in lostPhones is added to phones again. */
async function recoverLostOwner(simulation: Simulation) {
  const { phones, lostPhones } = simulation;
  for (const phone of phones) {
    const lostOwner = await findOwnerPhone(phone, lostPhones);
    if (!lostOwner || phones.includes(lostOwner)) continue;
    phones.push(lostOwner);
    await syncAllPhones(simulation);
  }
}

async function assertFinalState({ phones, hasClockSkew }: Simulation) {
  const owners = await Promise.all(phones.map((phone) => findOwnerPhone(phone, [phone])));
  // A removed phone receives nothing, so it may still store the owner role.
  const removedIds = (await Promise.all(phones.map(listDevices)))
    .flat()
    .filter((device) => device.isArchived)
    .map((device) => device.id);
  const activePhones = phones.filter((phone) => !removedIds.includes(phone.deviceId));
  const [owner, ...otherOwners] = activePhones.filter((phone) => owners.includes(phone));
  assert(owner && otherOwners.length === 0, 'Expected exactly one owner device');

  await assertConverged(activePhones);
  await assertStockQuantities(owner, hasClockSkew);
  for (const phone of phones) {
    await assertConsistent(phone);
    await assertContainsDocuments(owner, await listDocumentIds(phone));
  }
}

/** Runs three to five phones through a repeatable history and throws if an assertion fails. Even seeds skew clocks. */
export async function runSyncSimulation(seed: number): Promise<void> {
  const simulation = await createSimulation(seed);
  try {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await runStep(simulation);
    await syncAllPhones(simulation);
    await recoverLostOwner(simulation);
    await assertFinalState(simulation);
  } finally {
    for (const phone of new Set([...simulation.phones, ...simulation.lostPhones]))
      await phone.database.destroy();
  }
}
