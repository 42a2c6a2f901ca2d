import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Crown from 'lucide-react-native/icons/crown';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

const TABS: { routeName: string; label: string; icon: LucideIcon }[] = [
  { routeName: 'index', label: 'Garden', icon: Sprout },
  { routeName: 'calendar', label: 'Calendar', icon: CalendarDays },
  { routeName: 'journal', label: 'Journal', icon: NotebookPen },
  { routeName: 'pro', label: 'Pro', icon: Crown },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

/** VoiceOver ignores the tablist and tab roles, and announces the children of a tabbar as tabs. */
const BAR_ROLE: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View {...BAR_ROLE} collapsable={false} style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              navigation.navigate(routeName);
            }}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon icon={icon} size={22} color={color} />
            <Text
              variant="tab"
              color={color}
              isEmphasized={isSelected}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      gap: 4,
      paddingTop: 8,
      paddingHorizontal: 8,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
      backgroundColor: colors.page,
    },
    tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADII.tile },
    selectedTab: { backgroundColor: colors.accentTint },
  }),
);
