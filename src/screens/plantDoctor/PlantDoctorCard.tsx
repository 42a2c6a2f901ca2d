import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useIsPro } from '@/stores/entitlementStore';

export function PlantDoctorCard({ plantId }: { plantId: string }): ReactElement {
  const isPro = useIsPro();
  return (
    <Card style={styles.card}>
      <Row
        icon={Stethoscope}
        title="Plant doctor"
        subtitle="Spots, wilt or pests? Check a photo."
        trailing={isPro ? undefined : <Badge label="Pro" tone="accent" />}
        onPress={() => router.navigate(`/plants/${plantId}/doctor`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
});
