import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/tokens';

import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionAction {
  label: string;
  /** Names the action in full where `label` is as short as "Add". */
  accessibilityLabel?: string;
  onPress: () => void;
}

interface SectionProps {
  title: string;
  action?: SectionAction;
  /** A figure at the right of the title, such as "1 of 3 done". */
  summary?: string;
  children?: ReactNode;
}

export function Section({ title, action, summary, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {summary !== undefined && <Text color="accentText">{summary}</Text>}
        {action && (
          <TextButton
            label={action.label}
            aria-label={action.accessibilityLabel}
            align="right"
            onPress={action.onPress}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 4 },
  header: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
