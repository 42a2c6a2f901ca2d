import { compareIsoTexts } from '@/lib/domain/dates';

export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Map.groupBy, which Hermes lacks. */
export function groupByKey<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sortByDate<Item extends { date: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => compareIsoTexts(first.date, second.date));
}
