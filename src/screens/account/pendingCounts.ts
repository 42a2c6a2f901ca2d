import type { Formatter } from '@/lib/format/formatter';
import { joinWithAnd } from '@/lib/format/text';

/** Returns "3 changes and 1 photo", without a count that is zero. */
export function formatPendingCounts(changeCount: number, photoCount: number, { formatCount }: Formatter): string {
  const countTexts: string[] = [];
  if (changeCount > 0) countTexts.push(formatCount(changeCount, 'change'));
  if (photoCount > 0) countTexts.push(formatCount(photoCount, 'photo'));
  return joinWithAnd(countTexts);
}
