import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListBody } from '@/components/layout/ListBody';
import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { Screen } from '@/components/layout/Screen';
import { useFormatter } from '@/hooks/useFormatter';
import { LENGTH_UNIT_NAMES } from '@/lib/format/pumpkinLabels';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { PAGE_MARGIN } from '@/theme/tokens';

import { MeasurementRow, MeasurementTableHeader } from './MeasurementTable';

function MeasurementList({ pumpkin, measurements }: PumpkinHistory): ReactElement {
  const { formatCount, lengthUnit } = useFormatter();
  const subtitle = `${formatCount(measurements.length, 'measurement')}, in ${LENGTH_UNIT_NAMES[lengthUnit]}`;
  return (
    <Screen>
      <ScreenHeader title={pumpkin.label} subtitle={subtitle} exitButton="back" />
      <View style={styles.tableHeader}>
        <MeasurementTableHeader />
      </View>
      <ListBody
        data={[...measurements].reverse()}
        initialNumToRender={16}
        renderItem={({ item }) => <MeasurementRow measurement={item} />}
      />
    </Screen>
  );
}

export function MeasurementListScreen(): ReactElement {
  return <PumpkinLoader title="Measurements" exitButton="back" component={MeasurementList} />;
}

const styles = StyleSheet.create({
  tableHeader: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 8 },
});
