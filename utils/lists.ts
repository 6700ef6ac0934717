export const sumOf = <T>(items: readonly T[], amount: (item: T) => number) =>
  items.reduce((total, item) => total + amount(item), 0);

/** The list with the item in it once, or not at all. */
export function including<T>(items: readonly T[], item: T, present: boolean) {
  const others = items.filter(other => other !== item);
  return present ? [...others, item] : others;
}

export const toggled = <T>(items: readonly T[], item: T) =>
  including(items, item, !items.includes(item));

export const sameItems = <T>(some: readonly T[], others: readonly T[]) =>
  some.length === others.length && some.every(item => others.includes(item));

/** The same items in the same order, but with those that pass moved to the front. */
export function preferring<T>(
  items: readonly T[],
  passes: (item: T) => boolean,
) {
  const front: T[] = [];
  const back: T[] = [];
  for (const item of items) {
    (passes(item) ? front : back).push(item);
  }
  return front.concat(back);
}

export function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K) {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export const range = (length: number, from = 0) =>
  Array.from({length}, (_, step) => from + step);

export const chunked = <T>(items: readonly T[], size: number) =>
  range(Math.ceil(items.length / size)).map(row =>
    items.slice(row * size, (row + 1) * size),
  );
