import { router } from 'expo-router';

export function openAnnouncements(projectId: string): void {
  router.navigate(`/projects/${projectId}/announcements`);
}
