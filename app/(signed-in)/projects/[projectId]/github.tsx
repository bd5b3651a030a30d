import { useLocalSearchParams } from 'expo-router';

import { GitHubScreen } from '../../../../src/features/github/GitHubScreen';

export default function GitHubRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <GitHubScreen projectId={projectId} />;
}
