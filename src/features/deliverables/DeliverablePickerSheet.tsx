import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { CheckboxIndicator, GroupedItem, GroupedList, ModalSheet, PressableButton } from '../../ui';
import { applyDeliverableChange, type Deliverable } from './deliverableQueries';

interface DeliverablePickerSheetProps {
  taskId: string;
  deliverables: readonly Deliverable[];
  onClose(): void;
}

export function DeliverablePickerSheet({
  taskId,
  deliverables,
  onClose,
}: DeliverablePickerSheetProps) {
  // Only the user's own choices are kept, so that a teammate's change to another row survives.
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isLinked = ({ taskIds }: Deliverable) => taskIds.includes(taskId);
  const isChecked = (deliverable: Deliverable) => choices[deliverable.id] ?? isLinked(deliverable);
  const request = useMutation({
    mutationFn: (body: Schemas['TaskUpdate']) =>
      api.patch('/tasks/{task_id}', { path: { task_id: taskId }, body }),
    meta: { handlesErrors: true },
    onSuccess: (change) => applyDeliverableChange(change).then(onClose),
  });
  const listIds = (isIncluded: typeof isLinked) =>
    deliverables.filter(isIncluded).map(({ id }) => id);
  const saveLinks = () =>
    request.mutate({
      deliverableIds: listIds(isChecked),
      base: { deliverableIds: listIds(isLinked) },
    });

  return (
    <ModalSheet
      visible
      title="Deliverables"
      subtitle="What does this task help to hand over?"
      isDirty={deliverables.some((deliverable) => isChecked(deliverable) !== isLinked(deliverable))}
      onClose={onClose}
      error={request.isError && getErrorMessage(request.error)}
      footer={<PressableButton label="Save" busy={request.isPending} onPress={saveLinks} />}
    >
      <GroupedList>
        {deliverables.map((deliverable) => (
          <GroupedItem
            key={deliverable.id}
            role="checkbox"
            checked={isChecked(deliverable)}
            title={deliverable.name}
            trailing={<CheckboxIndicator checked={isChecked(deliverable)} />}
            onPress={() => setChoices({ ...choices, [deliverable.id]: !isChecked(deliverable) })}
          />
        ))}
      </GroupedList>
    </ModalSheet>
  );
}
