import { useLocalSearchParams } from 'expo-router';

import { JoinScreen } from '../../src/features/invites/JoinScreen';

export default function JoinRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <JoinScreen code={code} />;
}
