const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** A Lehmer generator for repeatable sample data. seed is a positive integer. */
export function createSeededRandom(seed: number) {
  let state = (seed * MULTIPLIER) % MODULUS;

  /** Both bounds are inclusive. */
  function drawInteger(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + Math.floor((state / MODULUS) * (maximum - minimum + 1));
  }

  function drawItem<Item>(items: readonly Item[]): Item {
    const item = items[drawInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('drawItem requires items.length > 0');
    return item;
  }

  return { drawInteger, drawItem };
}
