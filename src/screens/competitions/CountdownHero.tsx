import type { ReactElement } from 'react';

import { Hero } from '@/components/ui/Hero';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween } from '@/lib/domain/dates';
import type { Competition } from '@/lib/domain/records';
import { pluralizeNoun } from '@/lib/format/text';

interface CountdownHeroProps {
  competition: Competition;
  /** How the caption refers to the competition. */
  eventText: string;
}

/** The days until a competition, or since it. */
export function CountdownHero({ competition, eventText }: CountdownHeroProps): ReactElement {
  const { formatNumber, formatDate, formatWeekday, formatCount } = useFormatter();
  const { date, pumpkinIds } = competition;
  const signedDayCount = countDaysBetween(useToday(), date);
  const dayCount = Math.abs(signedDayCount);
  const facts = [
    { label: formatWeekday(date), value: formatDate(date), isAccented: true },
    pumpkinIds.length > 0 && { label: 'Entered', value: formatCount(pumpkinIds.length, 'pumpkin') },
  ];

  if (dayCount === 0) return <Hero value={0} formatValue={() => 'Today'} unit="is" caption={eventText} facts={facts} />;
  return (
    <Hero
      value={dayCount}
      formatValue={formatNumber}
      unit={pluralizeNoun(dayCount, 'day')}
      caption={`${signedDayCount > 0 ? 'to' : 'since'} ${eventText}`}
      facts={facts}
    />
  );
}
