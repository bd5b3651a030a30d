import { useLocalSearchParams } from 'expo-router';

import { PlanScreen } from '../../../../src/features/plan/PlanScreen';

export default function PlanRoute() {
  const { projectId, flow } = useLocalSearchParams<{ projectId: string; flow?: string }>();
  return <PlanScreen key={projectId} projectId={projectId} isCreateFlow={flow === 'create'} />;
}
