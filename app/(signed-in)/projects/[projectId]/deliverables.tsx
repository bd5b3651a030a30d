import { useLocalSearchParams } from 'expo-router';

import { DeliverablesScreen } from '../../../../src/features/deliverables/DeliverablesScreen';

export default function DeliverablesRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <DeliverablesScreen projectId={projectId} />;
}
