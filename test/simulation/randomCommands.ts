import { MILLISECONDS_PER_MINUTE } from '@/domain/calendarDate';
import { DomainError, type DomainErrorCode } from '@/domain/errors/DomainError';
import type { ServiceContext } from '@/services/ServiceContext';
import { findOpenShift } from '@/services/shifts/currentShift';
import { createSeededRandom, type SeededRandom } from '@dev/createSeededRandom';
import type { FakeClock } from '@dev/fakeClock';

import { BULK_COMMANDS } from './bulkCommands';
import { CATALOG_COMMANDS } from './catalogCommands';
import { COUNTER_COMMANDS } from './counterCommands';
import { drawChance, drawWeightedName, NoCandidateError } from './drawValues';
import { PARTY_COMMANDS } from './partyCommands';
import { STOCK_COMMANDS } from './stockCommands';

const COMMANDS = {
  ...BULK_COMMANDS,
  ...CATALOG_COMMANDS,
  ...COUNTER_COMMANDS,
  ...PARTY_COMMANDS,
  ...STOCK_COMMANDS,
};

type CommandName = keyof typeof COMMANDS;

const SETUP_COMMAND_NAMES: CommandName[] = [
  ...Array<CommandName>(4).fill('createProduct'),
  'createCustomer',
  'createCustomer',
  'createSupplier',
];

/** The error codes that random input can cause. Any other error is a fault. */
const EXPECTED_REFUSALS: DomainErrorCode[] = [
  'balanceNotZero',
  'balanceUnchanged',
  'barcodeInUse',
  'batchesExceedQuantity',
  'categoryNameInUse',
  'categoryNotEmpty',
  'lossExceedsStock',
  'ownerRoleRequired',
  'paymentAlreadyReversed',
  'paymentExceedsBalance',
  'productLimitReached',
  'refundExceedsSale',
  'saleAlreadyVoided',
  'saleHasRefund',
  'saleOutsideShift',
  'shiftAlreadyOpen',
  'shiftNotOpen',
  'vatRateAlreadyExists',
  'vatRateInUse',
  'vatRateIsDefault',
  'writeOffExceedsBalance',
];

async function runCommand(context: ServiceContext, random: SeededRandom, name: CommandName) {
  try {
    await COMMANDS[name].run(context, random);
  } catch (error) {
    const isRefusal = error instanceof DomainError && EXPECTED_REFUSALS.includes(error.code);
    if (!isRefusal && !(error instanceof NoCandidateError))
      throw new Error(`Command failed: name=${name}`, { cause: error });
  }
}

/** Adds the products, customers and supplier that other commands act on. */
export async function runSetupCommands(context: ServiceContext, random: SeededRandom) {
  for (const name of SETUP_COMMAND_NAMES) await runCommand(context, random, name);
}

/** Runs one of all the commands with drawn input, which the service may refuse. */
export async function runRandomCommand(context: ServiceContext, random: SeededRandom) {
  const opensShift = drawChance(random, 70) && !(await findOpenShift(context));
  await runCommand(context, random, opensShift ? 'openShift' : drawWeightedName(random, COMMANDS));
}

/** Fills a business with a repeatable history. Commands are up to four hours apart. */
export async function runRandomCommands(
  context: ServiceContext & { clock: FakeClock },
  { seed, commandCount }: { seed: number; commandCount: number },
) {
  const random = createSeededRandom(seed);
  await runSetupCommands(context, random);
  for (let commandIndex = 0; commandIndex < commandCount; commandIndex += 1) {
    context.clock.advanceTime(random.drawInteger(0, 240) * MILLISECONDS_PER_MINUTE);
    await runRandomCommand(context, random);
  }
}
