import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useIsOnline } from '../../api/connectivity';
import { getErrorMessage } from '../../api/errorMessages';
import { useProject } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { AppBar, ListSkeleton, PlaceholderView, Screen, ScrollBody } from '../../ui';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryContent } from '../connectivity/QueryContent';
import { requireOnline } from '../connectivity/requireOnline';
import { CREATION_STEP_COUNT } from '../create/NewProjectBar';
import { goBack } from '../shell/navigation';
import { GeneratingView } from './GeneratingView';
import { openProjectOverview } from './navigation';
import { getPlanQueryOptions } from './planQueries';
import { PlanReview } from './PlanReview';
import { needsGeneration } from './planRules';
import { useGeneration } from './useGeneration';

const LAST_STEP = { current: CREATION_STEP_COUNT, total: CREATION_STEP_COUNT };

export function PlanScreen({
  projectId,
  isCreateFlow,
}: {
  projectId: string;
  isCreateFlow: boolean;
}) {
  const projectQuery = useProject(projectId);
  const planQuery = useQuery(getPlanQueryOptions(projectId));
  const generation = useGeneration(projectId);
  const isOnline = useIsOnline();

  function renderState(project: Schemas['ProjectDetail'], state: Schemas['PlanState']) {
    const isStarting =
      generation.isRegenerating || (isOnline && generation.isOpening && needsGeneration(state));
    if (isStarting || state.status === 'generating' || generation.isCanceling) {
      return (
        <GeneratingView
          project={project}
          isCanceling={generation.isCanceling}
          onCancel={generation.cancelGeneration}
        />
      );
    }
    if (state.plan) {
      return (
        <PlanReview project={project} plan={state.plan} onRegenerate={generation.regeneratePlan} />
      );
    }
    const openProject = () => openProjectOverview(projectId);
    if (state.status === 'accepted' && !generation.error) {
      return (
        <ScrollBody>
          <PlaceholderView
            icon={CircleCheck}
            title="Plan accepted"
            message="Its tasks are in the project."
            action={{ label: 'Open project', onPress: openProject }}
          />
        </ScrollBody>
      );
    }
    return (
      <ScrollBody>
        <PlaceholderView
          icon={TriangleAlert}
          title="Couldn’t generate tasks"
          message={
            generation.error
              ? getErrorMessage(generation.error)
              : 'Your summary and team are saved. Try again, or start with an empty board.'
          }
          action={{
            label: 'Retry',
            icon: RotateCw,
            onPress: requireOnline(generation.regeneratePlan),
          }}
          secondaryAction={{ label: 'Add tasks myself', onPress: openProject }}
        />
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <AppBar
        title="Review the plan"
        subtitle={isCreateFlow ? undefined : projectQuery.data?.name}
        step={isCreateFlow ? LAST_STEP : undefined}
        onBack={goBack}
      />
      <OfflineBanner updatedAt={planQuery.dataUpdatedAt} />
      <QueryContent query={projectQuery} subject="this project" skeleton={<ListSkeleton />}>
        {(project) => (
          <QueryContent query={planQuery} subject="the plan" skeleton={<ListSkeleton />}>
            {(state) => renderState(project, state)}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
