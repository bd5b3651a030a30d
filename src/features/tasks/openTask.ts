import { router } from 'expo-router';

export function openTask(projectId: string, taskId: string): void {
  router.navigate(`/projects/${projectId}/tasks/${taskId}`);
}
