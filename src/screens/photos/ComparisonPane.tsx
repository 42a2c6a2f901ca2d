import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Quantity } from '@/components/ui/Quantity';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { getPhotoDate } from '@/lib/domain/photos';
import type { Photo } from '@/lib/domain/records';
import { capitalizeText, NO_VALUE } from '@/lib/format/text';
import type { PhotoCollection } from '@/lib/repositories/photoRepository';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { describePhoto } from './photoCaption';
import { ZoomablePhoto } from './ZoomablePhoto';

interface ComparisonPaneProps {
  /** Read by screen readers. */
  label: string;
  photo: Photo;
  collection: PhotoCollection;
  isStacked: boolean;
  onReplace: () => void;
}

export function ComparisonPane({ label, photo, collection, isStacked, onReplace }: ComparisonPaneProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const [isZoomed, setIsZoomed] = useState(false);
  const { weightText, details } = describePhoto(photo, collection, formatter);
  const dateText = capitalizeText(formatter.formatRelativeDate(getPhotoDate(photo)));
  return (
    <View style={styles.pane}>
      <View style={styles.frame}>
        <ZoomablePhoto
          photo={photo}
          label={label}
          contentFit="cover"
          isZoomed={isZoomed}
          onChangeZoomed={setIsZoomed}
        />
        <Chip
          label={dateText}
          aria-label={`${label}: ${dateText}`}
          trailingIcon={ChevronDown}
          onPress={onReplace}
          style={styles.dateButton}
        />
      </View>
      <View accessible style={[styles.caption, isStacked && styles.inlineCaption]}>
        <Quantity variant="title" value={weightText ?? NO_VALUE} unit={formatter.weightUnit} />
        <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.details}>
          {details}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    pane: { flex: 1, gap: 4 },
    frame: { flex: 1, overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.pageControl },
    dateButton: {
      position: 'absolute',
      top: 8,
      left: 8,
      maxWidth: '88%',
      paddingHorizontal: 12,
      backgroundColor: colors.card,
    },
    caption: { paddingHorizontal: 8 },
    inlineCaption: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 12 },
    details: { flexShrink: 1 },
  }),
);
