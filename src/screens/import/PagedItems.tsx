import { useState, type ReactElement, type ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import { useFormatter } from '@/hooks/useFormatter';

const PAGE_SIZE = 10;

interface PagedItemsProps<Item> {
  items: Item[];
  /** The singular noun for the button. */
  itemName: string;
  children: (visibleItems: Item[]) => ReactNode;
}

/** Shows a page at a time, because a file can yield thousands of items inside one scrolling preview. */
export function PagedItems<Item>({ items, itemName, children }: PagedItemsProps<Item>): ReactElement {
  const { formatCount } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextItems = items.slice(visibleCount, visibleCount + PAGE_SIZE);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {nextItems.length > 0 && (
        <TextButton
          label={`Show ${formatCount(nextItems.length, `more ${itemName}`)}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
