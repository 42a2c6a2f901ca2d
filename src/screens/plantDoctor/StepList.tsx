import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { Diagnosis } from '@/lib/api/generated/types.gen';
import type { TaskType } from '@/lib/domain/records';
import { openNewTaskForm } from '@/screens/calendar/calendarRoutes';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

const TASK_BUTTON_LABELS: Record<TaskType, string> = {
  water: 'Add a watering task',
  fertilize: 'Add a feeding task',
  spray: 'Add a spray task',
  prune: 'Add a pruning task',
  other: 'Add a task',
};

interface StepListProps {
  plantId: string;
  steps: string[];
  task?: Diagnosis['suggestedTask'];
}

export function StepList({ plantId, steps, task }: StepListProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="caption" color="accentText" isEmphasized>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
      {task && (
        <Chip
          label={TASK_BUTTON_LABELS[task.type]}
          icon={CalendarPlus}
          onPress={() => openNewTaskForm({ plantId, ...task })}
          style={styles.taskButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    list: { gap: 12 },
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
    number: {
      minWidth: 26,
      minHeight: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.capsule,
      backgroundColor: colors.accentTint,
    },
    text: { flex: 1, marginTop: 2 },
    taskButton: { alignSelf: 'flex-start' },
  }),
);
