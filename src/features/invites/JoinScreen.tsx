import { router } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect } from 'react';

import { hasErrorCode, hasInvalidField } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import {
  AppBar,
  BrandMark,
  InlineAlert,
  PlaceholderView,
  Screen,
  ScrollBody,
  Spinner,
  UserAvatar,
} from '../../ui';
import { useSessionStore } from '../auth/sessionStore';
import { QueryContent } from '../connectivity/QueryContent';
import { goBack } from '../shell/navigation';
import { openJoinedProject, useAcceptInvite, useInvitePreview } from './inviteQueries';
import { clearPendingInvite, savePendingInvite } from './pendingInvite';

function dismissPendingInvite(): void {
  void clearPendingInvite();
  // `goBack` falls back to Projects, which needs a session.
  router.dismissTo('/sign-in');
}

/** The screen that an invite link opens, with or without a session. */
export function JoinScreen({ code }: { code: string }) {
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  return (
    <Screen>
      <AppBar onClose={isSignedIn ? goBack : dismissPendingInvite} />
      <ScrollBody>
        {isSignedIn ? <SignedInInvite code={code} /> : <SignedOutInvite code={code} />}
      </ScrollBody>
    </Screen>
  );
}

function SignedOutInvite({ code }: { code: string }) {
  useEffect(() => void savePendingInvite(code), [code]);
  return (
    <PlaceholderView
      illustration={<BrandMark size={64} />}
      title="You’re invited to a project"
      message="Create an account or sign in, and we’ll bring you back to this invite."
      action={{ label: 'Create account', onPress: () => router.dismissTo('/sign-up') }}
      secondaryAction={{ label: 'Sign in', onPress: () => router.dismissTo('/sign-in') }}
    />
  );
}

function SignedInInvite({ code }: { code: string }) {
  const previewQuery = useInvitePreview(code);
  const { error } = previewQuery;

  if (hasErrorCode(error, 'invalid_invite') || hasInvalidField(error, 'code')) {
    return (
      <PlaceholderView
        icon={Link2Off}
        title="This invite no longer works"
        message="It expired or was turned off. Ask the project’s owner for a new link."
        action={{ label: 'Back to projects', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <QueryContent
      query={previewQuery}
      subject="this invite"
      skeleton={<PlaceholderView illustration={<Spinner />} title="Opening your invite…" />}
    >
      {(preview) => <InviteDetails code={code} preview={preview} />}
    </QueryContent>
  );
}

function InviteDetails({ code, preview }: { code: string; preview: Schemas['InvitePreview'] }) {
  const { projectId, projectName, owner, memberCount, isMember } = preview;
  const acceptInvite = useAcceptInvite();
  const illustration = <UserAvatar user={owner} size={64} />;

  if (isMember) {
    return (
      <PlaceholderView
        illustration={illustration}
        title={projectName}
        message="You’re already on this project."
        action={{ label: 'Open project', onPress: () => openJoinedProject(projectId) }}
      />
    );
  }
  return (
    <>
      {acceptInvite.error && (
        <InlineAlert tone="error" message={getErrorMessage(acceptInvite.error)} />
      )}
      <PlaceholderView
        illustration={illustration}
        title={projectName}
        message={`${owner.displayName} invited you to this project, which has ${formatCount(memberCount, 'member')}. Joining also makes you friends.`}
        action={{
          label: 'Join project',
          busy: acceptInvite.isPending,
          onPress: () => acceptInvite.mutate({ code }),
        }}
        secondaryAction={{ label: 'Not now', onPress: goBack }}
      />
    </>
  );
}
