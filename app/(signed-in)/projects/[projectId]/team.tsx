import { useLocalSearchParams } from 'expo-router';

import { TeamScreen } from '../../../../src/features/team/TeamScreen';

export default function TeamRoute() {
  const { projectId, flow } = useLocalSearchParams<{ projectId: string; flow?: string }>();
  return <TeamScreen projectId={projectId} isCreateFlow={flow === 'create'} />;
}
