import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface EmptyStateProps {
  artwork: ReactNode;
  title: string;
  message: string;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({ artwork, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {artwork}
      <Text role="heading" variant="headline" style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingVertical: 24 },
  title: { marginTop: 12 },
  message: { marginBottom: 16 },
});
