import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThumbnailRow } from '@/components/photos/PhotoTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import type { JournalEntry } from '@/lib/domain/records';
import { joinDetails } from '@/lib/format/text';
import type { WithPhotos } from '@/lib/repositories/photoRepository';

import { EntryText } from './EntryText';

const VISIBLE_LINE_COUNT = 3;
const MAX_ACCESSIBILITY_TEXT_LENGTH = 200;
const THUMBNAIL_SIZE = 88;

interface EntryRowProps {
  entry: WithPhotos<JournalEntry>;
  /** The line above the text. */
  caption: string;
}

export const EntryRow = memo(function EntryRow({ entry, caption }: EntryRowProps): ReactElement {
  const { formatCount, formatFullDate, formatWeekday } = useFormatter();
  const { id, date, kind, text, photos } = entry;
  const dayOfMonth = Number(date.slice(-2));
  const accessibilityLabel = joinDetails([
    formatFullDate(date),
    caption,
    kind === 'diagnosis' && 'Plant doctor',
    text.slice(0, MAX_ACCESSIBILITY_TEXT_LENGTH),
    photos.length > 0 && formatCount(photos.length, 'photo'),
  ]);
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => router.navigate(`/journal/${id}`)} style={styles.row}>
      <View style={styles.day}>
        <Text fontSize={30}>{dayOfMonth}</Text>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.25}>
          {formatWeekday(date)}
        </Text>
      </View>
      <View style={styles.content}>
        <Text variant="caption" color="accentText" numberOfLines={1}>
          {caption}
        </Text>
        <EntryText entry={entry} numberOfLines={VISIBLE_LINE_COUNT} />
        {photos.length > 0 && <ThumbnailRow photos={photos} size={THUMBNAIL_SIZE} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  day: { minWidth: 44, alignItems: 'center' },
  content: { flex: 1, gap: 4 },
});
