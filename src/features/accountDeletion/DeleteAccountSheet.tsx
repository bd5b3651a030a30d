import { useQuery } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { useAccount } from '../../api/queries';
import type { Schemas } from '../../api/types';
import {
  AppText,
  ConfirmSheet,
  GroupedList,
  InlineAlert,
  Skeleton,
  SkeletonRows,
  TextLink,
} from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { ExportSheet } from '../export/ExportSheet';
import { useExport } from '../export/useExport';
import { projectListQueryOptions } from '../home/useProjectList';
import { describeDeletion } from './deletionText';
import { OwnedProjectItem } from './OwnedProjectItem';
import { useDeleteAccount } from './useDeleteAccount';

const BILLING_WARNING =
  'Deleting your account doesn’t cancel a Premium subscription. Cancel it in your store account to stop being charged.';

type NewOwners = Record<string, Schemas['ProjectMember'] | undefined>;

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const isPremium = useAccount().data?.plan === 'premium';
  const listQuery = useQuery({ ...projectListQueryOptions, refetchOnMount: 'always' });
  const exportController = useExport(null);
  const deleteAccount = useDeleteAccount();
  const [newOwners, setNewOwners] = useState<NewOwners>({});

  // A saved list could omit a project that the deletion would take with it.
  const isCurrent = listQuery.isFetchedAfterMount && listQuery.isSuccess;
  const projects = isCurrent
    ? listQuery.data.projects.filter(({ role }) => role === 'owner')
    : undefined;
  const transfers = (projects ?? []).flatMap(({ id }) => {
    const member = newOwners[id];
    return member ? [{ projectId: id, userId: member.userId }] : [];
  });

  return (
    <>
      <ConfirmSheet
        visible
        destructive
        title="Delete your account?"
        message={projects && describeDeletion(projects.length - transfers.length, transfers.length)}
        confirmLabel="Delete account"
        confirmDisabled={!projects}
        busy={deleteAccount.isPending}
        error={deleteAccount.error ? getErrorMessage(deleteAccount.error) : undefined}
        onConfirm={() => deleteAccount.mutate(transfers)}
        onClose={onClose}
      >
        {isPremium && <InlineAlert tone="warning" icon={CreditCard} message={BILLING_WARNING} />}
        <QueryContent
          query={{ data: projects, error: listQuery.error, refetch: listQuery.refetch }}
          subject="your projects"
          skeleton={
            <Skeleton>
              <SkeletonRows rowCount={2} />
            </Skeleton>
          }
        >
          {(ownedProjects) =>
            ownedProjects.length > 0 && (
              <GroupedList>
                {ownedProjects.map((project) => (
                  <OwnedProjectItem
                    key={project.id}
                    project={project}
                    newOwner={newOwners[project.id]}
                    disabled={deleteAccount.isPending}
                    onChange={(member) => setNewOwners({ ...newOwners, [project.id]: member })}
                  />
                ))}
              </GroupedList>
            )
          }
        </QueryContent>
        <AppText variant="labelMedium" color="foregroundLow" style={styles.note}>
          In projects that remain, your comments are removed and your tasks become unassigned. Files
          and announcements stay, without your name.
        </AppText>
        {!isPremium && (
          <AppText variant="labelMedium" color="foregroundLow" style={styles.note}>
            Deleting doesn’t cancel a store subscription.
          </AppText>
        )}
        <TextLink
          label="Export my data first"
          disabled={deleteAccount.isPending}
          onPress={() => exportController.startExport('json')}
          style={styles.exportLink}
        />
      </ConfirmSheet>
      <ExportSheet controller={exportController} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4 },
  exportLink: { alignSelf: 'center', marginVertical: -4 },
});
