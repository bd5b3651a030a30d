import { fieldLimits } from '../../api/generated/fieldLimits';
import type { Schemas } from '../../api/types';
import type { TeamDraft } from './teamDraftStore';

/** One person on Team setup: a member, or a friend who could become one. */
export interface TeamRow {
  userId: string;
  displayName: string;
  isOwner: boolean;
  /** Whether the person is a member on the server. */
  isMember: boolean;
  /** Whether the person will be a member after saving. */
  isIncluded: boolean;
  jobTitle: string;
  skills: string;
}

interface TeamSources {
  members: Schemas['ProjectMember'][];
  friends: Schemas['UserProfile'][];
  knownProfiles: Schemas['KnownProfile'][];
  draft: TeamDraft;
  /** Also prefills a member whose role and skills are empty, as in a new project. */
  prefillsMembers: boolean;
}

/** Overlays the draft on the server's data, so a change on the server shows without losing edits. */
export function buildTeamRows(sources: TeamSources): TeamRow[] {
  const { members, friends, knownProfiles, draft, prefillsMembers } = sources;
  const profilesByUserId = new Map(knownProfiles.map((profile) => [profile.userId, profile]));
  const memberIds = new Set(members.map((member) => member.userId));

  function buildRow(userId: string, displayName: string, member?: Schemas['ProjectMember']) {
    const isPrefilled = !member || (prefillsMembers && !member.jobTitle && !member.skills);
    const profile = isPrefilled ? profilesByUserId.get(userId) : member;
    const isOwner = member?.role === 'owner';
    const edit = draft[userId];
    return {
      userId,
      displayName,
      isOwner,
      isMember: !!member,
      isIncluded: isOwner || (edit?.isIncluded ?? !!member),
      jobTitle: edit?.jobTitle ?? profile?.jobTitle ?? '',
      skills: edit?.skills ?? profile?.skills ?? '',
    };
  }

  return [
    ...sortMembers(members).map((member) => buildRow(member.userId, member.displayName, member)),
    ...friends
      .filter(({ id }) => !memberIds.has(id))
      .map(({ id, displayName }) => buildRow(id, displayName)),
  ];
}

/** Puts the owner first and keeps the order of the others. */
export function sortMembers(members: Schemas['ProjectMember'][]): Schemas['ProjectMember'][] {
  return [
    ...members.filter((member) => member.role === 'owner'),
    ...members.filter((member) => member.role !== 'owner'),
  ];
}

/** Returns only what differs from `members`, so that saving cannot undo another user's change. */
export function buildTeamUpdate(rows: TeamRow[], members: Schemas['ProjectMember'][]) {
  const membersByUserId = new Map(members.map((member) => [member.userId, member]));
  const profiles = rows
    .filter((row) => row.isIncluded)
    .map((row) => ({
      userId: row.userId,
      jobTitle: row.jobTitle.trim(),
      skills: row.skills.trim(),
    }));
  return {
    added: profiles.filter(({ userId }) => !membersByUserId.has(userId)),
    updated: profiles.filter(({ userId, jobTitle, skills }) => {
      const member = membersByUserId.get(userId);
      return member && (member.jobTitle !== jobTitle || member.skills !== skills);
    }),
    removedUserIds: rows.filter((row) => row.isMember && !row.isIncluded).map((row) => row.userId),
  } satisfies Schemas['TeamUpdate'];
}

export function getProfileErrors({ jobTitle, skills }: Pick<TeamRow, 'jobTitle' | 'skills'>) {
  const describeExcess = (text: string, subject: string, { maxLength }: { maxLength: number }) =>
    text.trim().length > maxLength ? `Keep the ${subject} to ${maxLength} characters.` : undefined;
  return {
    jobTitle: describeExcess(jobTitle, 'role', fieldLimits.MemberProfile.jobTitle),
    skills: describeExcess(skills, 'skills', fieldLimits.MemberProfile.skills),
  };
}
