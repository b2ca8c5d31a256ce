import seedrandom from 'seedrandom';

export type Random = ReturnType<typeof createRandom>;

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} of ${items.length} items`);
  }
  return item;
}

export function createRandom(seed: string) {
  const next = seedrandom(seed);
  const nextIndex = (length: number) => Math.floor(next() * length);
  return {
    nextIndex,
    nextNumber: (min: number, max: number) => min + next() * (max - min),
    nextBoolean: (probability: number) => next() < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      getCyclicItem(items, nextIndex(items.length)),
    shuffleItems: <Item>(items: readonly Item[]) =>
      items
        .map(item => ({ item, sortKey: next() }))
        .sort((a, b) => a.sortKey - b.sortKey)
        .map(({ item }) => item),
  };
}
