import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ApiError, hasErrorCode } from '../../api/apiError';
import { api, buildUrl } from '../../api/client';
import { useConnectivityStore } from '../../api/connectivity';
import { getErrorMessage } from '../../api/errorMessages';
import { useIntegrations } from '../../api/queries';
import type { AuthorizationGrant } from '../../services/authorizer';
import { useServices } from '../../services/services';
import { AppText, Divider, InlineAlert, PressableButton } from '../../ui';
import { ExistingAccountSheet } from './ExistingAccountSheet';
import { useSignInMutation } from './useSignInMutation';

const APPLE_LOGO_PATH =
  'M12.2 7.6c1 0 2.2-1.1 4-1.1 1.7 0 3.3.8 4.3 2.3-1.6 1-2.5 2.4-2.5 4.2 0 2.1 1.2 3.7 3 4.5-.9 2.6-3 5.9-5 5.9-1.4 0-2.1-.9-3.7-.9s-2.4.9-3.7.9C6 23.4 3 18.2 3 13.7c0-4.4 2.7-7.1 5.6-7.1 1.5 0 2.7 1 3.6 1Z' +
  'M16.4.6c.2 2.7-2 5.5-4.5 5.3C11.7 3.3 14 .8 16.4.6Z';

function AppleLogo({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={APPLE_LOGO_PATH} fill={color} />
    </Svg>
  );
}

/** "Continue with Apple". Renders nothing unless the server is configured for it. */
export function AppleSignIn() {
  const { authorizer } = useServices();
  const { data: integrations } = useIntegrations();
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);
  const [conflict, setConflict] = useState<{ email: string; grant: AuthorizationGrant } | null>(
    null,
  );
  const [hasExpired, setHasExpired] = useState(false);
  const signIn = useSignInMutation<void>(async () => {
    setHasExpired(false);
    const grant = await authorizer.authorize(buildUrl('/auth/apple/authorize', {}));
    if (!grant) return null;
    try {
      return await api.post('/auth/apple', { body: grant });
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'unverified_account_exists') throw error;
      setConflict({ email: String(error.details.email), grant });
      return null;
    }
  });
  if (!integrations?.appleSignIn) return null;

  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <AppText variant="labelMedium" color="foregroundLow">
          or
        </AppText>
        <Divider style={styles.line} />
      </View>
      {(signIn.isError || hasExpired) && (
        <InlineAlert
          tone="error"
          message={
            hasErrorCode(signIn.error, 'rate_limited')
              ? getErrorMessage(signIn.error)
              : 'Apple sign-in didn’t finish. Try again.'
          }
        />
      )}
      <PressableButton
        variant="outlined"
        icon={AppleLogo}
        label="Continue with Apple"
        disabled={!hasNetwork}
        busy={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {conflict && (
        <ExistingAccountSheet
          {...conflict}
          onExpired={() => {
            setConflict(null);
            setHasExpired(true);
          }}
          onClose={() => setConflict(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1 },
});
