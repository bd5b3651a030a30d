import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import {
  AppText,
  GroupedItem,
  GroupedList,
  ListBody,
  PlaceholderView,
  SectionHeader,
} from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { UnloadedRow } from '../connectivity/UnloadedRow';
import { useFriends } from '../friends/friendQueries';
import { InviteSheet } from '../invites/InviteSheet';
import { MemberCard } from './MemberCard';
import { useTeamDraft } from './teamDraftStore';
import { TeamFooter } from './TeamFooter';
import { useKnownProfiles } from './teamQueries';
import { buildTeamRows } from './teamRows';

interface TeamEditorProps {
  project: Schemas['ProjectDetail'];
  isCreateFlow: boolean;
}

const ADD_FRIENDS_ACTION = {
  label: 'Add friends',
  icon: UserPlus,
  onPress: () => router.navigate('/friends'),
};

export function TeamEditor({ project, isCreateFlow }: TeamEditorProps) {
  const friendsQuery = useFriends();
  const { data: knownProfiles } = useKnownProfiles();
  const draft = useTeamDraft(project.id);
  const [isInviting, setIsInviting] = useState(false);

  const rows = buildTeamRows({
    members: project.members,
    friends: friendsQuery.data?.friends ?? [],
    knownProfiles: knownProfiles?.profiles ?? [],
    draft,
    prefillsMembers: isCreateFlow,
  });
  const isAlone = rows.length === 1;

  const header = (
    <>
      <AppText variant="labelLarge" color="foregroundMedium" style={styles.introduction}>
        Add skills so each task goes to the right person.
      </AppText>
      <SectionHeader
        label="On this project"
        count={rows.filter((row) => row.isIncluded).length}
        action={isAlone ? undefined : ADD_FRIENDS_ACTION}
      />
    </>
  );
  const footer = (
    <View style={styles.footer}>
      {!friendsQuery.data && <UnloadedRow query={friendsQuery} subject="friends" />}
      {friendsQuery.data && isAlone && (
        <PlaceholderView
          title="It’s just you for now"
          message="Add friends to share the work, or plan on your own."
          action={{ ...ADD_FRIENDS_ACTION, variant: 'tonal' }}
        />
      )}
      <GroupedList>
        <GroupedItem
          icon={Link}
          title="Invite with a link"
          subtitle="Works for people who aren’t on Planloom yet"
          chevron
          onPress={requireOnline(() => setIsInviting(true))}
        />
      </GroupedList>
    </View>
  );

  return (
    <>
      <ListBody
        data={rows}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <MemberCard projectId={project.id} {...item} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      <TeamFooter project={project} rows={rows} isCreateFlow={isCreateFlow} />
      {isInviting && <InviteSheet project={project} onClose={() => setIsInviting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: 4 },
  footer: { gap: spacing.cardGap },
});
