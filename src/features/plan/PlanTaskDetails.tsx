import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { AppText } from '../../ui';

interface PlanTaskDetailsProps {
  task: Schemas['PlanTask'];
  planTasks: readonly Schemas['PlanTask'][];
}

export function PlanTaskDetails({ task, planTasks }: PlanTaskDetailsProps) {
  const dependencies = planTasks.filter(({ id }) => task.dependsOn.includes(id));
  const facts = [
    formatCount(task.estimateDays, 'working day'),
    task.sourcePage && `From page ${task.sourcePage} of the brief`,
  ];
  return (
    <>
      {!!task.description && (
        <AppText variant="labelLarge" color="foregroundMedium">
          {task.description}
        </AppText>
      )}
      <DetailList label="Steps" items={task.steps} isNumbered />
      <DetailList label="Risks" items={task.risks} />
      <DetailList label="Blocked by" items={dependencies.map(({ title }) => title)} />
      <AppText variant="labelMedium" color="foregroundLow">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    </>
  );
}

interface DetailListProps {
  label: string;
  items: readonly string[];
  isNumbered?: boolean;
}

function DetailList({ label, items, isNumbered = false }: DetailListProps) {
  if (items.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="labelMedium" weight="600" color="foregroundLow">
        {label}
      </AppText>
      {items.map((item, index) => (
        <View key={index} accessible style={styles.item}>
          <AppText variant="labelLarge" color="foregroundLow" style={styles.marker}>
            {isNumbered ? `${index + 1}.` : '•'}
          </AppText>
          <AppText variant="labelLarge" style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  item: { flexDirection: 'row', gap: 4 },
  marker: { minWidth: 16 },
  text: { flex: 1 },
});
