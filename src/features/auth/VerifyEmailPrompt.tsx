import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAccount } from '../../api/queries';
import { InlineAlert } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { VerifyEmailSheet } from './VerifyEmailSheet';

interface VerifyEmailPromptProps {
  /** What verifying gives the user on this screen. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Asks an unverified user to verify their email. Renders nothing for a verified user. */
export function VerifyEmailPrompt({
  message = 'Friends can find you once it’s verified.',
  style,
}: VerifyEmailPromptProps) {
  const { data: account } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!account || account.emailVerified) return null;

  return (
    <>
      <InlineAlert
        tone="info"
        icon={Mail}
        title="Verify your email"
        message={message}
        action={{ label: 'Enter code', onPress: requireOnline(() => setIsSheetOpen(true)) }}
        style={style}
      />
      {isSheetOpen && (
        <VerifyEmailSheet email={account.email} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
