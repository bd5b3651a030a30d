import { router } from 'expo-router';

export function openAnnouncements(projectId: string): void {
  router.push(`/projects/${projectId}/announcements`);
}
