import { StyleSheet, View } from 'react-native';

import { AppText, STATUS_LABELS, StatusSymbol } from '../../../ui';
import { StatusControl } from './StatusControl';
import type { TaskView } from './taskView';

export function TaskHeading({ view }: { view: TaskView }) {
  const { task, detail, criticalTaskIds } = view;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headlineLarge" selectable>
        {task.title}
      </AppText>
      <View style={styles.tags}>
        <StatusControl view={view} />
        {criticalTaskIds.has(task.id) && (
          <View style={styles.criticalTag}>
            <StatusSymbol status="critical" size={12} />
            <AppText variant="labelLarge" color="statusCritical">
              {STATUS_LABELS.critical}
            </AppText>
          </View>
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

const styles = StyleSheet.create({
  heading: { gap: 10, paddingHorizontal: 4 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  criticalTag: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
