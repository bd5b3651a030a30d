import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { api } from '../../api/client';
import { useAccount } from '../../api/queries';
import { InlineAlert } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { AddEmailSheet } from './AddEmailSheet';
import { VerifyEmailSheet } from './VerifyEmailSheet';

const RELEASED_EMAIL_MESSAGE =
  'Another account verified your old email. Without a new one, you can’t reset your password.';

interface VerifyEmailPromptProps {
  /** What verifying gives the user on this screen. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Asks the user to verify their email, or to add one. Renders nothing for a verified user. */
export function VerifyEmailPrompt({
  message = 'Friends can find you once it’s verified.',
  style,
}: VerifyEmailPromptProps) {
  const { data: account } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!account || account.emailVerified) return null;

  const { email, hasPassword } = account;
  const openSheet = requireOnline(() => setIsSheetOpen(true));
  const closeSheet = () => setIsSheetOpen(false);

  if (email === null) {
    return (
      <>
        <InlineAlert
          tone={hasPassword ? 'warning' : 'info'}
          icon={Mail}
          title="Add an email"
          message={hasPassword ? RELEASED_EMAIL_MESSAGE : message}
          action={{ label: 'Add', accessibilityLabel: 'Add an email', onPress: openSheet }}
          style={style}
        />
        {isSheetOpen && <AddEmailSheet onClose={closeSheet} />}
      </>
    );
  }
  return (
    <>
      <InlineAlert
        tone="info"
        icon={Mail}
        title="Verify your email"
        message={message}
        action={{ label: 'Enter code', onPress: openSheet }}
        style={style}
      />
      {isSheetOpen && (
        <VerifyEmailSheet
          email={email}
          sendCode={() => api.post('/auth/verification-code')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
