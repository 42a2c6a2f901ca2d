import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween } from '@/lib/domain/dates';
import type { Competition } from '@/lib/domain/records';
import { joinDetails } from '@/lib/format/text';

export function WeighOffRow({ weighOff }: { weighOff: Competition }): ReactElement {
  const { formatCount, formatDate } = useFormatter();
  const remainingDayCount = countDaysBetween(useToday(), weighOff.date);
  const countdown = (
    <Text variant="value" color="accentText">
      {remainingDayCount === 0 ? 'Today' : formatCount(remainingDayCount, 'day')}
    </Text>
  );
  return (
    <Row
      icon={Trophy}
      title={weighOff.name}
      subtitle={joinDetails([formatDate(weighOff.date), weighOff.place])}
      trailing={remainingDayCount >= 0 ? countdown : undefined}
      onPress={() => router.navigate(`/competitions/${weighOff.id}`)}
    />
  );
}
