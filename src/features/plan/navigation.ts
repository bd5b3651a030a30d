import { router } from 'expo-router';

/** Opens the project above Home, so that going back does not return to the steps of creation. */
export function openProjectOverview(projectId: string): void {
  router.dismissTo('/');
  router.push(`/projects/${projectId}`);
}
