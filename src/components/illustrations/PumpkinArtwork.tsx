import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { TAPE_DIMENSIONS, type TapeDimension } from '@/lib/domain/estimate';
import { useColors } from '@/theme/useTheme';

const ASPECT_RATIO = 336 / 206;

const BODY_PATH =
  'M30 176C12 164 6 136 12 110C14 92 24 74 40 62C50 44 72 30 98 26C116 14 146 10 172 15C200 13 228 24 246 42C272 52 292 74 298 100C312 120 314 150 300 168C292 182 268 188 236 188H78C56 188 40 184 30 176Z';
const RIB_PATH =
  'M66 108C52 94 42 78 40 62M70 104C70 74 80 44 98 26M74 104C88 60 128 24 172 15M78 108C116 62 186 34 246 42M80 113C140 84 236 76 298 100M80 119C150 124 250 136 300 168M77 124C112 152 160 176 206 188M70 127C74 152 84 174 100 188M63 124C48 140 36 158 30 176M60 115C42 110 26 108 12 110';
const HIGHLIGHT_PATH =
  'M74 88C80 60 100 36 128 24M90 86C116 52 164 30 208 30M104 94C150 66 216 56 268 70M116 112C170 100 244 106 294 130';

const TAPE_PATHS: Record<TapeDimension, string> = {
  ccIn: 'M11 122C40 150 110 158 170 157C230 156 286 146 308 124',
  ssIn: 'M150 13C186 16 216 64 218 128V197',
  stIn: 'M9 192V118C12 70 70 14 160 12C240 14 308 70 311 130V188',
};

interface PumpkinArtworkProps {
  width: number;
  /** Draws this tape on the pumpkin, and the other two as dotted lines. */
  activeTape?: TapeDimension;
}

function Tapes({ activeTape }: { activeTape: TapeDimension }): ReactElement {
  const colors = useColors();
  return (
    <G fill="none">
      {TAPE_DIMENSIONS.map((dimension) => (
        <Path
          key={dimension}
          d={TAPE_PATHS[dimension]}
          stroke={colors.text}
          strokeOpacity={0.5}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="1 6"
        />
      ))}
      <Path d={TAPE_PATHS[activeTape]} stroke="#2a1405" strokeOpacity={0.5} strokeWidth={12} strokeLinecap="round" />
      <Path d={TAPE_PATHS[activeTape]} stroke="#fff8ef" strokeWidth={8} strokeLinecap="round" />
      <Path d={TAPE_PATHS[activeTape]} stroke="#5a2a08" strokeWidth={4} strokeDasharray="1 7" />
    </G>
  );
}

export const PumpkinArtwork = memo(function PumpkinArtwork({ width, activeTape }: PumpkinArtworkProps): ReactElement {
  const idPrefix = useId();
  return (
    <View aria-hidden>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="-8 0 336 206">
        <Defs>
          <RadialGradient id={`${idPrefix}skin`} cx="42%" cy="22%" fx="42%" fy="22%" r="85%">
            <Stop offset={0} stopColor="#ffc98a" />
            <Stop offset={0.42} stopColor="#ff9a3d" />
            <Stop offset={0.8} stopColor="#dd6410" />
            <Stop offset={1} stopColor="#a84308" />
          </RadialGradient>
          <RadialGradient id={`${idPrefix}well`}>
            <Stop offset={0} stopColor="#7a2f04" stopOpacity={0.7} />
            <Stop offset={1} stopColor="#7a2f04" stopOpacity={0} />
          </RadialGradient>
          <ClipPath id={`${idPrefix}body`}>
            <Path d={BODY_PATH} />
          </ClipPath>
        </Defs>
        <Ellipse cx={162} cy={189} rx={160} ry={11} fill="#000" opacity={0.22} />
        <Path d={BODY_PATH} fill={`url(#${idPrefix}skin)`} />
        <G clipPath={`url(#${idPrefix}body)`} fill="none" strokeLinecap="round">
          <Path d={RIB_PATH} stroke="#a84308" strokeOpacity={0.13} strokeWidth={13} />
          <Path d={RIB_PATH} stroke="#9a3c06" strokeOpacity={0.42} strokeWidth={2.4} />
          <Path d={HIGHLIGHT_PATH} stroke="#fff1dc" strokeOpacity={0.24} strokeWidth={8} />
        </G>
        <Circle cx={69} cy={115} r={34} fill={`url(#${idPrefix}well)`} />
        <Path d="M76 106C83 111 82 122 74 126C60 131 50 144 45 168L30 164C34 134 50 108 76 106Z" fill="#6d8436" />
        <G fill="none" strokeLinecap="round">
          <Path d="M70 112C54 118 42 138 37 162" stroke="#9bb25a" strokeWidth={2.5} />
          <Path d="M-3 160C14 158 28 162 40 168C58 178 74 192 112 197" stroke="#5b7530" strokeWidth={8} />
        </G>
        {activeTape && <Tapes activeTape={activeTape} />}
      </Svg>
    </View>
  );
});
