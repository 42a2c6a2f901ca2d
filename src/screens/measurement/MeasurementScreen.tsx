import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PhotosField } from '@/components/photos/PhotosField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { TapeDimension } from '@/lib/domain/estimate';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';

import { LiveEstimate } from './LiveEstimate';
import { MeasurementHeader } from './MeasurementHeader';
import { getCompleteLengths } from './tapeEntries';
import { TapeRows } from './TapeRows';
import { useMeasurementForm } from './useMeasurementForm';

const TAPE_HINTS: Record<TapeDimension, string> = {
  ccIn: 'Around the widest part, level with the ground.',
  ssIn: 'Ground to ground over the top, across the middle.',
  stIn: 'End to end: ground to ground over stem and blossom.',
};

function MeasurementForm(history: PumpkinHistory): ReactElement {
  const { measurementId } = useLocalSearchParams<{ measurementId?: string }>();
  // Read once: saving under another date removes this id while the form is still on screen.
  const [editedMeasurement] = useState(() => history.measurements.find(({ id }) => id === measurementId));
  const [activeDimension, setActiveDimension] = useState<TapeDimension>('ccIn');
  const { draft, photosField, errorSummary, isSubmitted, saveAction, deleteAction } = useMeasurementForm(
    history,
    editedMeasurement,
  );

  return (
    <Screen>
      <MeasurementHeader
        pumpkin={history.pumpkin}
        date={draft.date}
        onChangeDate={draft.setDate}
        onChangeUnit={draft.setUnit}
      />
      <LiveEstimate
        lengths={getCompleteLengths(draft.entries)}
        previousWeightLb={draft.previous?.estWeightLb}
        activeDimension={activeDimension}
      />
      <ScrollBody
        contentStyle={styles.rows}
        footer={
          <>
            {errorSummary !== undefined && <Notice tone="error" message={errorSummary} />}
            <Button label="Save measurement" onPress={saveAction.runAction} />
          </>
        }
      >
        <TapeRows
          draft={draft}
          showsErrors={isSubmitted}
          activeDimension={activeDimension}
          onActivate={setActiveDimension}
        />
        <View style={photosField.value.length > 0 && styles.spaced}>
          <Text variant="caption" color="secondaryText" align="center">
            {TAPE_HINTS[activeDimension]}
            {'\n'}Slide a tape, or tap a number to type it.
          </Text>
          <PhotosField
            context={{ plantId: history.plant.id, pumpkinId: history.pumpkin.id }}
            isCompact
            {...photosField}
          />
        </View>
        {editedMeasurement && (
          <TextButton
            label="Delete measurement"
            color="destructive"
            onPress={() => deleteAction.runAction(editedMeasurement)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

/** Adds a measurement, or edits the one that the measurementId parameter names. */
export function MeasurementScreen(): ReactElement {
  return <PumpkinLoader title="Measurement" exitButton="close" skeleton="detail" component={MeasurementForm} />;
}

const styles = StyleSheet.create({
  spaced: { gap: 12 },
  rows: { gap: 20, paddingTop: 12 },
});
