import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { StatTile, TileRow } from '@/components/ui/Tiles';
import { useFormatter } from '@/hooks/useFormatter';
import type { EstimatedMeasurement } from '@/lib/domain/estimate';
import { calculateWeeklyAverageGainLb, findBestDailyGain, listDailyGains } from '@/lib/domain/growth';

export function GainTiles({ measurements }: { measurements: EstimatedMeasurement[] }): ReactElement {
  const { formatGain, formatMonthAndDay, weightUnit } = useFormatter();
  const dailyGains = listDailyGains(measurements);
  const latestGain = dailyGains.at(-1);
  const bestGain = findBestDailyGain(dailyGains);
  const weeklyAverageGainLb = calculateWeeklyAverageGainLb(measurements);

  if (!latestGain || !bestGain || weeklyAverageGainLb === null) {
    return <Notice message="Tape it on another day to see its daily gain." />;
  }
  return (
    <TileRow>
      <StatTile label="Daily gain" value={formatGain(latestGain.gainLb)} caption={`${weightUnit} a day`} isAccented />
      <StatTile label="Last 7 days" value={formatGain(weeklyAverageGainLb)} caption={`${weightUnit} a day`} />
      <StatTile
        label="Best day"
        value={formatGain(bestGain.gainLb)}
        caption={`${weightUnit}, ${formatMonthAndDay(bestGain.date)}`}
      />
    </TileRow>
  );
}
