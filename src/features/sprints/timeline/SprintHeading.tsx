import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import type { CalendarDate } from '../../../lib/calendarDate';
import { spacing } from '../../../theme';
import {
  AppText,
  Icon,
  PressableSurface,
  SegmentedProgress,
  STATUS_COLORS,
  STATUS_LABELS,
  Tag,
} from '../../../ui';
import { describeSprint, SPRINT_STATE_LABELS } from '../sprintText';

const SEGMENT_STATUSES = ['done', 'review', 'in_progress', 'todo'] as const;

interface SprintHeadingProps {
  sprint: Schemas['ProjectSprint'];
  tasks: readonly Schemas['TaskCard'][];
  today: CalendarDate;
  isExpanded: boolean;
  onPress: () => void;
}

export function SprintHeading({ sprint, tasks, today, isExpanded, onPress }: SprintHeadingProps) {
  const description = describeSprint(sprint, tasks, today);
  const stateLabel = SPRINT_STATE_LABELS[sprint.state];
  return (
    <>
      <PressableSurface
        expanded={isExpanded}
        accessibilityLabel={`${sprint.name}, ${stateLabel}, ${description}`}
        style={styles.heading}
        onPress={onPress}
      >
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="bodyLarge" weight="600" numberOfLines={2} style={styles.name}>
              {sprint.name}
            </AppText>
            <Tag
              label={stateLabel}
              color={sprint.state === 'active' ? 'statusInProgress' : undefined}
            />
          </View>
          <AppText variant="labelMedium" color="foregroundLow">
            {description}
          </AppText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="foregroundLow" />
      </PressableSurface>
      {isExpanded && sprint.state !== 'planned' && tasks.length > 0 && (
        <SprintProgress tasks={tasks} carriedOverCount={sprint.carriedOverCount} />
      )}
    </>
  );
}

function SprintProgress({
  tasks,
  carriedOverCount,
}: Pick<SprintHeadingProps, 'tasks'> & { carriedOverCount: number }) {
  const counts = SEGMENT_STATUSES.map((status) => ({
    status,
    count: tasks.filter((task) => task.status === status).length,
  }));
  const segments = counts.map(({ status, count }) =>
    status === 'todo'
      ? { weight: count + carriedOverCount }
      : { weight: count, color: STATUS_COLORS[status] },
  );
  return (
    <SegmentedProgress
      joined
      segments={segments}
      accessibilityLabel={counts
        .map(({ status, count }) => `${STATUS_LABELS[status]}: ${count}`)
        .join(', ')}
      style={styles.progress}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 11,
    paddingHorizontal: spacing.cardPadding,
  },
  text: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
  progress: { marginBottom: 4, marginHorizontal: spacing.cardPadding },
});
