/** Lower case without accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Drops letter case, accents and number separators, so that "1624 kurbis" matches "1,624.8 Kürbis". */
function normalizeSearchText(text: string): string {
  return foldText(text).replace(/[.,]/g, '');
}

/** Returns the items whose text contains every word of searchText. */
export function filterByWords<Item>(items: Item[], searchText: string, getText: (item: Item) => string): Item[] {
  const words = normalizeSearchText(searchText).match(/\S+/g);
  if (!words) return items;
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
