import { useLocalSearchParams } from 'expo-router';

import { NewProjectScreen } from '../../../src/features/create/NewProjectScreen';

export default function NewProjectRoute() {
  const { documentId, draftId } = useLocalSearchParams<{ documentId?: string; draftId?: string }>();
  return <NewProjectScreen documentId={documentId} draftId={draftId} />;
}
