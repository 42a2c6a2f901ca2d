import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';

interface ConflictCardProps {
  message: string;
  replacesConflicts: boolean;
  onChange: (replacesConflicts: boolean) => void;
}

export function ConflictCard({ message, replacesConflicts, onChange }: ConflictCardProps): ReactElement {
  return (
    <Card style={styles.conflictCard}>
      <Notice tone="warning" message={message} />
      <SwitchRow
        title="Replace with the file’s"
        subtitle={replacesConflicts ? 'What is on this phone is overwritten' : 'What is on this phone is kept'}
        value={replacesConflicts}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  conflictCard: { paddingBottom: 4 },
});
