import AtSign from 'lucide-react-native/icons/at-sign';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { fieldLimits } from '../../api/generated/fieldLimits';
import type { Schemas } from '../../api/types';
import { AppText, IconButton, MessageInput, TextLink } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import type { Draft } from '../messages/draftStore';
import {
  decodeMentions,
  findEditEnd,
  type MentionText,
  replaceRange,
} from '../messages/mentionText';
import { useComposer } from '../messages/useComposer';
import type { TaskView } from '../tasks/detail/taskView';
import type { Comment } from './commentQueries';
import { findMentionCandidates, findMentionQuery, insertMention } from './mentionCandidates';
import { MentionSuggestions } from './MentionSuggestions';

interface CommentComposerProps {
  view: TaskView;
  comments: readonly Comment[];
  draftKey: string;
  autoFocus: boolean;
  onSend(draft: Draft): Promise<void>;
  /** Set while the composer edits a posted comment. */
  onCancelEdit?: () => void;
}

export function CommentComposer(props: CommentComposerProps) {
  const { view, comments, draftKey, autoFocus, onSend, onCancelEdit } = props;
  const userId = useUserId();
  const inputRef = useRef<TextInput>(null);
  const { content, setContent, inputProps } = useComposer({
    draftKey,
    pluralName: 'Comments',
    maxLength: fieldLimits.CommentContent.body.maxLength,
    sendDraft: onSend,
    findPostedText(id) {
      const comment = comments.find((item) => item.id === id);
      return comment && decodeMentions(comment).text;
    },
  });
  // The input owns its cursor, except right after an insertion. Always controlling it would
  // interrupt autocorrection and the composition of Chinese or Japanese text.
  const [cursor, setCursor] = useState({ index: content.text.length, isControlled: false });
  const followCursor = (index: number) => setCursor({ index, isControlled: false });

  const query = findMentionQuery(content, cursor.index);
  const { assigneeId } = view.task;
  const candidates = query
    ? findMentionCandidates(view.project.members, query.text, { userId, assigneeId })
    : [];
  // After a space, text that matches nobody is ordinary text.
  const showsSuggestions = query && (candidates.length > 0 || !/\s/.test(query.text));

  function insertAtCursor(nextContent: MentionText) {
    const lengthAfterCursor = Math.max(content.text.length - cursor.index, 0);
    setCursor({ index: nextContent.text.length - lengthAfterCursor, isControlled: true });
    setContent(nextContent);
    inputRef.current?.focus();
  }

  function startMention() {
    if (showsSuggestions) return inputRef.current?.focus();
    const index = Math.min(cursor.index, content.text.length);
    const text = /\S/.test(content.text.charAt(index - 1)) ? ' @' : '@';
    insertAtCursor(replaceRange(content, { start: index, end: index }, { text, mentions: [] }));
  }

  function selectMember(member: Schemas['ProjectMember']) {
    if (query) insertAtCursor(insertMention(content, query, member));
  }

  return (
    <>
      {onCancelEdit && (
        <View style={styles.editHeader}>
          <AppText variant="labelLarge" weight="600" color="foregroundMedium">
            Editing comment
          </AppText>
          <TextLink label="Cancel" accessibilityLabel="Cancel editing" onPress={onCancelEdit} />
        </View>
      )}
      {showsSuggestions ? (
        <MentionSuggestions candidates={candidates} onSelect={selectMember} />
      ) : (
        <MentionSummary content={content} />
      )}
      <MessageInput
        {...inputProps}
        ref={inputRef}
        autoFocus={autoFocus}
        selection={cursor.isControlled ? { start: cursor.index, end: cursor.index } : undefined}
        placeholder="Write a comment"
        sendLabel={onCancelEdit ? 'Save' : 'Send'}
        showsSendLabel={!!onCancelEdit}
        accessory={
          <IconButton icon={AtSign} accessibilityLabel="Mention someone" onPress={startMention} />
        }
        onChangeText={(text) => {
          followCursor(findEditEnd(content.text, text));
          inputProps.onChangeText(text);
        }}
        onSelectionChange={({ nativeEvent }) => followCursor(nativeEvent.selection.end)}
      />
    </>
  );
}

/**
 * Tells a chosen mention from a name that was only typed, which notifies nobody. The input itself
 * stays unstyled, because styled spans in a `TextInput` are unreliable with IME text on iOS.
 */
function MentionSummary({ content: { text, mentions } }: { content: MentionText }) {
  const labels = new Map(
    mentions.map(({ userId, start, end }) => [userId, text.slice(start, end)]),
  );
  if (labels.size === 0) return null;
  return (
    <AppText variant="labelMedium" color="foregroundLow" numberOfLines={2} style={styles.summary}>
      Mentioning{' '}
      <AppText color="selection" weight="500">
        {[...labels.values()].join(', ')}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  editHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    paddingTop: 12,
    paddingBottom: 6,
  },
  summary: { paddingHorizontal: 6 },
});
