import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { type ComponentProps, useState } from 'react';

import { useProject } from '../../api/queries';
import { PlaceholderView } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { requireOnline } from '../connectivity/requireOnline';
import { TaskFormSheet } from '../tasks/TaskFormSheet';

/** The state of a project without tasks. */
export function NoTasksView({ projectId }: { projectId: string }) {
  const { data: project } = useProject(projectId);
  const userId = useUserId();
  const [isFormOpen, setIsFormOpen] = useState(false);

  function getContent(): Omit<ComponentProps<typeof PlaceholderView>, 'title'> {
    if (!project || project.archived) return {};
    const addTask = { label: 'Add task', onPress: requireOnline(() => setIsFormOpen(true)) };
    if (project.ownerId !== userId) {
      return { message: 'The owner hasn’t added tasks yet.', secondaryAction: addTask };
    }
    return {
      message: 'Generate a plan from your summary, or add the first task yourself.',
      action: {
        label: 'Generate tasks',
        icon: Sparkles,
        onPress: requireOnline(() => router.navigate(`/projects/${projectId}/plan`)),
      },
      secondaryAction: addTask,
    };
  }

  return (
    <>
      <PlaceholderView icon={SquareKanban} title="No tasks yet" {...getContent()} />
      <TaskFormSheet
        visible={isFormOpen}
        projectId={projectId}
        onClose={() => setIsFormOpen(false)}
      />
    </>
  );
}
