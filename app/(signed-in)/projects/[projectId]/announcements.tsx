import { useLocalSearchParams } from 'expo-router';

import { AnnouncementsScreen } from '../../../../src/features/announcements/AnnouncementsScreen';

export default function AnnouncementsRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <AnnouncementsScreen projectId={projectId} />;
}
