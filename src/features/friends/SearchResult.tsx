import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';

import { hasInvalidField, isRetryableError } from '../../api/apiError';
import { useIsOnline } from '../../api/connectivity';
import { getErrorMessage, OFFLINE_MESSAGE } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import {
  GroupedItem,
  GroupedList,
  InlineAlert,
  Skeleton,
  SkeletonRows,
  UserAvatar,
} from '../../ui';
import { emailSchema, INVALID_EMAIL_MESSAGE } from '../auth/authSchemas';
import { useUserId } from '../auth/sessionStore';
import { useUserSearch } from './friendQueries';
import { IncomingRequestRow, NewRequestRow, OutgoingRequestRow } from './RequestRows';

/** Searches are rate-limited, so none is sent while the user is still typing. */
export const SEARCH_DELAY_MS = 500;

interface SearchResultProps {
  text: string;
  friendList: Schemas['FriendList'];
}

export function SearchResult({ text, friendList }: SearchResultProps) {
  const isOnline = useIsOnline();
  const [settledText, setSettledText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const email = emailSchema.safeParse(text).data;
  if (!isOnline) return <InlineAlert tone="warning" icon={WifiOff} message={OFFLINE_MESSAGE} />;
  if (!email) return <InlineAlert message="Enter their whole email address." />;
  if (settledText !== text) return <ResultSkeleton />;
  return <EmailResult email={email} friendList={friendList} />;
}

function ResultSkeleton() {
  return (
    <Skeleton accessibilityLabel="Searching">
      <SkeletonRows rowCount={1} />
    </Skeleton>
  );
}

function EmailResult({ email, friendList }: { email: string; friendList: Schemas['FriendList'] }) {
  const userId = useUserId();
  const { data, error, refetch } = useUserSearch(email);

  if (hasInvalidField(error, 'email')) return <InlineAlert message={INVALID_EMAIL_MESSAGE} />;
  if (error) {
    const action = isRetryableError(error) ? { label: 'Retry', onPress: refetch } : undefined;
    return <InlineAlert tone="error" message={getErrorMessage(error)} action={action} />;
  }
  if (!data) return <ResultSkeleton />;
  if (!data.user) {
    return (
      <InlineAlert
        title="No account uses this email."
        message="If they’re new here or haven’t verified it, send them an invite link from your project’s settings."
      />
    );
  }
  if (data.user.id === userId) return <InlineAlert message="That’s your own email." />;
  return (
    <GroupedList>
      <FoundUserRow user={data.user} email={email} friendList={friendList} />
    </GroupedList>
  );
}

interface FoundUserRowProps {
  user: Schemas['UserProfile'];
  email: string;
  friendList: Schemas['FriendList'];
}

function FoundUserRow({ user, email, friendList }: FoundUserRowProps) {
  const findContact = (contacts: Schemas['Contact'][]) => contacts.find(({ id }) => id === user.id);

  const incoming = findContact(friendList.incoming);
  if (incoming) return <IncomingRequestRow contact={incoming} isPrimary />;
  const outgoing = findContact(friendList.outgoing);
  if (outgoing) return <OutgoingRequestRow contact={outgoing} />;
  if (!findContact(friendList.friends)) return <NewRequestRow user={user} email={email} />;
  return (
    <GroupedItem
      leading={<UserAvatar user={user} size={34} />}
      title={user.displayName}
      subtitle="You’re already friends."
    />
  );
}
