import { estimateWeightLb } from '@common/weightFormula';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { Card } from '@/components/ui/Card';
import type { Option } from '@/components/ui/option';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateOttIn } from '@/lib/domain/estimate';
import { MAX_PUMPKIN_LABEL_LENGTH } from '@/lib/domain/limits';
import { joinDetails } from '@/lib/format/text';
import { sortByDate } from '@/lib/transfer/collections';
import type { SeriesChoice, SeriesPlan } from '@/lib/transfer/csvImportPlan';
import { listNearbyPlants, NEW_PLANT_DESTINATION, type Destination } from '@/lib/transfer/destinations';
import type { GardenIndex } from '@/lib/transfer/gardenIndex';
import { useSettingsStore } from '@/stores/settingsStore';

interface SeriesCardProps {
  plan: SeriesPlan;
  garden: GardenIndex;
  choice: SeriesChoice;
  onChoose: (changes: SeriesChoice) => void;
}

function listDestinationOptions({ series, storedPumpkin }: SeriesPlan, garden: GardenIndex): Option<Destination>[] {
  const pumpkins = [...garden.pumpkinsById.values()];
  const storedOptions = listNearbyPlants(series, garden, storedPumpkin?.plantId).flatMap(({ id, name, seasonYear }) => [
    { value: id, label: `A new pumpkin on ${name}`, description: `${seasonYear} season` },
    ...pumpkins
      .filter(({ plantId }) => plantId === id)
      .map((pumpkin) => ({
        value: pumpkin.id,
        label: `${pumpkin.label} on ${name}`,
        description: `${seasonYear} season`,
      })),
  ]);
  const newPlantOption = {
    value: NEW_PLANT_DESTINATION,
    label: joinDetails(['A new plant', series.plantName]),
    description: `${series.seasonYear} season`,
  };
  return [newPlantOption, ...storedOptions];
}

/** The dates and the last weight, which show at a glance whether the date order and the unit are right. */
function SeriesRange({ plan }: { plan: SeriesPlan }): ReactElement | null {
  const { formatDate, formatMonthAndDay, formatWeight, weightUnit } = useFormatter();
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  const rows = sortByDate([...plan.added, ...plan.conflicting, ...plan.unchanged]);
  const [firstRow] = rows;
  const lastRow = rows.at(-1);
  if (!firstRow || !lastRow) return null;
  const startText = rows.length > 1 ? `${formatMonthAndDay(firstRow.date)} to ` : '';
  const weightText = `${formatWeight(estimateWeightLb(calculateOttIn(lastRow), formulaId))} ${weightUnit}`;
  return (
    <Text variant="caption" color="secondaryText">
      {`${startText}${formatDate(lastRow.date)}, reaching ${weightText}`}
    </Text>
  );
}

export function SeriesCard({ plan, garden, choice, onChoose }: SeriesCardProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { series, label, storedPumpkin, added, conflicting, unchanged } = plan;
  // The field must stay while a typed name matches a stored pumpkin, or "P10" could not be typed past "P1".
  const isMatchedByTypedName = label !== '' && choice.destination === undefined;
  const asksForName = series.pumpkinLabel === null && (storedPumpkin === null || isMatchedByTypedName);
  const countsText = joinDetails([
    `${formatNumber(added.length)} new`,
    conflicting.length > 0 && `${formatNumber(conflicting.length)} different`,
    unchanged.length > 0 && `${formatNumber(unchanged.length)} already here`,
  ]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            {label || storedPumpkin?.label || 'Unnamed pumpkin'}
          </Text>
          <Text color="accentText">{countsText}</Text>
          <SeriesRange plan={plan} />
        </View>
        <PumpkinArtwork width={64} />
      </View>
      <SelectField
        label="Add to"
        options={listDestinationOptions(plan, garden)}
        value={plan.destination ?? undefined}
        onChange={(destination) => onChoose({ destination })}
      />
      {asksForName && (
        <TextField
          label="Pumpkin name"
          maxLength={MAX_PUMPKIN_LABEL_LENGTH}
          value={choice.label ?? ''}
          onChange={(text) => onChoose({ label: text })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
