import { useState } from 'react';

import { AppBar, Screen, ScrollBody } from '../../../ui';
import { QueryContent } from '../../connectivity/QueryContent';
import { ProjectOfflineBanner } from '../../moves/ProjectOfflineBanner';
import { goBack } from '../../shell/navigation';
import { TaskFooter } from './TaskFooter';
import { TaskMenu } from './TaskMenu';
import { TaskSections } from './TaskSections';
import { TaskSkeleton } from './TaskSkeleton';
import type { TaskView } from './taskView';
import { useTaskView } from './useTaskView';

/** The scroll offset at which the title's first line has left the screen. */
const TITLE_SCROLL_OFFSET = 40;

export function TaskDetailScreen({ projectId, taskId }: { projectId: string; taskId: string }) {
  const query = useTaskView(projectId, taskId);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen>
      {query.data ? (
        <TaskAppBar view={query.data} isScrolled={isScrolled} />
      ) : (
        <AppBar onBack={goBack} />
      )}
      <QueryContent query={query} subject="this task" skeleton={<TaskSkeleton />}>
        {(view) => (
          <>
            <ProjectOfflineBanner projectId={projectId} />
            <ScrollBody
              onRefresh={query.refetch}
              onScroll={({ nativeEvent }) =>
                setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
              }
            >
              <TaskSections view={view} />
            </ScrollBody>
            <TaskFooter view={view} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function TaskAppBar({ view, isScrolled }: { view: TaskView; isScrolled: boolean }) {
  const { project, task } = view;
  return (
    <AppBar
      title={isScrolled ? task.title : undefined}
      subtitle={isScrolled || !task.phase ? project.name : `${project.name} · ${task.phase}`}
      tinted={isScrolled}
      onBack={goBack}
      actions={<TaskMenu view={view} />}
    />
  );
}
