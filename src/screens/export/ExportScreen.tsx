import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ENTITY_LABELS } from '@/components/entityLabels';
import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { pluralizeNoun } from '@/lib/format/text';
import { countAllRecords, type RecordCounts } from '@/lib/repositories/allRecords';
import { ENTITY_TYPES } from '@/lib/repositories/recordStorage';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { useColors } from '@/theme/useTheme';

import { useExport } from './useExport';

function NothingToExport(): ReactElement {
  return (
    <EmptyState
      artwork={<IconArtwork icon={Download} />}
      title="Nothing to export yet"
      message="Whatever you record can leave as spreadsheets or a backup, at any time and with no signal."
    >
      <Button label="Add plant" icon={Plus} onPress={() => router.navigate('/plants/new')} />
    </EmptyState>
  );
}

function ShareIndicator({ isPending }: { isPending: boolean }): ReactElement {
  const colors = useColors();
  if (isPending) return <ActivityIndicator aria-hidden color={colors.secondaryText} />;
  return <Icon icon={Share} color="secondaryText" />;
}

function ExportChoices({ counts }: { counts: RecordCounts }): ReactElement {
  const { formatCount, formatNumber, lengthUnit, weightUnit } = useFormatter();
  const { shareExport, pendingTarget } = useExport();
  if (counts.total === 0) return <NothingToExport />;

  return (
    <>
      <Hero
        value={counts.total}
        formatValue={formatNumber}
        unit={pluralizeNoun(counts.total, 'record')}
        caption="from every season"
        facts={[{ label: 'Units', value: `${lengthUnit}, ${weightUnit}` }]}
      />
      <View style={styles.buttons}>
        <Button
          label="Share all as ZIP"
          icon={FileArchive}
          isPending={pendingTarget === 'archive'}
          onPress={() => shareExport('archive')}
        />
        <Button
          label="Share a JSON backup"
          icon={Download}
          variant="secondary"
          isPending={pendingTarget === 'backup'}
          onPress={() => shareExport('backup')}
        />
      </View>
      <Notice message="A backup restores your records and settings on any phone. Pictures are not in these files." />
      <Section title="CSV spreadsheets">
        <List>
          {ENTITY_TYPES.map((entityType) => {
            const { title, icon } = ENTITY_LABELS[entityType];
            const rowCountText = formatCount(counts[entityType], 'row');
            return (
              <Row
                key={entityType}
                aria-label={`Share ${title}, ${rowCountText}`}
                aria-busy={pendingTarget === entityType}
                icon={icon}
                title={title}
                subtitle={rowCountText}
                trailing={<ShareIndicator isPending={pendingTarget === entityType} />}
                onPress={() => shareExport(entityType)}
              />
            );
          })}
        </List>
      </Section>
    </>
  );
}

export function ExportScreen(): ReactElement {
  const query = useLocalQuery(['recordCounts'], countAllRecords);
  return (
    <Screen>
      <ScreenHeader title="Export" exitButton="back" />
      <ScrollBody>
        {query.data ? <ExportChoices counts={query.data} /> : <QueryFallback query={query} skeleton="detail" />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
});
