/** Nested numeric counters. Strings are labels: they are carried along, never added. */
export interface Counters {
  [key: string]: number | string | Counters;
}

/** Adds two counter trees. Where both have a label, that of `right` is kept. */
export function addCounters<Tree extends Counters>(left: Tree, right: Tree): Tree {
  const sum: Counters = { ...left };
  for (const [key, value] of Object.entries(right)) {
    const current = sum[key];
    if (typeof value === 'number' && typeof current === 'number') sum[key] = current + value;
    else if (typeof value === 'object' && typeof current === 'object')
      sum[key] = addCounters(current, value);
    else sum[key] = value;
  }
  return sum as Tree;
}

export function negateCounters(counters: Counters): Counters {
  return Object.fromEntries(
    Object.entries(counters).map(([key, value]) => {
      // `0 - value` avoids -0, which Firestore would store as a double.
      if (typeof value === 'number') return [key, 0 - value];
      return [key, typeof value === 'string' ? value : negateCounters(value)];
    }),
  );
}

export function hasNonZeroCounter(counters: Counters): boolean {
  return Object.values(counters).some((value) =>
    typeof value === 'object' ? hasNonZeroCounter(value) : typeof value === 'number' && value !== 0,
  );
}
