export interface Random {
  drawNumber(minimum: number, maximum: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<T>(items: readonly T[]): T;
}

/** A seeded Lehmer generator, so that generated histories are reproducible. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  function drawUnit(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  return {
    drawNumber: (minimum, maximum) => minimum + (maximum - minimum) * drawUnit(),
    drawBoolean: probability => drawUnit() < probability,
    drawItem(items) {
      const item = items[Math.floor(drawUnit() * items.length)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
