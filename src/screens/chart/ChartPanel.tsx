import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listReadings } from '@/components/charts/chartData';
import { CHART_HEIGHT } from '@/components/charts/chartScale';
import { GrowthChart } from '@/components/charts/GrowthChart';
import { Notice } from '@/components/ui/Notice';

import type { ChartContent } from './chartContent';
import { describeChart, describeDay } from './chartDescriptions';
import { ChartHero } from './ChartHero';

/** The hero and the chart. The selected day is kept here, so that a drag renders nothing else on the screen. */
export function ChartPanel({ content }: { content: ChartContent }): ReactElement {
  const [selection, setSelection] = useState<{ day: number; content: ChartContent } | null>(null);
  const { line, photoEstimates } = content.mainSeries;
  const lastMeasuredDay = Math.max(line.at(-1)?.day ?? 0, photoEstimates.at(-1)?.day ?? 0);
  // A selection outlives a change of metric or comparison if some pumpkin still has a value on that day.
  const isSelectionValid =
    selection !== null && (selection.content === content || listReadings(content, selection.day).some(Boolean));
  const day = isSelectionValid ? selection.day : lastMeasuredDay;

  if (line.length === 0) {
    return (
      <View style={styles.placeholder}>
        <Notice message="Tape it on another day to see its daily gain." />
      </View>
    );
  }
  return (
    <View>
      <ChartHero content={content} day={day} />
      <GrowthChart
        data={content}
        selectedDay={day}
        onSelectDay={(selectedDay) => setSelection({ day: selectedDay, content })}
        summary={describeChart(content)}
        selectionText={describeDay(content, day)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
