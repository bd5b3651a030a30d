import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatRelativeTime } from '../../lib/time';
import { spacing } from '../../theme';
import { AppText, ButtonRow, GroupedItem, PressableButton, UserAvatar } from '../../ui';
import { useFriendMutation } from './friendQueries';

interface IncomingRequestRowProps {
  contact: Schemas['Contact'];
  /** Gives Accept the screen's one filled button. */
  isPrimary: boolean;
}

export function IncomingRequestRow({ contact, isPrimary }: IncomingRequestRowProps) {
  const acceptRequest = useFriendMutation('accept');
  const declineRequest = useFriendMutation('decline');
  return (
    <View>
      <GroupedItem
        leading={<UserAvatar user={contact} size={34} />}
        title={contact.displayName}
        subtitle={contact.email}
        trailing={
          <AppText variant="labelMedium" color="foregroundLow">
            {formatRelativeTime(contact.requestedAt)}
          </AppText>
        }
      />
      <View style={styles.buttons}>
        <ButtonRow>
          <PressableButton
            variant="tonal"
            label="Decline"
            accessibilityLabel={`Decline ${contact.displayName}`}
            busy={declineRequest.isPending}
            disabled={acceptRequest.isPending}
            onPress={() => declineRequest.mutate(contact.id)}
          />
          <PressableButton
            variant={isPrimary ? 'filled' : 'tonal'}
            label="Accept"
            accessibilityLabel={`Accept ${contact.displayName}`}
            busy={acceptRequest.isPending}
            disabled={declineRequest.isPending}
            onPress={() => acceptRequest.mutate(contact.id)}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

export function OutgoingRequestRow({ contact }: { contact: Schemas['Contact'] }) {
  const cancelRequest = useFriendMutation('cancel');
  return (
    <GroupedItem
      leading={<UserAvatar user={contact} size={34} />}
      title={contact.displayName}
      subtitle={`Request sent · ${formatRelativeTime(contact.requestedAt)}`}
      control={
        <PressableButton
          compact
          variant="tonal"
          label="Cancel"
          accessibilityLabel={`Cancel the request to ${contact.displayName}`}
          busy={cancelRequest.isPending}
          onPress={() => cancelRequest.mutate(contact.id)}
        />
      }
    />
  );
}

export function NewRequestRow({ user, email }: { user: Schemas['UserProfile']; email: string }) {
  const sendRequest = useFriendMutation('send');
  return (
    <View>
      <GroupedItem
        leading={<UserAvatar user={user} size={34} />}
        title={user.displayName}
        subtitle={email}
      />
      <View style={styles.buttons}>
        <PressableButton
          label="Send request"
          busy={sendRequest.isPending}
          onPress={() => sendRequest.mutate(user.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.cardPadding, paddingBottom: spacing.cardPadding },
});
