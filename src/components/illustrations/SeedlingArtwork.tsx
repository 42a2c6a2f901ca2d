import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const ASPECT_RATIO = 190 / 150;

export function SeedlingArtwork({ width }: { width: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 190 150" fill="none" strokeLinecap="round">
        <Path d="M10 146C24 112 62 102 95 102S166 112 180 146Z" fill="#5a3a26" />
        <Path d="M95 110C93 90 95 76 98 60" stroke="#7f9a43" strokeWidth={7} />
        <Path d="M97 64C70 72 34 62 24 30C56 16 90 30 97 64Z" fill="#7f9a43" />
        <Path d="M98 62C102 26 134 4 170 14C164 50 130 68 98 62Z" fill="#9bb25a" />
        <Path d="M94 61C78 48 60 39 42 34M101 59C118 42 136 30 154 22" stroke="#556b28" strokeWidth={2} />
        <Path d="M124 122c8-12 24-12 28-4c-2 10-18 12-28 4z" fill="#ffd9a8" />
      </Svg>
    </View>
  );
}
