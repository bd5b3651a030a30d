import type { UseMutationResult } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { spacing } from '../../theme';
import { ConfirmSheet, GroupedItem, GroupedList } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import type { SectionProps } from './sectionProps';
import { useDeleteProject, useLeaveProject, useSetArchived } from './settingsMutations';

type Confirmation = 'archive' | 'delete' | 'leave';

/** Archive, restore and delete for the owner, and leave for a member. */
export function LifecycleSection({ project, isOwner }: SectionProps) {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const setArchived = useSetArchived(project.id);
  const deleteProject = useDeleteProject(project.id);
  const leaveProject = useLeaveProject(project.id);

  const openConfirmation = requireOnline((name: Confirmation) => setConfirmation(name));
  const closeConfirmation = () => setConfirmation(null);
  const getSheetProps = (mutation: UseMutationResult<unknown, Error, void>) => ({
    busy: mutation.isPending,
    error: mutation.error ? getErrorMessage(mutation.error) : undefined,
    onConfirm: () => mutation.mutate(undefined, { onSuccess: closeConfirmation }),
    onClose() {
      mutation.reset();
      closeConfirmation();
    },
  });

  return (
    <>
      {isOwner ? (
        <GroupedList style={styles.group}>
          <GroupedItem
            icon={project.archived ? ArchiveRestore : Archive}
            title={project.archived ? 'Restore project' : 'Archive project'}
            disabled={setArchived.isPending}
            onPress={() =>
              project.archived ? setArchived.mutate(false) : openConfirmation('archive')
            }
          />
          <GroupedItem
            variant="destructive"
            icon={Trash}
            title="Delete project"
            onPress={() => openConfirmation('delete')}
          />
        </GroupedList>
      ) : (
        <GroupedList style={styles.group}>
          <GroupedItem
            variant="destructive"
            icon={LogOut}
            title="Leave project"
            onPress={() => openConfirmation('leave')}
          />
        </GroupedList>
      )}
      <ConfirmSheet
        visible={confirmation === 'archive'}
        title="Archive this project?"
        message="It becomes read-only for everyone and sends no reminders. You can restore it at any time."
        confirmLabel="Archive"
        onClose={closeConfirmation}
        onConfirm={() => {
          closeConfirmation();
          setArchived.mutate(true);
        }}
      />
      <ConfirmSheet
        visible={confirmation === 'delete'}
        destructive
        title="Delete this project?"
        message="Its tasks are deleted for everyone. This doesn’t restore a free project."
        confirmLabel="Delete"
        {...getSheetProps(deleteProject)}
      />
      <ConfirmSheet
        visible={confirmation === 'leave'}
        destructive
        title="Leave this project?"
        message="You lose access, and your open tasks become unassigned. The owner can add you again."
        confirmLabel="Leave"
        {...getSheetProps(leaveProject)}
      />
    </>
  );
}

const styles = StyleSheet.create({ group: { marginTop: spacing.sectionGap } });
