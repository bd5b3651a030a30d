import { useLocalSearchParams } from 'expo-router';

import { RescheduleScreen } from '../../../../src/features/reschedule/RescheduleScreen';

export default function RescheduleRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <RescheduleScreen key={projectId} projectId={projectId} />;
}
