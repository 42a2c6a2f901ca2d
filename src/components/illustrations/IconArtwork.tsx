import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/theme/useTheme';

import { PumpkinArtwork } from './PumpkinArtwork';

/** The pumpkin with an icon at its top right, for states that have no drawing of their own. */
export function IconArtwork({ icon }: { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.artwork}>
      <PumpkinArtwork width={180} />
      <View style={styles.circle}>
        <Icon icon={icon} size={26} color="invertedText" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    artwork: { width: 196, paddingTop: 16 },
    circle: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: 64,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 32,
      borderWidth: 4,
      borderColor: colors.page,
      backgroundColor: colors.text,
    },
  }),
);
