import type { Formatter } from '@/lib/format/formatter';
import { joinWithAnd } from '@/lib/format/text';

/** Returns "3 changes and 1 photo", without a count that is zero. */
export function formatPendingCounts(changeCount: number, photoCount: number, { formatCount }: Formatter): string {
  const counts = Object.entries({ change: changeCount, photo: photoCount }).filter(([, count]) => count > 0);
  return joinWithAnd(counts.map(([noun, count]) => formatCount(count, noun)));
}
