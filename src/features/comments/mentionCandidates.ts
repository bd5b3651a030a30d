import type { Schemas } from '../../api/types';
import { createSearchMatcher, normalizeSearchText } from '../../lib/search';
import { type MentionText, replaceRange, type TextRange } from '../messages/mentionText';

type Member = Schemas['ProjectMember'];

// Chinese and Japanese put no space before a mention and may type the full-width sign, so only an
// ASCII word before the sign rules it out, as in an email address.
const QUERY_PATTERN = /(?:^|[^\w])[@＠]((?:[^\s@＠][^\n@＠]{0,59})?)$/;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];
const collator = new Intl.Collator();

/** The range covers the @ sign and `text`. */
type MentionQuery = TextRange & { text: string };

export interface MentionCandidate {
  member: Member;
  detail: string;
}

/** Returns the unfinished mention that ends at `cursorIndex`. */
export function findMentionQuery(
  content: MentionText,
  cursorIndex: number,
): MentionQuery | undefined {
  const textBeforeCursor = content.text.slice(0, cursorIndex);
  const text = QUERY_PATTERN.exec(textBeforeCursor)?.[1];
  if (text === undefined) return undefined;
  const end = textBeforeCursor.length;
  const start = end - text.length - 1;
  const isInMention = content.mentions.some(
    (mention) => mention.end > start && mention.start < end,
  );
  return isInMention ? undefined : { start, end, text };
}

/** `members` are in the order in which they joined, which tells namesakes apart if nothing else does. */
function describeMember(member: Member, members: readonly Member[], assigneeId: string | null) {
  const isAssignee = member.userId === assigneeId;
  const namesakes = members.filter(({ displayName }) => displayName === member.displayName);
  const role = member.jobTitle || (member.role === 'owner' ? 'Owner' : '');
  if (namesakes.length === 1) return isAssignee ? 'Assignee' : role;

  const index = namesakes.indexOf(member);
  const hasOwnRole =
    role !== '' && namesakes.every((other) => other === member || other.jobTitle !== role);
  const distinction = hasOwnRole ? role : `Joined ${ORDINALS[index] ?? `#${index + 1}`}`;
  return isAssignee ? `Assignee · ${distinction}` : distinction;
}

/** Returns the other members who match `queryText`: names with a word that starts so come first. */
export function findMentionCandidates(
  members: readonly Member[],
  queryText: string,
  { userId, assigneeId }: { userId: string; assigneeId: string | null },
): MentionCandidate[] {
  const matches = createSearchMatcher(queryText);
  const wordStart = ` ${normalizeSearchText(queryText)}`;
  const getRank = (member: Member) =>
    (` ${normalizeSearchText(member.displayName)}`.includes(wordStart) ? 0 : 2) +
    (member.userId === assigneeId ? 0 : 1);
  return members
    .filter((member) => member.userId !== userId)
    .filter((member) => matches(normalizeSearchText(member.displayName)))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || collator.compare(first.displayName, second.displayName),
    )
    .map((member) => ({ member, detail: describeMember(member, members, assigneeId) }));
}

/** Replaces `range` with the mention of `member` and one space. */
export function insertMention(content: MentionText, range: TextRange, member: Member): MentionText {
  const label = `@${member.displayName}`;
  return replaceRange(content, range, {
    text: content.text[range.end] === ' ' ? label : `${label} `,
    mentions: [{ userId: member.userId, start: 0, end: label.length }],
  });
}
