import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Schemas } from '../../api/types';
import { ActionsSheet, ConfirmSheet, GroupedItem, GroupedList, SectionHeader } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { InviteSheet } from '../invites/InviteSheet';
import { MemberRow } from '../team/MemberRow';
import { RemovalSheet } from '../team/RemovalSheet';
import { sortMembers } from '../team/teamRows';
import { MemberListSheet } from './MemberListSheet';
import type { SectionProps } from './sectionProps';
import { useRemoveMember, useTransferOwnership } from './settingsMutations';

const MAX_INLINE_MEMBER_COUNT = 6;

type OpenSheet =
  { name: 'invite' } | { name: 'menu' | 'transfer' | 'removal'; member: Schemas['ProjectMember'] };

export function MembersSection({ project, isOwner, canEdit }: SectionProps) {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  // Separate from `sheet`, because a member's menu opens over the list.
  const [isListOpen, setIsListOpen] = useState(false);
  const members = sortMembers(project.members);
  const removeMember = useRemoveMember(project.id);
  const transferOwnership = useTransferOwnership(project.id);

  const openSheet = requireOnline((nextSheet: OpenSheet) => setSheet(nextSheet));
  const closeSheet = () => setSheet(null);
  const openTeam = requireOnline(() => router.navigate(`/projects/${project.id}/team`));

  function getPressHandler(member: Schemas['ProjectMember']) {
    if (member.role === 'owner') return canEdit ? openTeam : undefined;
    return isOwner ? () => openSheet({ name: 'menu', member }) : undefined;
  }

  function renderMember(member: Schemas['ProjectMember']) {
    return <MemberRow key={member.userId} member={member} onPress={getPressHandler(member)} />;
  }

  return (
    <>
      <SectionHeader
        label="Members"
        count={members.length}
        action={
          canEdit
            ? { label: 'Add', accessibilityLabel: 'Add members', icon: Plus, onPress: openTeam }
            : undefined
        }
      />
      <GroupedList>
        {members.slice(0, MAX_INLINE_MEMBER_COUNT).map(renderMember)}
        {members.length > MAX_INLINE_MEMBER_COUNT && (
          <GroupedItem
            icon={Users}
            title={`See all ${members.length} members`}
            chevron
            onPress={() => setIsListOpen(true)}
          />
        )}
        {canEdit && (
          <GroupedItem
            variant="link"
            icon={Link}
            title="Invite with a link"
            onPress={() => openSheet({ name: 'invite' })}
          />
        )}
      </GroupedList>
      {isListOpen && (
        <MemberListSheet
          members={members}
          renderMember={renderMember}
          onClose={() => setIsListOpen(false)}
        />
      )}
      {sheet?.name === 'invite' && <InviteSheet project={project} onClose={closeSheet} />}
      {sheet?.name === 'menu' && (
        <ActionsSheet
          visible
          title={sheet.member.displayName}
          subtitle={sheet.member.jobTitle}
          onClose={closeSheet}
          actions={[
            canEdit && { label: 'Edit role and skills', icon: Pencil, onPress: openTeam },
            {
              label: 'Transfer ownership',
              icon: Crown,
              onPress: () => openSheet({ ...sheet, name: 'transfer' }),
            },
            {
              label: 'Remove from project',
              icon: UserMinus,
              destructive: true,
              onPress: () => openSheet({ ...sheet, name: 'removal' }),
            },
          ]}
        />
      )}
      {sheet?.name === 'transfer' && (
        <ConfirmSheet
          visible
          title={`Make ${sheet.member.displayName} the owner?`}
          message="You stay on as a member. Only the new owner can change the team and settings, or hand the project back."
          confirmLabel="Transfer"
          onClose={closeSheet}
          onConfirm={() => {
            closeSheet();
            transferOwnership.mutate(sheet.member);
          }}
        />
      )}
      {sheet?.name === 'removal' && (
        <RemovalSheet
          displayNames={[sheet.member.displayName]}
          onConfirm={() => removeMember.mutate(sheet.member)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
