import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { StatTile, TileRow } from '@/components/ui/Tiles';
import { useFormatter } from '@/hooks/useFormatter';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { calculateOttIn, isOutsideFormulaRange, TAPE_DIMENSIONS } from '@/lib/domain/estimate';
import { formatPercent } from '@/lib/format/formatPercent';
import { DIMENSION_LABELS, FORMULA_RANGE_WARNING } from '@/lib/format/pumpkinLabels';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';

import { ConfidenceCard } from './ConfidenceCard';
import { OutlineCheck } from './OutlineCheck';
import { SaveControls } from './SaveControls';
import { toTapeLengths, useEstimateSaving, type EstimateReport } from './useEstimateSaving';

interface EstimateResultProps {
  history: PumpkinHistory;
  report: EstimateReport;
  leaveGuard: LeaveGuard;
  onAdjust: () => void;
}

export function EstimateResult({ history, report, leaveGuard, onAdjust }: EstimateResultProps): ReactElement {
  const { formatWeight, formatWeightRange, formatLength, weightUnit, lengthUnit } = useFormatter();
  const saving = useEstimateSaving(history, report, leaveGuard);
  const { estimate } = report;
  const lengths = toTapeLengths(estimate);
  const ottIn = calculateOttIn(lengths);

  return (
    <ScrollBody footer={<SaveControls {...saving} minDate={history.pumpkin.pollinationDate} />}>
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
    </ScrollBody>
  );
}
