import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import { api } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { spacing } from '../../theme';
import {
  InlineAlert,
  ModalSheet,
  PressableButton,
  SegmentedControl,
  showSnackbar,
  Skeleton,
  SkeletonRows,
  triggerHaptic,
} from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { ProposalList } from './ProposalList';
import { acceptSprintPlan } from './sprintRequests';
import type { SprintSheetProps } from './sprintSheetProps';

type Proposal = Schemas['SprintProposal'];

const LENGTH_OPTIONS = [
  { value: '1', label: '1 week' },
  { value: '2', label: '2 weeks' },
];

function countTasks(proposals: readonly Proposal[]): number {
  return proposals.reduce((count, { taskIds }) => count + taskIds.length, 0);
}

function getAcceptLabel(proposals: readonly Proposal[]): string {
  const newCount = proposals.filter(({ isNew }) => isNew).length;
  return newCount > 0
    ? `Create ${formatCount(newCount, 'sprint')}`
    : `Add ${formatCount(countTasks(proposals), 'task')}`;
}

function describeFailure(error: unknown): string {
  return hasErrorCode(error, 'sprint_overlap', 'sprint_closed', 'sprint_not_found')
    ? 'The sprints have changed. Check the new plan and try again.'
    : getErrorMessage(error);
}

export function SprintPlanSheet({ project, tasks, onClose }: SprintSheetProps) {
  const [weekCount, setWeekCount] = useState(2);
  const acceptance = useMutation({
    mutationFn: (sprints: Proposal[]) => acceptSprintPlan(project.id, { sprints }),
    meta: { handlesErrors: true },
    onSuccess(_, sprints) {
      onClose();
      triggerHaptic('operationSucceeded');
      const message = `${formatCount(countTasks(sprints), 'task')} planned`;
      showSnackbar({ message, tone: 'success' });
    },
  });
  const query = useQuery({
    // Like the forecast, the plan is stale after any change to the project.
    queryKey: getProjectKey(project.id, 'forecast', 'sprintPlan', weekCount),
    queryFn: ({ signal }) =>
      api.get('/projects/{project_id}/sprint-plan', {
        path: { project_id: project.id },
        query: { weekCount },
        signal,
      }),
    // The accepted plan stays on screen until the sheet closes, and a refused one is refetched.
    enabled: acceptance.isIdle || acceptance.isError,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  const proposals = query.data?.sprints ?? [];
  const undatedCount = query.data?.undatedTaskCount ?? 0;

  return (
    <ModalSheet
      visible
      tall
      title="Plan sprints"
      subtitle="Tasks are grouped by when they’re due."
      onClose={onClose}
      header={
        <SegmentedControl
          accessibilityLabel="Sprint length"
          options={LENGTH_OPTIONS}
          value={String(weekCount)}
          onChange={(value) => setWeekCount(Number(value))}
        />
      }
      footer={
        <>
          {undatedCount > 0 && (
            <InlineAlert
              message={`${formatCount(undatedCount, 'task has no dates and is', 'tasks have no dates and are')} left out.`}
            />
          )}
          {acceptance.isError && (
            <InlineAlert tone="error" message={describeFailure(acceptance.error)} />
          )}
          {proposals.length > 0 && (
            <PressableButton
              label={getAcceptLabel(proposals)}
              busy={acceptance.isPending}
              onPress={() => acceptance.mutate(proposals)}
            />
          )}
        </>
      }
    >
      <QueryContent
        query={query}
        subject="the plan"
        skeleton={
          <Skeleton style={styles.skeleton}>
            <SkeletonRows rowCount={4} />
          </Skeleton>
        }
      >
        {(plan) => (
          <ProposalList proposals={plan.sprints} tasks={tasks} members={project.members} />
        )}
      </QueryContent>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.screenMargin } });
