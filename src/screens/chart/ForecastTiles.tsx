import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { StatTile, TileRow } from '@/components/ui/Tiles';
import { useFormatter } from '@/hooks/useFormatter';
import { MIN_FORECAST_DAY } from '@/lib/domain/forecast';
import { DEFAULT_TARGET_DAY, type WeighOffOutlook } from '@/lib/domain/weighOffOutlook';
import type { Formatter } from '@/lib/format/formatter';
import { NO_VALUE } from '@/lib/format/text';

interface ForecastTilesProps {
  outlook: WeighOffOutlook;
  goalWeightLb: number | null;
}

function describeMissingForecast(outlook: WeighOffOutlook, { formatDate }: Formatter): string {
  const { noForecastReason, competition, lastMeasuredDate } = outlook;
  if (noForecastReason === 'noPollinationDate') return 'Add its pollination date to get a forecast.';
  if (noForecastReason === 'tooYoung') {
    return `The forecast starts with a measurement from day ${MIN_FORECAST_DAY}. Before that, it is too early to tell.`;
  }
  if (!competition) return `It has reached day ${DEFAULT_TARGET_DAY}. Enter it in a weigh-off to forecast that date.`;
  if (competition.date === lastMeasuredDate) return `You measured it on the day of ${competition.name}. Good luck!`;
  return (
    `${competition.name} is dated ${formatDate(competition.date)}, before the last measurement on ` +
    `${formatDate(lastMeasuredDate)}. Change the weigh-off date to get a forecast.`
  );
}

export function ForecastTiles({ outlook, goalWeightLb }: ForecastTilesProps): ReactElement | null {
  const formatter = useFormatter();
  const { formatWeight, formatScaleWeight, formatWeightRange, formatGain, formatMonthAndDay, weightUnit } = formatter;
  const { forecasts, targetDate, neededGainLb } = outlook;
  const forecast = forecasts.at(-1);
  const goalCaption = targetDate === null ? weightUnit : `${weightUnit} by ${formatMonthAndDay(targetDate)}`;
  const notice = forecast ? null : <Notice message={describeMissingForecast(outlook, formatter)} />;

  if (!forecast && goalWeightLb === null) return notice;
  return (
    <>
      <TileRow>
        <StatTile
          label="Forecast"
          value={forecast ? formatWeight(forecast.weightLb) : NO_VALUE}
          caption={forecast ? formatWeightRange(forecast) : weightUnit}
          isAccented={Boolean(forecast)}
        />
        <StatTile
          label="Goal"
          value={goalWeightLb === null ? NO_VALUE : formatScaleWeight(goalWeightLb)}
          caption={goalWeightLb === null ? 'not set' : goalCaption}
        />
        <StatTile
          label="Needs"
          value={neededGainLb === null ? NO_VALUE : formatGain(neededGainLb)}
          caption={neededGainLb === 0 ? 'goal reached' : `${weightUnit} a day`}
        />
      </TileRow>
      {notice}
    </>
  );
}
