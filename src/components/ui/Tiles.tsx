import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface StatTileProps {
  label: string;
  value: string;
  caption: string;
  isAccented?: boolean;
}

export function StatTile({ label, value, caption, isAccented = false }: StatTileProps): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value} ${caption}`} style={styles.statTile}>
      <Text variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} color="secondaryText">
        {label}
      </Text>
      <Text variant="section" color={isAccented ? 'accentText' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} color="secondaryText">
        {caption}
      </Text>
    </Card>
  );
}

interface ActionTileProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export function ActionTile({ label, icon, onPress }: ActionTileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.actionTarget}>
      <Card style={styles.actionTile}>
        <Icon icon={icon} color="accentText" />
        <Text variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} align="center">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  statTile: { flex: 1, paddingVertical: 12, paddingLeft: 12, paddingRight: 4, borderRadius: RADII.tile },
  actionTarget: { flex: 1 },
  actionTile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    paddingHorizontal: 4,
    borderRadius: RADII.tile,
  },
});
