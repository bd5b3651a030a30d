import { useLocalSearchParams } from 'expo-router';

import { TaskDetailScreen } from '../../../../../src/features/tasks/detail/TaskDetailScreen';

export default function TaskRoute() {
  const { projectId, taskId } = useLocalSearchParams<{ projectId: string; taskId: string }>();
  return <TaskDetailScreen projectId={projectId} taskId={taskId} />;
}
