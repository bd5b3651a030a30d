import { router } from 'expo-router';

export function openTask(projectId: string, taskId: string): void {
  router.push(`/projects/${projectId}/tasks/${taskId}`);
}
