import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../../api/errorMessages';
import type { Schemas } from '../../../api/types';
import { ConfirmSheet, showSnackbar } from '../../../ui';
import { deleteSprint } from '../sprintRequests';

interface DeleteSprintSheetProps {
  sprint: Schemas['ProjectSprint'];
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteSprintSheet({ sprint, onDeleted, onClose }: DeleteSprintSheetProps) {
  const deletion = useMutation({
    mutationFn: () => deleteSprint(sprint.id),
    meta: { handlesErrors: true },
    onSuccess() {
      onDeleted();
      showSnackbar({ message: `${sprint.name} deleted` });
    },
  });
  return (
    <ConfirmSheet
      visible
      destructive
      title={`Delete ${sprint.name}?`}
      message="Its tasks stay in the project, without a sprint. This can’t be undone."
      confirmLabel="Delete sprint"
      busy={deletion.isPending}
      error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
