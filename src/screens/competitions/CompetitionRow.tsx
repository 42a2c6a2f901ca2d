import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween } from '@/lib/domain/dates';
import type { Competition } from '@/lib/domain/records';
import { describeCountdown } from '@/lib/format/competitionLabels';
import { capitalizeText, joinDetails } from '@/lib/format/text';

export function CompetitionRow({ competition }: { competition: Competition }): ReactElement {
  const formatter = useFormatter();
  const { id, name, date, place } = competition;
  const dayCount = countDaysBetween(useToday(), date);
  const isUpcoming = dayCount >= 0;
  const details = [isUpcoming && describeCountdown(dayCount, formatter), formatter.formatDate(date), place];
  return (
    <Row
      leading={<IconCircle icon={Trophy} color={isUpcoming ? 'accentText' : 'secondaryText'} />}
      title={name}
      subtitle={capitalizeText(joinDetails(details))}
      onPress={() => router.navigate(`/competitions/${id}`)}
    />
  );
}
