import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { useColors } from '@/theme/useTheme';

const VIEW_BOX = { width: 120, height: 72 };

export interface GuideArtworkProps {
  width: number;
}

interface SceneProps extends GuideArtworkProps {
  /** In view box units. */
  pumpkinRect: { left: number; top: number; width: number };
  /** SVG elements, drawn over the pumpkin. */
  children: ReactNode;
}

function Scene({ width, pumpkinRect, children }: SceneProps): ReactElement {
  const scale = width / VIEW_BOX.width;
  return (
    <View aria-hidden style={{ width, height: VIEW_BOX.height * scale }}>
      <View style={{ marginLeft: pumpkinRect.left * scale, marginTop: pumpkinRect.top * scale }}>
        <PumpkinArtwork width={pumpkinRect.width * scale} />
      </View>
      <Svg viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`} style={StyleSheet.absoluteFill}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** Stands on the origin. */
function Yardstick({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform} strokeLinecap="butt">
      <Rect x={-2} y={-48} width={4} height={48} rx={0.6} fill="#ffd45e" stroke="#a87a12" strokeWidth={0.3} />
      <Path d="M-1.4 -46V0" stroke="#5a2a08" strokeWidth={1.2} strokeDasharray="0.3 1.7" />
      <Path d="M-0.8 -40V0" stroke="#5a2a08" strokeWidth={2.4} strokeDasharray="0.4 7.6" />
    </G>
  );
}

/** Grows from the origin. */
function Leaf({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M0 -12Q-9 -8 -11 -16Q-13 -24 -6 -24Q-5 -30 0 -32Q5 -30 6 -24Q13 -24 11 -16Q9 -8 0 -12Z" fill="#7f9a43" />
      <Path d="M0 0V-27M0 -14L-7 -20M0 -14L7 -20" stroke="#556b28" strokeWidth={1.4} />
    </G>
  );
}

/** Crouches on the origin, facing right, with a phone. */
function Grower({ transform }: { transform: string }): ReactElement {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Circle cx={5} cy={-45} r={6.5} fill={colors.text} />
      <Path d="M1 -33L-6 -14L10 -18L3 -3H10M1 -32L12 -26L20 -31" stroke={colors.text} strokeWidth={6} />
      <Rect x={21} y={-42} width={4.5} height={14} rx={1.5} fill={colors.accent} />
    </G>
  );
}

export function YardstickArtwork({ width }: GuideArtworkProps): ReactElement {
  const { secondaryText } = useColors();
  return (
    <Scene width={width} pumpkinRect={{ left: 13, top: 16, width: 82 }}>
      <Path
        d="M2 12V6Q2 2 6 2H12M108 2H114Q118 2 118 6V12M118 60V66Q118 70 114 70H108M12 70H6Q2 70 2 66V60"
        stroke={secondaryText}
        strokeWidth={0.8}
      />
      <Path d="M91 58.5H108" stroke={secondaryText} strokeWidth={0.7} strokeDasharray="0.1 1.8" />
      <Yardstick transform="translate(98 58)" />
    </Scene>
  );
}

export function CrouchArtwork({ width }: GuideArtworkProps): ReactElement {
  const { secondaryText } = useColors();
  return (
    <Scene width={width} pumpkinRect={{ left: 58, top: 27, width: 62 }}>
      <Grower transform="translate(12 62)" />
      <Path d="M43 28L68 34" stroke={secondaryText} strokeWidth={1.8} strokeDasharray="0.1 4.5" />
    </Scene>
  );
}

export function DistanceArtwork({ width }: GuideArtworkProps): ReactElement {
  const { accentText } = useColors();
  return (
    <Scene width={width} pumpkinRect={{ left: 82, top: 27, width: 38 }}>
      <Grower transform="translate(9 48) scale(0.62)" />
      <Path d="M12 59H102M17 55L12 59L17 63M97 55L102 59L97 63" stroke={accentText} strokeWidth={1.8} />
    </Scene>
  );
}

export function ClearBaseArtwork({ width }: GuideArtworkProps): ReactElement {
  return (
    <Scene width={width} pumpkinRect={{ left: 27, top: 23, width: 66 }}>
      <Leaf transform="translate(22 61) rotate(-22)" />
      <Leaf transform="translate(98 61) rotate(22)" />
    </Scene>
  );
}
