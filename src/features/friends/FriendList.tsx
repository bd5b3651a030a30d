import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import {
  ActionsSheet,
  AppText,
  ConfirmSheet,
  GroupedCell,
  GroupedItem,
  GroupedList,
  Icon,
  PlaceholderView,
  RecyclingList,
  ScrollBody,
  SectionHeader,
  useContentPadding,
  UserAvatar,
  useRefreshControl,
} from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { useFriendMutation } from './friendQueries';
import { IncomingRequestRow, OutgoingRequestRow } from './RequestRows';

type Contact = Schemas['Contact'];

interface FriendListProps {
  friendList: Schemas['FriendList'];
  /** Content above the requests. */
  header: ReactNode;
  onRefresh(): Promise<unknown>;
}

export function FriendList({ friendList, header, onRefresh }: FriendListProps) {
  const { friends, incoming, outgoing } = friendList;
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const removeFriend = useFriendMutation('remove');
  const [menuFriend, setMenuFriend] = useState<Contact | null>(null);
  const [removedFriend, setRemovedFriend] = useState<Contact | null>(null);

  if (friends.length + incoming.length + outgoing.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        {header}
        <PlaceholderView
          icon={Users}
          title="No friends yet"
          message="Search by email to add the people you work with."
        />
      </ScrollBody>
    );
  }

  return (
    <>
      <RecyclingList
        data={friends}
        keyExtractor={(friend) => friend.id}
        contentContainerStyle={contentPadding}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            {header}
            <Requests friendList={friendList} />
            {friends.length > 0 && <SectionHeader label="Friends" count={friends.length} />}
          </>
        }
        renderItem={({ item: friend, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === friends.length - 1}>
            <FriendRow friend={friend} onPress={() => setMenuFriend(friend)} />
          </GroupedCell>
        )}
        ListFooterComponent={
          <AppText variant="labelMedium" color="foregroundLow" style={styles.note}>
            You can add any friend to a project you own.
          </AppText>
        }
      />
      {menuFriend && (
        <ActionsSheet
          visible
          title={menuFriend.displayName}
          subtitle={menuFriend.email ?? undefined}
          onClose={() => setMenuFriend(null)}
          actions={[
            {
              label: 'Remove friend',
              icon: UserMinus,
              destructive: true,
              onPress: requireOnline(() => setRemovedFriend(menuFriend)),
            },
          ]}
        />
      )}
      {removedFriend && (
        <ConfirmSheet
          visible
          destructive
          title={`Remove ${removedFriend.displayName}?`}
          message="You both stay in the projects you share."
          confirmLabel="Remove"
          onClose={() => setRemovedFriend(null)}
          onConfirm={() => {
            setRemovedFriend(null);
            removeFriend.mutate(removedFriend.id);
          }}
        />
      )}
    </>
  );
}

function Requests({ friendList: { incoming, outgoing } }: Pick<FriendListProps, 'friendList'>) {
  return (
    <>
      {incoming.length > 0 && <SectionHeader label="Incoming requests" count={incoming.length} />}
      <GroupedList>
        {incoming.map((contact, index) => (
          <IncomingRequestRow key={contact.id} contact={contact} isPrimary={index === 0} />
        ))}
      </GroupedList>
      {outgoing.length > 0 && <SectionHeader label="Outgoing requests" count={outgoing.length} />}
      <GroupedList>
        {outgoing.map((contact) => (
          <OutgoingRequestRow key={contact.id} contact={contact} />
        ))}
      </GroupedList>
    </>
  );
}

function FriendRow({ friend, onPress }: { friend: Contact; onPress(): void }) {
  const projectCount = friend.sharedProjectCount;
  return (
    <GroupedItem
      leading={<UserAvatar user={friend} size={34} />}
      title={friend.displayName}
      subtitle={
        projectCount > 0 ? `${formatCount(projectCount, 'project')} together` : friend.email
      }
      trailing={<Icon icon={Ellipsis} color="foregroundLow" />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ note: { marginTop: 10, marginHorizontal: 4 } });
