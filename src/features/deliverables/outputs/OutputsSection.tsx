import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { applyProjectChange } from '../../../api/changes';
import { api } from '../../../api/client';
import type { Schemas } from '../../../api/types';
import { ConfirmSheet, GroupedItem, GroupedList, SectionHeader } from '../../../ui';
import { useUserId } from '../../auth/sessionStore';
import { requireOnline } from '../../connectivity/requireOnline';
import { getOutputTitle } from '../deliverableText';
import { AddOutputSheet } from './AddOutputSheet';
import type { Output, OutputParent } from './outputQueries';
import { OutputRow } from './OutputRow';

interface OutputsSectionProps {
  project: Schemas['ProjectDetail'];
  parent: OutputParent;
  outputs: readonly Output[];
  canAdd: boolean;
  /** Nobody can delete an output, not even its author or the owner. */
  isReadOnly: boolean;
  isFirst?: boolean;
}

export function OutputsSection({
  project,
  parent,
  outputs,
  canAdd,
  isReadOnly,
  isFirst,
}: OutputsSectionProps) {
  const userId = useUserId();
  const [isAdding, setIsAdding] = useState(false);
  const [outputToDelete, setOutputToDelete] = useState<Output>();
  const deletion = useMutation({
    mutationFn: (outputId: string) =>
      api.delete('/outputs/{output_id}', { path: { output_id: outputId } }),
    onSuccess: applyProjectChange,
    onSettled: () => setOutputToDelete(undefined),
  });
  const canDelete = ({ authorId }: Output) =>
    !isReadOnly && (userId === authorId || userId === project.ownerId);
  const addAction = {
    label: 'Add',
    accessibilityLabel: 'Add an output',
    icon: Plus,
    onPress: requireOnline(() => setIsAdding(true)),
  };

  return (
    <>
      <SectionHeader
        label="Outputs"
        count={outputs.length || undefined}
        action={canAdd ? addAction : undefined}
        isFirst={isFirst}
      />
      <GroupedList>
        {outputs.length === 0 && <GroupedItem variant="muted" title="No outputs yet" />}
        {outputs.map((output) => (
          <OutputRow
            key={output.id}
            output={output}
            members={project.members}
            onDelete={
              canDelete(output) ? requireOnline(() => setOutputToDelete(output)) : undefined
            }
          />
        ))}
      </GroupedList>
      {isAdding && <AddOutputSheet parent={parent} onClose={() => setIsAdding(false)} />}
      {outputToDelete && (
        <ConfirmSheet
          visible
          title="Delete this output?"
          message={`“${getOutputTitle(outputToDelete)}” is deleted for everyone.`}
          confirmLabel="Delete"
          destructive
          busy={deletion.isPending}
          onConfirm={() => deletion.mutate(outputToDelete.id)}
          onClose={() => setOutputToDelete(undefined)}
        />
      )}
    </>
  );
}
