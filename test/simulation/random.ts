import seedrandom from 'seedrandom';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: string) {
  const nextFraction = seedrandom(seed);
  /** Both bounds are inclusive. */
  const nextInteger = (min: number, max: number) =>
    min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextInteger,
    nextBoolean: (probability: number) => nextFraction() < probability,
    pickItem: <const Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)],
  };
}
