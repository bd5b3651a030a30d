import MessageSquare from 'lucide-react-native/icons/message-square';
import { useRef, useState } from 'react';
import { FlatList, Keyboard, ScrollView, StyleSheet } from 'react-native';

import { ComposerLayout, PlaceholderView, Skeleton, SkeletonRows } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { QueryContent } from '../connectivity/QueryContent';
import { requireOnline } from '../connectivity/requireOnline';
import { ComposerNote } from '../messages/ComposerNote';
import { discardDraft, type Draft, getDraft, saveDraft } from '../messages/draftStore';
import { decodeMentions } from '../messages/mentionText';
import { getPagingProps } from '../messages/messagePages';
import { PagingFooter } from '../messages/PagingFooter';
import { ProjectOfflineBanner } from '../moves/ProjectOfflineBanner';
import type { TaskView } from '../tasks/detail/taskView';
import { CommentComposer } from './CommentComposer';
import { CommentMenu } from './CommentMenu';
import { type Comment, editComment, postComment, useComments } from './commentQueries';
import { CommentRow } from './CommentRow';

/** A new comment scrolls into view unless the user has scrolled back further than this. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function CommentsSkeleton() {
  return (
    <Skeleton accessibilityLabel="Loading comments" style={styles.skeleton}>
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

export function CommentThread({ view, isComposing }: { view: TaskView; isComposing: boolean }) {
  const { project, task } = view;
  const userId = useUserId();
  const query = useComments(project.id, task.id);
  const { onEndReached, footerProps } = getPagingProps(query);
  const listRef = useRef<FlatList<Comment>>(null);
  const [menuComment, setMenuComment] = useState<Comment>();
  const [editedId, setEditedId] = useState<string>();
  const editedComment = query.data?.find(({ id }) => id === editedId);

  const openMenu = requireOnline((comment: Comment) => {
    Keyboard.dismiss();
    setMenuComment(comment);
  });

  function startEditing(comment: Comment) {
    if (!getDraft(comment.id)) saveDraft(comment.id, decodeMentions(comment));
    setEditedId(comment.id);
  }

  function stopEditing(commentId: string) {
    discardDraft(commentId);
    setEditedId(undefined);
  }

  async function sendDraft(draft: Draft) {
    if (editedComment) {
      await editComment(task.id, editedComment.id, draft);
      if (getDraft(editedComment.id)?.text === draft.text) stopEditing(editedComment.id);
    } else {
      await postComment(task.id, draft);
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }

  const draftKey = editedComment?.id ?? task.id;
  const composer = project.archived ? (
    <ComposerNote>This project is archived, so comments are closed.</ComposerNote>
  ) : (
    <CommentComposer
      key={draftKey}
      view={view}
      comments={query.data ?? []}
      draftKey={draftKey}
      autoFocus={isComposing || !!editedComment}
      onSend={sendDraft}
      onCancelEdit={editedComment && (() => stopEditing(editedComment.id))}
    />
  );

  return (
    <ComposerLayout composer={composer}>
      {query.data && <ProjectOfflineBanner projectId={project.id} />}
      <QueryContent query={query} subject="comments" skeleton={<CommentsSkeleton />}>
        {(comments) =>
          comments.length === 0 ? (
            <ScrollView contentContainerStyle={styles.placeholder}>
              <PlaceholderView
                icon={MessageSquare}
                title="No comments yet"
                message={project.archived ? undefined : 'Type @ to mention a teammate.'}
              />
            </ScrollView>
          ) : (
            // An inverted list keeps the newest comment in view when the keyboard shortens it.
            // FlashList 2.0 cannot invert.
            <FlatList
              ref={listRef}
              inverted
              data={comments}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <CommentRow
                  comment={item}
                  onOpenMenu={
                    item.author?.id === userId && !project.archived
                      ? () => openMenu(item)
                      : undefined
                  }
                />
              )}
              maintainVisibleContentPosition={SCROLL_ANCHOR}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              onEndReached={onEndReached}
              ListFooterComponent={<PagingFooter subject="comments" {...footerProps} />}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryContent>
      <CommentMenu
        taskId={task.id}
        comment={menuComment}
        onEdit={startEditing}
        onClose={() => setMenuComment(undefined)}
      />
    </ComposerLayout>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: 16 },
  placeholder: { flexGrow: 1 },
  list: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 6 },
});
