import { StyleSheet } from 'react-native';

import { useProject } from '../../api/queries';
import { corners, spacing } from '../../theme';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { useProjectTasks } from '../moves/useProjectTasks';
import { DueCalendar } from './DueCalendar';

function CalendarSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={120} height={18} />
      <SkeletonBlock height={286} style={corners.medium} />
      <SkeletonRows rowCount={2} />
    </Skeleton>
  );
}

export function CalendarTab({ projectId }: { projectId: string }) {
  const { data: project } = useProject(projectId);
  const tasksQuery = useProjectTasks(projectId);
  return (
    <QueryContent query={tasksQuery} subject="your tasks" skeleton={<CalendarSkeleton />}>
      {(tasks) =>
        project ? <DueCalendar project={project} tasks={tasks} /> : <CalendarSkeleton />
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: 18, padding: spacing.screenMargin } });
