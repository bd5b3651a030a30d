import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useProject } from '../../api/queries';
import { AppBar, IconButton } from '../../ui';
import { AnnouncementsButton } from '../announcements/AnnouncementsButton';
import { requireOnline } from '../connectivity/requireOnline';
import { useProjectTasks } from '../moves/useProjectTasks';
import { goBack } from '../shell/navigation';
import { describeActiveSprint } from '../sprints/sprintText';
import { TaskFormSheet } from '../tasks/TaskFormSheet';
import { getProgress } from '../tasks/taskRules';

export function ProjectHeader({ projectId, children }: { projectId: string; children: ReactNode }) {
  const { data: project } = useProject(projectId);
  const { data: tasks } = useProjectTasks(projectId);
  const isOnline = useIsOnline();
  const [isFormOpen, setIsFormOpen] = useState(false);

  return (
    <>
      <AppBar
        tinted
        title={project?.name}
        // The no-break space reserves the line, so that the title stays in place when the progress loads.
        subtitle={
          project && tasks
            ? `${describeActiveSprint(project.sprints)} · ${getProgress(tasks)}% done`
            : '\u00a0'
        }
        onBack={goBack}
        actions={
          <>
            {project && <AnnouncementsButton projectId={projectId} />}
            {project?.archived === false && (
              <IconButton
                icon={Plus}
                color={isOnline ? 'foregroundMedium' : 'strokeControl'}
                accessibilityLabel="New task"
                onPress={requireOnline(() => setIsFormOpen(true))}
              />
            )}
          </>
        }
      >
        {children}
      </AppBar>
      <TaskFormSheet
        visible={isFormOpen}
        projectId={projectId}
        onClose={() => setIsFormOpen(false)}
      />
    </>
  );
}
