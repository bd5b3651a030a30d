import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { formatDateTime } from '../../lib/time';
import { spacing } from '../../theme';
import { InlineAlert } from '../../ui';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the screen's main query. */
  updatedAt: number;
  /** A second line. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Goes under a screen's header. Renders nothing while online, or without cached data. */
export function OfflineBanner({ updatedAt, message, style }: OfflineBannerProps) {
  const isOnline = useIsOnline();
  if (isOnline || updatedAt === 0) return null;
  // No-break spaces keep "AM" on the line of its time.
  const time = formatDateTime(updatedAt).replaceAll(' ', '\u00a0');
  return (
    <InlineAlert
      tone="warning"
      icon={WifiOff}
      title="Offline"
      titleDetail={`showing your copy from ${time}`}
      message={message}
      style={[styles.banner, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screenMargin, marginTop: 10 },
});
