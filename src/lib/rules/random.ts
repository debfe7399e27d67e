/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function drawIndex(length: number, random: RandomSource): number {
  return Math.floor(random() * length);
}

/** Returns `itemCount` of `items` in random order, without repeats. */
export function drawItems<Item>(items: Item[], itemCount: number, random: RandomSource): Item[] {
  const remainingItems = [...items];
  const drawnItems: Item[] = [];
  while (drawnItems.length < itemCount && remainingItems.length > 0) {
    drawnItems.push(...remainingItems.splice(drawIndex(remainingItems.length, random), 1));
  }
  return drawnItems;
}

export function shuffleItems<Item>(items: Item[], random: RandomSource): Item[] {
  return drawItems(items, items.length, random);
}
