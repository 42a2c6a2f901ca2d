import { useLocalSearchParams } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { calculatePhotoDifference, type PhotoDifference } from '@/lib/domain/photoSubject';
import type { Photo } from '@/lib/domain/records';
import { pluralizeNoun } from '@/lib/format/text';
import type { PhotoCollection } from '@/lib/repositories/photoRepository';
import { goBack } from '@/navigation/goBack';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { showSheet } from '@/stores/sheetStore';
import { PAGE_MARGIN } from '@/theme/tokens';

import { ComparisonPane } from './ComparisonPane';
import { PhotoCollectionLoader } from './PhotoCollectionLoader';
import { PhotoStrip } from './PhotoStrip';
import { selectComparedPhotos } from './selectComparedPhotos';

function DifferenceHero({ dayCount, growth }: PhotoDifference): ReactElement {
  const { formatCount, formatGain, formatLengthChange, formatNumber, lengthUnit, weightUnit } = useFormatter();
  if (!growth) {
    return <Hero value={dayCount} formatValue={formatNumber} unit={pluralizeNoun(dayCount, 'day')} caption="apart" />;
  }
  return (
    <Hero
      value={growth.gainLb}
      formatValue={formatGain}
      unit={weightUnit}
      caption={`in ${formatCount(growth.dayCount, 'day')}`}
      facts={[
        { label: 'Daily gain', value: `${formatGain(growth.dailyGainLb)} ${weightUnit}`, isAccented: true },
        { label: 'OTT', value: `${formatLengthChange(growth.ottChangeIn)} ${lengthUnit}` },
      ]}
    />
  );
}

function TooFewPhotos(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Compare" exitButton="back" />
      <ScrollBody>
        <EmptyState
          artwork={<IconArtwork icon={Columns2} />}
          title="It takes two"
          message="Add another photo to see them side by side."
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

function Comparison({ collection }: { collection: PhotoCollection }): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId?: string }>();
  const paddingBottom = useBottomPadding();
  const [chosenIds, setChosenIds] = useState(photoId === undefined ? [] : [photoId]);
  const [isStacked, setIsStacked] = useState(false);
  const [earlier, later] = selectComparedPhotos(collection.photos, chosenIds);

  async function chooseOtherPhoto(keptPhoto: Photo): Promise<void> {
    const candidates = collection.photos.filter(({ id }) => id !== keptPhoto.id);
    const chosenId = await showSheet<string>({
      title: 'Choose a photo',
      renderContent: (closeSheet) => <PhotoStrip photos={candidates} onPress={closeSheet} />,
    });
    if (chosenId !== undefined) setChosenIds([keptPhoto.id, chosenId]);
  }

  if (!earlier || !later) return <TooFewPhotos />;
  const panes = [
    { label: 'Earlier photo', photo: earlier, onReplace: () => chooseOtherPhoto(later) },
    { label: 'Later photo', photo: later, onReplace: () => chooseOtherPhoto(earlier) },
  ];
  return (
    <Screen>
      <ScreenHeader title="Compare" exitButton="back">
        <IconButton
          icon={isStacked ? Columns2 : Rows2}
          label={isStacked ? 'Show side by side' : 'Show one above the other'}
          onPress={() => setIsStacked(!isStacked)}
        />
      </ScreenHeader>
      <View style={[styles.body, { paddingBottom }]}>
        <DifferenceHero {...calculatePhotoDifference(earlier, later, collection.pumpkins)} />
        <View style={styles.centered}>
          <View style={[styles.panes, !isStacked && styles.sideBySide]}>
            {panes.map((pane) => (
              <ComparisonPane key={pane.photo.id} {...pane} collection={collection} isStacked={isStacked} />
            ))}
          </View>
        </View>
        {!isStacked && (
          <Text variant="caption" color="secondaryText" align="center">
            Drag or pinch the photos to line them up.
          </Text>
        )}
      </View>
    </Screen>
  );
}

export function ComparisonScreen(): ReactElement {
  return <PhotoCollectionLoader title="Compare" component={Comparison} />;
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 12, paddingHorizontal: PAGE_MARGIN },
  centered: { flex: 1, justifyContent: 'center' },
  panes: { flex: 1, gap: 8 },
  // The panes reach into the margins, and stay short enough to show most of each photo's width.
  sideBySide: { flexDirection: 'row', maxHeight: 380, marginHorizontal: -8 },
});
