import { router } from 'expo-router';

/** `isComposing` opens the keyboard. */
export function openComments(projectId: string, taskId: string, { isComposing = false } = {}) {
  router.navigate(
    `/projects/${projectId}/tasks/${taskId}/comments${isComposing ? '?compose=1' : ''}`,
  );
}
