import type { Formatter } from './formatter';

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "1st", "12th" or "1,023rd". Hermes has no Intl.PluralRules. */
export function formatRank(rank: number, { formatNumber }: Pick<Formatter, 'formatNumber'>): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th');
  return formatNumber(rank) + suffix;
}

/** "today", "tomorrow" or "in 52 days" */
export function describeCountdown(dayCount: number, { formatCount }: Formatter): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}
