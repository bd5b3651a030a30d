import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';

import { PlaceholderView } from '../../ui';

/** The state of a deleted item, or of one that the user may no longer see. */
export function UnavailableView() {
  return (
    <PlaceholderView
      icon={FileX}
      title="This is no longer available"
      message="It was deleted, or you’re no longer a member."
      action={{ label: 'Back to projects', onPress: () => router.dismissTo('/') }}
    />
  );
}
