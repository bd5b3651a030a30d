import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet } from 'react-native';

import { InlineAlert } from '../../ui';
import { usePushPermission } from './usePushPermission';

/** Offers the system's prompt above the list, where its purpose is evident, and not at launch. */
export function PushPrompt() {
  const { permission, enablePush } = usePushPermission();
  if (permission !== 'undetermined') return null;
  return (
    <InlineAlert
      tone="info"
      icon={BellRing}
      title="Don’t miss a deadline"
      message="Get notified while Planloom is closed."
      action={{ label: 'Turn on', onPress: enablePush }}
      style={styles.prompt}
    />
  );
}

const styles = StyleSheet.create({ prompt: { marginBottom: 12 } });
