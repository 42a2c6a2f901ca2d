import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Diagnosis } from '@/lib/api/generated/types.gen';
import { formatPercent } from '@/lib/format/formatPercent';

import { formatDiagnosis } from './diagnosisText';
import { StepList } from './StepList';

interface AlternativeRowProps {
  plantId: string;
  diagnosis: Diagnosis;
}

export function AlternativeRow({ plantId, diagnosis }: AlternativeRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={formatDiagnosis(diagnosis)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={styles.titles}>
          <Text fontSize={16} style={styles.issue}>
            {diagnosis.issue}
          </Text>
          <Text variant="value">{formatPercent(diagnosis.likelihood)}</Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
        </View>
        <ProgressBar fraction={diagnosis.likelihood} />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <Text color="secondaryText">{diagnosis.signs}</Text>
          <StepList plantId={plantId} steps={diagnosis.actions} task={diagnosis.suggestedTask} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 4 },
  summary: { gap: 8, paddingVertical: 8 },
  titles: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  issue: { flex: 1 },
  details: { gap: 12, paddingVertical: 8 },
});
