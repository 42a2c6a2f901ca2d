import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { ScreenHeader, type ExitButton } from '@/navigation/ScreenHeader';

import { PRO_FEATURES } from './proFeatures';
import { ProStatement } from './ProStatement';
import { PurchaseButtons } from './PurchaseButtons';

/** The Pro hub before purchase: the Pro tab, and what a Pro route shows in place of its screen. */
export function ProOffer({ exitButton }: { exitButton?: ExitButton }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Pro" exitButton={exitButton} />
      <ScrollBody footer={<PurchaseButtons />}>
        <ProStatement text={'Pay once.\nGrow for life.'} />
        <List>
          {Object.values(PRO_FEATURES).map((feature) => (
            <View key={feature.title} style={styles.compactRow}>
              <Row accessible {...feature} />
            </View>
          ))}
        </List>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactRow: { marginVertical: -2 },
});
