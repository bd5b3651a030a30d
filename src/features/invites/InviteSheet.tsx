import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/time';
import { useServices } from '../../services/services';
import {
  AppText,
  ButtonRow,
  ConfirmSheet,
  ContentCard,
  InlineAlert,
  ModalSheet,
  PressableButton,
  Skeleton,
  SkeletonRows,
} from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { useInvite, useInviteMutation } from './inviteQueries';

interface InviteSheetProps {
  project: Schemas['ProjectDetail'];
  onClose(): void;
}

export function InviteSheet({ project, onClose }: InviteSheetProps) {
  const { textSharer } = useServices();
  const inviteQuery = useInvite(project.id);
  const changeInvite = useInviteMutation(project.id);
  const [isConfirmingRevocation, setIsConfirmingRevocation] = useState(false);
  const link = inviteQuery.data?.link;
  const pendingAction = changeInvite.isPending ? changeInvite.variables : null;

  // Renewing first gives every recipient the link's whole lifetime.
  function shareLink() {
    changeInvite.mutate('renew', {
      onSuccess({ link: renewedLink }) {
        if (!renewedLink) return;
        void textSharer.shareText(`Join “${project.name}” on Planloom: ${renewedLink.url}`);
      },
    });
  }

  const footer = link ? (
    <ButtonRow>
      <PressableButton
        variant="tonal"
        label="Turn off link"
        busy={pendingAction === 'revoke'}
        onPress={() => setIsConfirmingRevocation(true)}
      />
      <PressableButton
        label="Share link"
        icon={Share}
        busy={pendingAction === 'renew'}
        onPress={shareLink}
      />
    </ButtonRow>
  ) : (
    <PressableButton
      label="Create link"
      icon={Link}
      disabled={!inviteQuery.data}
      busy={pendingAction === 'renew'}
      onPress={() => changeInvite.mutate('renew')}
    />
  );

  return (
    <>
      <ModalSheet
        visible
        title="Invite people"
        subtitle={project.name}
        footer={footer}
        onClose={onClose}
      >
        <AppText color="foregroundMedium">
          Anyone with the link or its code can join this project and becomes your friend. It works
          for 7 days after you last shared it.
        </AppText>
        <QueryContent
          query={inviteQuery}
          subject="the invite"
          skeleton={
            <Skeleton>
              <SkeletonRows rowCount={1} />
            </Skeleton>
          }
        >
          {() => link && <CodeCard link={link} />}
        </QueryContent>
        {changeInvite.error && (
          <InlineAlert tone="error" message={getErrorMessage(changeInvite.error)} />
        )}
      </ModalSheet>
      <ConfirmSheet
        visible={isConfirmingRevocation}
        destructive
        title="Turn off this link?"
        message="The link and its code stop working for good. People who already joined stay."
        confirmLabel="Turn off"
        onClose={() => setIsConfirmingRevocation(false)}
        onConfirm={() => {
          setIsConfirmingRevocation(false);
          changeInvite.mutate('revoke');
        }}
      />
    </>
  );
}

function CodeCard({ link }: { link: Schemas['InviteLink'] }) {
  return (
    <ContentCard style={styles.card}>
      <AppText variant="labelMedium" weight="600" color="foregroundLow">
        Invite code
      </AppText>
      <AppText selectable variant="headlineLarge" align="center" style={styles.code}>
        {link.code}
      </AppText>
      <AppText variant="labelMedium" color="foregroundLow">
        Expires {formatDateTime(link.expiresAt)}
      </AppText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6 },
  code: { letterSpacing: 2, fontVariant: ['tabular-nums'] },
});
