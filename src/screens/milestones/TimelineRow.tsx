import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThumbnailRow } from '@/components/photos/PhotoTile';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { countDaysAfterPollination, getScaleWeightLb } from '@/lib/domain/pumpkinSummary';
import type { Pumpkin } from '@/lib/domain/records';
import type { TimelineEvent } from '@/lib/domain/timeline';
import type { Formatter } from '@/lib/format/formatter';
import { splitFirstLine } from '@/lib/format/splitFirstLine';
import { capitalizeText, joinDetails } from '@/lib/format/text';
import type { WithPhotos } from '@/lib/repositories/photoRepository';
import { openPhotoViewer } from '@/screens/photos/photoRoutes';
import { createStylesHook } from '@/theme/useTheme';

import { MILESTONE_DISPLAY } from './milestoneTypes';

const THUMBNAIL_SIZE = 64;

interface TimelineRowProps {
  event: WithPhotos<TimelineEvent>;
  pumpkin: Pumpkin | undefined;
  showsPumpkinLabel: boolean;
  isLast: boolean;
  onPress: () => void;
}

function describeEvent({ event, pumpkin, showsPumpkinLabel }: TimelineRowProps, formatter: Formatter): string {
  const dateText = capitalizeText(formatter.formatRelativeDate(event.date));
  if (!pumpkin) return dateText;
  const ageDays = countDaysAfterPollination(pumpkin, event.date) ?? 0;
  const weightLb = event.type === 'weighed' ? getScaleWeightLb(pumpkin) : null;
  return joinDetails([
    dateText,
    showsPumpkinLabel && pumpkin.label,
    ageDays > 0 && `day ${ageDays}`,
    weightLb !== null && `${formatter.formatScaleWeight(weightLb)} ${formatter.weightUnit}`,
  ]);
}

export function TimelineRow(props: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { id, type, note, photos } = props.event;
  const { label, icon } = MILESTONE_DISPLAY[type];
  const { title, body } = type === 'custom' && note !== '' ? splitFirstLine(note) : { title: label, body: note };
  const [firstPhoto] = photos;
  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        <IconCircle icon={icon} />
        {!props.isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !props.isLast && styles.spaced]}>
        <Touchable accessibilityHint="Edits this milestone" onPress={props.onPress} style={styles.texts}>
          <Text fontSize={16}>{title}</Text>
          <Text variant="caption" color="secondaryText">
            {describeEvent(props, formatter)}
          </Text>
          {body !== '' && <Text style={styles.note}>{body}</Text>}
        </Touchable>
        {id !== null && firstPhoto && (
          <Touchable
            aria-label={`${formatter.formatCount(photos.length, 'photo')} of ${title}`}
            onPress={() => openPhotoViewer({ scopeType: 'milestone', scopeId: id }, firstPhoto.id)}
          >
            <ThumbnailRow photos={photos} size={THUMBNAIL_SIZE} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 12 },
    axis: { alignItems: 'center' },
    connector: { flex: 1, width: 2, backgroundColor: colors.hairline },
    content: { flex: 1, gap: 4 },
    spaced: { paddingBottom: 16 },
    texts: { justifyContent: 'center', paddingTop: 2 },
    note: { marginTop: 4 },
  }),
);
