import { runSyncSimulation } from './runSyncSimulation';

test.each([1, 2, 3, 4, 5, 6])(
  'phones converge with consistent ledgers and every delivered document, seed %i',
  async (seed) => {
    await expect(runSyncSimulation(seed)).resolves.toBeUndefined();
  },
);
