import { range } from 'es-toolkit/math';

import { countBlocks, FRAMES_PER_SECOND } from '@/domain/transfer/transferFrame';
import { createTwoPhones } from '@test/simulation/createTwoPhones';
import { exportChanges, syncPhones } from '@test/simulation/phoneActions';
import { recordRandomSale } from '@test/simulation/recordRandomSale';

import { createProducts } from '../catalog/createProduct';
import { removeDevice } from '../devices/removeDevice';

test('encodes 150 sales in under 70 kB, or 60 seconds of frames with 25% redundancy', async () => {
  const { owner, staff, clock } = await createTwoPhones();
  const { random } = owner.environment;
  const drawWord = () => random.drawInteger(1e6, 2e9).toString(36);
  const products = range(400).map(() => ({
    name: `${drawWord()} ${drawWord()} ${drawWord()}`,
    costPrice: random.drawInteger(500, 20_000),
    salePrice: random.drawInteger(500, 30_000),
    vatRateBasisPoints: random.drawItem([100, 1000, 2000]),
  }));
  await createProducts(owner, products);
  await syncPhones(owner, staff);
  for (let saleIndex = 0; saleIndex < 150; saleIndex += 1) {
    clock.advanceTime(random.drawInteger(10_000, 500_000));
    await recordRandomSale(staff, random);
  }

  const bytes = await exportChanges(staff, owner);

  expect((1.25 * countBlocks(bytes.length)) / FRAMES_PER_SECOND).toBeLessThanOrEqual(60);
  expect(bytes.length).toBeLessThan(70_000);
});

test('rejects a removed phone as the recipient', async () => {
  const { owner, staff } = await createTwoPhones();
  await removeDevice(owner, staff);

  await expect(exportChanges(owner, staff)).rejects.toMatchObject({ code: 'deviceRemoved' });
});
