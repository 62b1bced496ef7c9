import { parseArgs } from 'node:util';

import { runSyncSimulation } from './runSyncSimulation';

const USAGE = 'Usage: npm run simulate -- [--first-seed 1] [--seed-count 1000]';

async function runSeeds() {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '1' },
      'seed-count': { type: 'string', default: '1000' },
    },
  });
  const firstSeed = Number(values['first-seed']);
  const seedCount = Number(values['seed-count']);
  if (![firstSeed, seedCount].every((value) => Number.isInteger(value) && value > 0)) throw new Error(USAGE);

  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    await runSyncSimulation(seed).catch((error: unknown) => {
      failureCount += 1;
      console.error(`Failed: seed=${seed}`, error);
    });
  }
  console.log(`Finished: seedCount=${seedCount}, failureCount=${failureCount}`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

void runSeeds();
