import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { AppText, Spinner, TextLink } from '../../ui';

interface PagingFooterProps {
  /** Completes "Couldn’t load older …". */
  subject: string;
  hasNextPage: boolean;
  hasFailed: boolean;
  onRetry(): void;
}

/** The end of a list whose older items load on scroll. */
export function PagingFooter({ subject, hasNextPage, hasFailed, onRetry }: PagingFooterProps) {
  const isOnline = useIsOnline();
  if (!hasNextPage) return null;
  return (
    <View style={styles.footer}>
      {hasFailed || !isOnline ? (
        <>
          <AppText variant="labelLarge" color="foregroundMedium" style={styles.message}>
            {isOnline ? `Couldn’t load older ${subject}` : `Reconnect to see older ${subject}`}
          </AppText>
          {isOnline && <TextLink label="Retry" onPress={onRetry} />}
        </>
      ) : (
        <Spinner accessibilityLabel={`Loading older ${subject}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    minHeight: 56,
  },
  message: { flexShrink: 1 },
});
