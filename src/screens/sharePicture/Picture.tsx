import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { HeroNumber } from '@/components/ui/HeroNumber';
import { Text, type TextProps } from '@/components/ui/Text';
import type { Photo } from '@/lib/domain/records';
import { COLORS } from '@/theme/colors';
import { ColorSchemeContext } from '@/theme/useTheme';

import type { PictureText } from './pictureText';

/** The tallest shape that photo feeds show uncropped. */
export const PICTURE_ASPECT_RATIO = 4 / 5;
/** The width at which sizes are as written. Other widths scale them, so every phone makes the same picture. */
const DESIGN_WIDTH = 350;

const DRAWING_GRADIENT_COLORS = ['#ffe3bd', '#ffa552'] as const;
/** Darkens the top and the bottom of a photo, where the text lies. */
const SCRIM_COLORS = ['#0f0b0ab3', '#0f0b0a00', '#0f0b0a00', '#0f0b0aa6', '#0f0b0ae6'] as const;
const SCRIM_LOCATIONS = [0.1, 0.32, 0.54, 0.8, 1] as const;

interface PictureProps {
  ref: Ref<View>;
  width: number;
  text: PictureText;
  /** Null shows the drawing. */
  photo: Photo | null;
  onPhotoLoad: () => void;
}

/** The system's text size does not apply, because the text is part of an image. */
function FixedText(textProps: TextProps): ReactElement {
  return <Text numberOfLines={1} allowFontScaling={false} {...textProps} />;
}

/** The image that is shared. It looks the same in both themes. */
export function Picture({ ref, width, text, photo, onPhotoLoad }: PictureProps): ReactElement {
  const scale = width / DESIGN_WIDTH;
  const size = { width, height: Math.round(width / PICTURE_ASPECT_RATIO) };
  const badgeColor = photo ? COLORS.dark.accent : COLORS.light.text;
  return (
    <ColorSchemeContext value={photo ? 'dark' : 'light'}>
      <View ref={ref} collapsable={false} style={[size, photo && styles.photoBackdrop]}>
        {photo && <PhotoImage key={photo.id} photo={photo} onLoad={onPhotoLoad} isLarge />}
        <LinearGradient
          colors={photo ? SCRIM_COLORS : DRAWING_GRADIENT_COLORS}
          locations={photo && SCRIM_LOCATIONS}
          style={[styles.content, { padding: 20 * scale }]}
        >
          <View style={styles.header}>
            <View style={styles.fill}>
              <FixedText fontSize={26 * scale} isEmphasized numberOfLines={2}>
                {text.name}
              </FixedText>
              {text.cross !== null && <FixedText fontSize={14 * scale}>{text.cross}</FixedText>}
            </View>
            {text.day !== null && (
              <View style={[styles.badge, { backgroundColor: badgeColor }]}>
                <FixedText fontSize={15 * scale} color="invertedText" isEmphasized>
                  {text.day}
                </FixedText>
              </View>
            )}
          </View>
          <View style={styles.artwork}>{!photo && <PumpkinArtwork width={280 * scale} />}</View>
          <View style={styles.figures}>
            <View style={styles.fill}>
              <HeroNumber text={text.weight} maxFontSize={96 * scale} />
            </View>
            <View style={{ paddingBottom: 12 * scale }}>
              {text.facts.map((fact) => (
                <FixedText key={fact} fontSize={15 * scale} align="right">
                  {fact}
                </FixedText>
              ))}
            </View>
          </View>
          <View style={styles.footer}>
            <FixedText fontSize={16 * scale} isEmphasized style={styles.fill}>
              {text.weightCaption}
            </FixedText>
            {photo && <PumpkinArtwork width={26 * scale} />}
            <FixedText fontSize={16 * scale} isEmphasized>
              Overtop
            </FixedText>
          </View>
        </LinearGradient>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  photoBackdrop: { backgroundColor: COLORS.dark.card },
  content: { position: 'absolute', inset: 0 },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  badge: { paddingHorizontal: 12, paddingVertical: 5, borderRadius: 12 },
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 12 },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
