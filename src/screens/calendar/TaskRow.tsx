import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwipeToDeleteRow } from '@/components/calendar/SwipeToDeleteRow';
import { Badge } from '@/components/ui/Badge';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TaskOccurrence } from '@/lib/domain/taskOccurrences';
import { joinDetails } from '@/lib/format/text';
import { TASK_COLORS } from '@/theme/taskColors';

import { TASK_ICONS } from './taskIcons';
import { useOccurrenceActions } from './useOccurrenceActions';

const OVERDUE_LABEL = 'overdue';
const REMINDER_DISABLED_LABEL = 'reminder disabled';
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface TaskRowProps {
  occurrence: TaskOccurrence;
  title: string;
  details: string;
  isOverdue: boolean;
  isReminderDisabled: boolean;
}

function TaskSummary({ occurrence, title, details, isOverdue, isReminderDisabled }: TaskRowProps): ReactElement {
  const { type, isDone } = occurrence;
  return (
    <>
      <View>
        <IconCircle icon={TASK_ICONS[type]} />
        <View style={[styles.typeDot, { backgroundColor: TASK_COLORS[type] }]} />
      </View>
      <View style={styles.texts}>
        <Text fontSize={16} color={isDone ? 'secondaryText' : 'text'} style={isDone && styles.doneTitle}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {details}
        </Text>
        {(isOverdue || isReminderDisabled) && (
          <View style={styles.badges}>
            {isOverdue && <Badge label={OVERDUE_LABEL} icon={ClockAlert} tone="warning" />}
            {isReminderDisabled && <Badge label={REMINDER_DISABLED_LABEL} icon={BellOff} />}
          </View>
        )}
      </View>
    </>
  );
}

export function TaskRow(props: TaskRowProps): ReactElement {
  const { occurrence, title, details, isOverdue, isReminderDisabled } = props;
  const { toggleTaskDone, showOptions, confirmAndDeleteTask } = useOccurrenceActions(occurrence, title);
  const label = joinDetails([
    title,
    details,
    isOverdue && OVERDUE_LABEL,
    isReminderDisabled && REMINDER_DISABLED_LABEL,
  ]);
  return (
    <SwipeToDeleteRow onDelete={confirmAndDeleteTask}>
      {(isSwiping) => (
        <View>
          <Touchable
            role="checkbox"
            aria-checked={occurrence.isDone}
            aria-label={label}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => confirmAndDeleteTask()}
            onPress={() => !isSwiping && toggleTaskDone()}
            style={styles.checkbox}
          >
            <TaskSummary {...props} />
            <CheckCircle isChecked={occurrence.isDone} />
          </Touchable>
          <Touchable
            aria-label={`Options for ${title}`}
            onPress={() => !isSwiping && showOptions()}
            style={styles.options}
          >
            <Icon icon={Ellipsis} color="secondaryText" />
          </Touchable>
        </View>
      )}
    </SwipeToDeleteRow>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  typeDot: { position: 'absolute', right: 2, bottom: 2, width: 9, height: 9, borderRadius: 5 },
  // The margin leaves room for the options button, which is the checkbox's sibling so that no control is nested.
  texts: { flex: 1, marginRight: 30 },
  options: { position: 'absolute', top: 0, bottom: 0, right: 32, alignItems: 'center', justifyContent: 'center' },
  doneTitle: { textDecorationLine: 'line-through' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
});
