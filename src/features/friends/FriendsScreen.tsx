import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../api/queries';
import { spacing } from '../../theme';
import {
  AppBar,
  GroupedItem,
  GroupedList,
  ListSkeleton,
  Screen,
  ScrollBody,
  SearchField,
} from '../../ui';
import { VerifyEmailPrompt } from '../auth/VerifyEmailPrompt';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryContent } from '../connectivity/QueryContent';
import { requireOnline } from '../connectivity/requireOnline';
import { JoinSheet } from '../invites/JoinSheet';
import { goBack } from '../shell/navigation';
import { FriendList } from './FriendList';
import { useFriends } from './friendQueries';
import { SearchResult } from './SearchResult';

export function FriendsScreen() {
  const { data: account } = useAccount();
  const friendsQuery = useFriends();
  const [searchText, setSearchText] = useState('');
  const [isJoining, setIsJoining] = useState(false);

  const joinRow = (
    <GroupedList>
      <GroupedItem
        icon={Ticket}
        title="Join with a code"
        chevron
        onPress={requireOnline(() => setIsJoining(true))}
      />
    </GroupedList>
  );

  return (
    <Screen>
      <AppBar title="Friends" onBack={goBack} />
      <OfflineBanner updatedAt={friendsQuery.dataUpdatedAt} />
      <VerifyEmailPrompt message="Then you can find friends by email." style={styles.search} />
      {account?.emailVerified && (
        <SearchField
          placeholder="Search by email"
          keyboardType="email-address"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <QueryContent query={friendsQuery} subject="friends" skeleton={<ListSkeleton />}>
        {(friendList) =>
          searchText.trim() ? (
            <ScrollBody>
              <SearchResult text={searchText} friendList={friendList} />
            </ScrollBody>
          ) : (
            <FriendList friendList={friendList} header={joinRow} onRefresh={friendsQuery.refetch} />
          )
        }
      </QueryContent>
      {isJoining && <JoinSheet onClose={() => setIsJoining(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screenMargin, marginTop: 6 },
});
