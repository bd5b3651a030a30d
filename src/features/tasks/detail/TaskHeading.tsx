import { StyleSheet, View } from 'react-native';

import { formatDueDate } from '../../../lib/calendarDate';
import { useToday } from '../../../lib/useToday';
import { AppText, STATUS_COLORS, STATUS_LABELS, type StatusKind, StatusSymbol } from '../../../ui';
import { isTaskOverdue } from '../taskRules';
import { StatusControl } from './StatusControl';
import type { TaskView } from './taskView';

export function TaskHeading({ view }: { view: TaskView }) {
  const { task, detail, criticalTaskIds } = view;
  const today = useToday();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headlineLarge" selectable>
        {task.title}
      </AppText>
      <View style={styles.tags}>
        <StatusControl view={view} />
        {task.dueDate && isTaskOverdue(task, today) && (
          <StatusLabel status="overdue" label={formatDueDate(task.dueDate, today)} />
        )}
        {criticalTaskIds.has(task.id) && (
          <StatusLabel status="critical" label={STATUS_LABELS.critical} />
        )}
      </View>
      {!!detail?.description && (
        <AppText color="foregroundMedium" selectable>
          {detail.description}
        </AppText>
      )}
    </View>
  );
}

function StatusLabel({ status, label }: { status: StatusKind; label: string }) {
  return (
    <View style={styles.statusLabel}>
      <StatusSymbol status={status} size={13} />
      <AppText variant="labelLarge" color={STATUS_COLORS[status]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 10, paddingHorizontal: 4 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  statusLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
