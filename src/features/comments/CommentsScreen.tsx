import { router } from 'expo-router';

import { AppBar, Screen } from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { goBack } from '../shell/navigation';
import { useTaskView } from '../tasks/detail/useTaskView';
import { CommentsSkeleton, CommentThread } from './CommentThread';

interface CommentsScreenProps {
  projectId: string;
  taskId: string;
  /** Opens the keyboard. */
  isComposing: boolean;
}

export function CommentsScreen({ projectId, taskId, isComposing }: CommentsScreenProps) {
  const query = useTaskView(projectId, taskId);
  // The activity feed opens this screen without the task's screen beneath it.
  const showTask = () => router.dismissTo(`/projects/${projectId}/tasks/${taskId}`);

  return (
    <Screen>
      <AppBar
        tinted
        title={query.data?.task.title ?? 'Comments'}
        subtitle={query.data?.project.name}
        onBack={goBack}
        textAction={query.data && { label: 'View task', onPress: showTask }}
      />
      <QueryContent query={query} subject="comments" skeleton={<CommentsSkeleton />}>
        {(view) => <CommentThread view={view} isComposing={isComposing} />}
      </QueryContent>
    </Screen>
  );
}
