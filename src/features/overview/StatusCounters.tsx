import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { MetricTile, STATUS_LABELS, StatusSymbol } from '../../ui';
import { TASK_STATUSES } from '../tasks/taskRules';
import { countTasksByStatus } from './overviewSummary';

export function StatusCounters({ tasks }: { tasks: readonly Schemas['TaskCard'][] }) {
  const counts = countTasksByStatus(tasks);
  return (
    <View style={styles.row}>
      {TASK_STATUSES.map((status) => (
        <MetricTile
          key={status}
          value={counts[status]}
          label={STATUS_LABELS[status]}
          symbol={<StatusSymbol status={status} size={15} />}
          onPress={() => router.setParams({ tab: 'kanban', status })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.cardGap } });
