import type { Schemas } from '../../api/types';

/** Stands for a mention in a stored body: Unicode's object replacement character. */
const MENTION_MARKER = '\uFFFC';

export const DELETED_USER_NAME = 'Deleted user';

/** A range of a text, in UTF-16 indexes. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Text as it is shown and edited. Each mention is the range of an "@Name", in text order. */
export interface MentionText {
  text: string;
  mentions: (TextRange & { userId: string })[];
}

export const EMPTY_TEXT: MentionText = { text: '', mentions: [] };

export function decodeMentions({
  body,
  mentions: users,
}: Pick<Schemas['CommentDetail'], 'body' | 'mentions'>): MentionText {
  const [firstPart = '', ...parts] = body.split(MENTION_MARKER);
  let text = firstPart;
  const mentions = users.map(({ id, displayName }, index) => {
    const start = text.length;
    const label = `@${displayName ?? DELETED_USER_NAME}`;
    text += label + (parts[index] ?? '');
    return { userId: id, start, end: start + label.length };
  });
  return { text, mentions };
}

/** Splits the text at its mentions. The parts at odd indexes are the mentions. */
export function splitAtMentions({ text, mentions }: MentionText): string[] {
  const boundaries = [0, ...mentions.flatMap(({ start, end }) => [start, end])];
  return boundaries.map((start, index) => text.slice(start, boundaries[index + 1]));
}

export function encodeMentions(content: MentionText): Schemas['CommentContent'] {
  const parts = splitAtMentions(content).map((part, index) =>
    // Pasting an image or dictating can leave the marker's character in the text.
    index % 2 === 1 ? MENTION_MARKER : part.replaceAll(MENTION_MARKER, ''),
  );
  return { body: parts.join(''), mentions: content.mentions.map(({ userId }) => userId) };
}

function countCommonPrefix(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

function countCommonSuffix(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first.at(-count - 1) === second.at(-count - 1)) count += 1;
  return count;
}

/** Returns the index in `text` just after the edit that turned `previousText` into it. */
export function findEditEnd(previousText: string, text: string): number {
  const prefixLength = countCommonPrefix(previousText, text);
  return (
    text.length - countCommonSuffix(previousText.slice(prefixLength), text.slice(prefixLength))
  );
}

/** Moves the mentions to their ranges in `text`. An edited mention becomes plain text. */
export function applyTextEdit(previous: MentionText, text: string): MentionText {
  const prefixEnd = countCommonPrefix(previous.text, text);
  const suffixStart = previous.text.length - countCommonSuffix(previous.text, text);
  const shift = text.length - previous.text.length;
  const mentions = previous.mentions.flatMap((mention) => {
    if (mention.end <= prefixEnd) return mention;
    if (mention.start < suffixStart) return [];
    return { ...mention, start: mention.start + shift, end: mention.end + shift };
  });
  // After one of two equal labels is deleted, both claim the same range. If they are different
  // people, keeping either could notify the wrong one.
  const overlaps = (first: TextRange, second: TextRange) =>
    first.start < second.end && second.start < first.end;
  return {
    text,
    mentions: mentions.filter((mention) => {
      const claims = mentions.filter((other) => overlaps(mention, other));
      return claims[0] === mention && claims.every(({ userId }) => userId === mention.userId);
    }),
  };
}

/** Replaces `range` with `replacement`. A mention that overlaps `range` becomes plain text. */
export function replaceRange(
  { text, mentions }: MentionText,
  { start, end }: TextRange,
  replacement: MentionText,
): MentionText {
  const shiftMentions = (items: MentionText['mentions'], shift: number) =>
    items.map((item) => ({ ...item, start: item.start + shift, end: item.end + shift }));
  return {
    text: text.slice(0, start) + replacement.text + text.slice(end),
    mentions: [
      ...mentions.filter((mention) => mention.end <= start),
      ...shiftMentions(replacement.mentions, start),
      ...shiftMentions(
        mentions.filter((mention) => mention.start >= end),
        start + replacement.text.length - end,
      ),
    ],
  };
}
