import { useLocalSearchParams } from 'expo-router';

import { CommentsScreen } from '../../../../../../src/features/comments/CommentsScreen';

export default function CommentsRoute() {
  const { projectId, taskId, compose } = useLocalSearchParams<{
    projectId: string;
    taskId: string;
    compose?: string;
  }>();
  return <CommentsScreen projectId={projectId} taskId={taskId} isComposing={compose === '1'} />;
}
