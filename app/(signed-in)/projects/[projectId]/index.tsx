import { useLocalSearchParams } from 'expo-router';

import { ProjectScreen } from '../../../../src/features/project/ProjectScreen';

export default function ProjectRoute() {
  const { projectId, tab } = useLocalSearchParams<{ projectId: string; tab?: string }>();
  return <ProjectScreen key={projectId} projectId={projectId} tab={tab} />;
}
