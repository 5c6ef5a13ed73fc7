/** Returns a number from 0 (inclusive) to 1 (exclusive). */
export type Random = () => number;

export function pickRandom<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new Error('pickRandom() was called with no items');
  return item;
}
