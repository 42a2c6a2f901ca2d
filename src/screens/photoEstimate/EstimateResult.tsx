import type { ReactElement } from 'react';

import { DateField } from '@/components/forms/DateField';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { StatTile, TileRow } from '@/components/ui/Tiles';
import { useFormatter } from '@/hooks/useFormatter';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useToday } from '@/hooks/useToday';
import { calculateOttIn, isOutsideFormulaRange, TAPE_DIMENSIONS } from '@/lib/domain/estimate';
import { formatPercent } from '@/lib/format/formatPercent';
import { DIMENSION_LABELS, FORMULA_RANGE_WARNING } from '@/lib/format/pumpkinLabels';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';

import { ConfidenceCard } from './ConfidenceCard';
import { OutlineCheck } from './OutlineCheck';
import { toTapeLengths, useEstimateSaving, type EstimateReport } from './useEstimateSaving';

interface EstimateResultProps {
  history: PumpkinHistory;
  report: EstimateReport;
  leaveGuard: LeaveGuard;
  onAdjust: () => void;
}

export function EstimateResult({ history, report, leaveGuard, onAdjust }: EstimateResultProps): ReactElement {
  const { formatWeight, formatWeightRange, formatLength, weightUnit, lengthUnit } = useFormatter();
  const today = useToday();
  const { dateField, saveAction } = useEstimateSaving(history, report, leaveGuard);
  const { estimate } = report;
  const lengths = toTapeLengths(estimate);
  const ottIn = calculateOttIn(lengths);

  return (
    <ScrollBody
      footer={
        <>
          {dateField.error !== undefined && <Notice tone="error" message={dateField.error} />}
          <Button label="Save measurement" disabled={dateField.error !== undefined} onPress={saveAction.run} />
        </>
      }
    >
      <Hero
        value={estimate.weightLb}
        formatValue={formatWeight}
        unit={weightUnit}
        caption={`likely ${formatWeightRange(estimate)}`}
        facts={[
          { label: 'OTT', value: `${formatLength(ottIn)} ${lengthUnit}` },
          { label: 'Confidence', value: formatPercent(estimate.confidence), isAccented: true },
        ]}
      />
      {isOutsideFormulaRange(ottIn) && <Notice tone="warning" message={FORMULA_RANGE_WARNING} />}
      <OutlineCheck report={report} onAdjust={onAdjust} />
      <TileRow>
        {TAPE_DIMENSIONS.map((dimension) => (
          <StatTile
            key={dimension}
            label={DIMENSION_LABELS[dimension].abbreviation}
            value={formatLength(lengths[dimension])}
            caption={lengthUnit}
          />
        ))}
      </TileRow>
      <ConfidenceCard estimate={estimate} />
      <DateField
        label="Date"
        value={dateField.value}
        minDate={history.pumpkin.pollinationDate}
        maxDate={today}
        onChange={dateField.onChange}
      />
    </ScrollBody>
  );
}
