import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { DeferredContent } from '@/components/layout/DeferredContent';
import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { listOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { GrowthMetric } from '@/lib/domain/growthSeries';
import { buildWeighOffOutlook } from '@/lib/domain/weighOffOutlook';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { useCompetitions } from '@/screens/competitions/useCompetitions';
import { GainTiles } from '@/screens/pumpkin/GainTiles';

import { buildChartContent, hasEnoughMeasurements, METRIC_LABELS } from './chartContent';
import { ChartNotes } from './ChartNotes';
import { ChartPanel } from './ChartPanel';
import { CompareSection } from './CompareSection';
import { ForecastInputsSection } from './ForecastInputsSection';
import { ForecastTiles } from './ForecastTiles';
import { useComparedHistories } from './useComparedHistories';

const TITLE = 'Growth';

function TooFewMeasurementsState({ pumpkin }: PumpkinHistory): ReactElement {
  return (
    <EmptyState
      artwork={<IconArtwork icon={ChartLine} />}
      title="Add another measurement to see growth"
      message={`The chart starts once ${pumpkin.label} has been measured on two days.`}
    >
      <Button label="Add measurement" icon={Plus} onPress={() => router.navigate(`/pumpkins/${pumpkin.id}/measure`)} />
    </EmptyState>
  );
}

function ChartSections(history: PumpkinHistory): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const [metric, setMetric] = useState<GrowthMetric>('weight');
  const [requestedIds, setRequestedIds] = useState<string[]>([]);
  const comparedQuery = useComparedHistories(requestedIds);
  const competitionsQuery = useCompetitions();
  if (!comparedQuery.data) return <QueryFallback query={comparedQuery} skeleton="cards" />;
  if (!competitionsQuery.data) return <QueryFallback query={competitionsQuery} skeleton="cards" />;

  const { pumpkin, measurements } = history;
  const comparedHistories = comparedQuery.data;
  const comparedIds = comparedHistories.map((compared) => compared.pumpkin.id);
  const outlook = buildWeighOffOutlook(pumpkin, measurements, competitionsQuery.data, today);
  const content = buildChartContent({ history, comparedHistories, outlook, metric }, formatter);
  return (
    <>
      <ChartPanel content={content} />
      <SegmentedControl label="Chart of" options={listOptions(METRIC_LABELS)} value={metric} onChange={setMetric} />
      <ChartNotes content={content} histories={[history, ...comparedHistories]} />
      {!outlook?.forecasts.length && <GainTiles measurements={measurements} />}
      {outlook && <ForecastTiles outlook={outlook} goalWeightLb={pumpkin.goalWeightLb} />}
      <DeferredContent>
        <CompareSection history={history} comparedIds={comparedIds} onChange={setRequestedIds} />
        {outlook && <ForecastInputsSection pumpkin={pumpkin} outlook={outlook} />}
      </DeferredContent>
    </>
  );
}

function PumpkinChart(history: PumpkinHistory): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={history.pumpkin.label} exitButton="back" />
      <ScrollBody>
        {hasEnoughMeasurements(history) ? <ChartSections {...history} /> : <TooFewMeasurementsState {...history} />}
      </ScrollBody>
    </Screen>
  );
}

export function ChartScreen(): ReactElement {
  return <PumpkinLoader title={TITLE} exitButton="back" skeleton="cards" component={PumpkinChart} />;
}
