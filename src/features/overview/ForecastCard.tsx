import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatDate, formatDateWithWeekday } from '../../lib/calendarDate';
import { spacing } from '../../theme';
import { AppText, ContentCard, Divider, GroupedItem, ProgressRing } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { ForecastTag } from '../forecast/ForecastTag';
import { describeDaysToSpare } from '../forecast/forecastText';
import { canReschedule, openReschedule } from '../reschedule/rescheduleAccess';
import { findAssignee } from '../tasks/assignees';
import { TaskRow } from '../tasks/TaskRow';
import { getProgress } from '../tasks/taskRules';
import { findUnfinishedTask } from './overviewSummary';

interface ForecastCardProps {
  project: Schemas['ProjectDetail'];
  forecast: Schemas['ProjectForecast'];
  tasks: readonly Schemas['TaskCard'][];
}

function describeDeadline(
  { finishDate, daysToSpare }: Schemas['ProjectForecast'],
  deadline: string | null,
): string {
  if (!finishDate) return 'Give a task a date or an estimate.';
  if (daysToSpare === null || !deadline) return 'No deadline set';
  return daysToSpare < 0 ? `Deadline ${formatDate(deadline)}` : describeDaysToSpare(daysToSpare);
}

export function ForecastCard({ project, forecast, tasks }: ForecastCardProps) {
  const userId = useUserId();
  const { finishDate, daysToSpare, delayingTaskId } = forecast;
  const isFinished = tasks.every((task) => task.status === 'done');
  const delayingTask = findUnfinishedTask(tasks, delayingTaskId ? [delayingTaskId] : []);

  return (
    <ContentCard style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="labelMedium" weight="500" color="foregroundLow">
            {isFinished ? 'Finished' : 'Forecast finish'}
          </AppText>
          <AppText variant="headlineLarge">
            {finishDate ? formatDateWithWeekday(finishDate) : 'No date yet'}
          </AppText>
          <View style={styles.status}>
            <ForecastTag daysToSpare={daysToSpare} />
            <AppText variant="labelMedium" color="foregroundMedium" style={styles.deadline}>
              {describeDeadline(forecast, project.deadline)}
            </AppText>
          </View>
        </View>
        <ProgressRing progress={getProgress(tasks) / 100} accessibilityLabel="Progress" />
      </View>
      {delayingTask && (
        <>
          <Divider style={styles.divider} />
          <TaskRow
            projectId={project.id}
            task={delayingTask}
            subtitle={
              forecast.isPlannedLate ? 'Planned past the deadline' : 'Holding up the finish'
            }
            isDueDateHidden
            assignee={findAssignee(project.members, delayingTask.assigneeId)}
          />
        </>
      )}
      {canReschedule(project, tasks, userId) && (
        <>
          <Divider style={styles.divider} />
          <GroupedItem
            title="Reschedule"
            variant="link"
            icon={CalendarSync}
            chevron
            onPress={() => openReschedule(project.id)}
          />
        </>
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden', marginBottom: spacing.cardGap },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: spacing.cardPadding },
  text: { flex: 1, gap: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 3 },
  deadline: { flexShrink: 1 },
  divider: { marginHorizontal: spacing.cardPadding },
});
