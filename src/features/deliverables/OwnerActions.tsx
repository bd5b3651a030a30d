import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { formatCount } from '../../lib/format';
import { ConfirmSheet, GroupedItem, GroupedList } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { DeliverableNameSheet } from './DeliverableNameSheet';
import { applyDeliverableChange, type DeliverableProps } from './deliverableQueries';

export function OwnerActions({ project, deliverable }: DeliverableProps) {
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete'>();
  const deletion = useMutation({
    mutationFn: () =>
      api.delete('/deliverables/{deliverable_id}', { path: { deliverable_id: deliverable.id } }),
    meta: { handlesErrors: true },
    onSuccess: applyDeliverableChange,
  });
  const outputCount = deliverable.outputs.length;
  const outputWarning =
    outputCount > 0 ? ` Its ${formatCount(outputCount, 'output')} will be deleted.` : '';

  function closeSheet() {
    setOpenSheet(undefined);
    deletion.reset();
  }

  return (
    <>
      <GroupedList>
        <GroupedItem
          icon={Pencil}
          title="Rename"
          onPress={requireOnline(() => setOpenSheet('rename'))}
        />
        <GroupedItem
          variant="destructive"
          icon={Trash}
          title="Delete deliverable"
          onPress={requireOnline(() => setOpenSheet('delete'))}
        />
      </GroupedList>
      {openSheet === 'rename' && (
        <DeliverableNameSheet
          projectId={project.id}
          deliverable={deliverable}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        visible={openSheet === 'delete'}
        title="Delete this deliverable?"
        message={`It leaves the summary, and its tasks stay.${outputWarning}`}
        confirmLabel="Delete"
        destructive
        busy={deletion.isPending}
        error={deletion.isError && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onClose={closeSheet}
      />
    </>
  );
}
