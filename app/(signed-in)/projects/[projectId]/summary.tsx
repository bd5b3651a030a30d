import { useLocalSearchParams } from 'expo-router';

import { ProjectSummaryScreen } from '../../../../src/features/summary/ProjectSummaryScreen';

export default function SummaryRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectSummaryScreen projectId={projectId} />;
}
