import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { ActionsSheet, ConfirmSheet } from '../../ui';
import { discardDraft } from '../messages/draftStore';
import { type Comment, deleteComment } from './commentQueries';

interface CommentMenuProps {
  taskId: string;
  /** Undefined while the menu is closed. */
  comment: Comment | undefined;
  onEdit(comment: Comment): void;
  onClose(): void;
}

export function CommentMenu({ taskId, comment, onEdit, onClose }: CommentMenuProps) {
  const [deletedId, setDeletedId] = useState<string>();
  const deletion = useMutation({
    mutationFn: (commentId: string) => deleteComment(taskId, commentId),
    onSuccess(_result, commentId) {
      discardDraft(commentId);
      setDeletedId(undefined);
    },
    meta: { handlesErrors: true },
  });

  return (
    <>
      {comment && (
        <ActionsSheet
          visible
          title="Your comment"
          actions={[
            { label: 'Edit', icon: Pencil, onPress: () => onEdit(comment) },
            {
              label: 'Delete',
              icon: Trash,
              destructive: true,
              onPress: () => setDeletedId(comment.id),
            },
          ]}
          onClose={onClose}
        />
      )}
      {deletedId && (
        <ConfirmSheet
          visible
          destructive
          title="Delete this comment?"
          message="It’s removed for everyone."
          confirmLabel="Delete comment"
          busy={deletion.isPending}
          error={deletion.isError && getErrorMessage(deletion.error)}
          onConfirm={() => deletion.mutate(deletedId)}
          onClose={() => {
            deletion.reset();
            setDeletedId(undefined);
          }}
        />
      )}
    </>
  );
}
