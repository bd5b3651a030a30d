import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, MetricTile, StatusSymbol } from '../../ui';
import { useMyWork } from './useMyWork';
import type { WorkGroup } from './workGroups';

export function WorkCounters({ onOpenGroup }: { onOpenGroup: (group: WorkGroup) => void }) {
  const { data: work } = useMyWork();
  if (!work) return null;

  const { overdue, today, waiting } = work.groups;
  return (
    <View style={styles.row}>
      <MetricTile
        label="Overdue"
        value={overdue.length}
        valueColor={overdue.length > 0 ? 'statusOverdue' : undefined}
        symbol={<StatusSymbol status="overdue" size={15} />}
        onPress={() => onOpenGroup('overdue')}
      />
      <MetricTile
        label="Due today"
        value={today.length}
        symbol={<Icon icon={CalendarClock} size={15} />}
        onPress={() => onOpenGroup('today')}
      />
      <MetricTile
        label="Waiting"
        value={waiting.length}
        symbol={<StatusSymbol status="locked" size={15} />}
        onPress={() => onOpenGroup('waiting')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.cardGap } });
