import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useIsPro } from '@/stores/entitlementStore';

export function TransferSection(): ReactElement {
  const isPro = useIsPro();
  return (
    <Section title="Your records">
      <List>
        <Row
          icon={FileUp}
          title="Import"
          subtitle="A spreadsheet, PumpkinPal or a backup"
          onPress={() => router.navigate('/import')}
        />
        <Row
          icon={Download}
          title="Export"
          subtitle="CSV or JSON, any time"
          trailing={isPro ? undefined : <Badge label="Pro" tone="accent" />}
          onPress={() => router.navigate('/export')}
        />
      </List>
    </Section>
  );
}
