import { useProject } from '../../api/queries';
import { refreshQueries } from '../../api/queryClient';
import { getProjectPrefix } from '../../api/queryKeys';
import { ScrollBody } from '../../ui';
import { LatestAnnouncementSection } from '../announcements/LatestAnnouncementSection';
import { QueryContent } from '../connectivity/QueryContent';
import { DeliverablesSummaryCard } from '../deliverables/DeliverablesSummaryCard';
import { useForecast } from '../forecast/useForecast';
import { useProjectTasks } from '../moves/useProjectTasks';
import { PushOffer } from '../notifications/PushOffer';
import { NoTasksView } from '../project/NoTasksView';
import { CriticalTaskSection } from './CriticalTaskSection';
import { ForecastCard } from './ForecastCard';
import { OverdueSection } from './OverdueSection';
import { OverviewSkeleton } from './OverviewSkeleton';
import { StatusCounters } from './StatusCounters';

export function OverviewTab({ projectId }: { projectId: string }) {
  const { data: project } = useProject(projectId);
  const { data: tasks, error: tasksError } = useProjectTasks(projectId);
  const { data: forecast, error: forecastError } = useForecast(projectId);
  const query = {
    data: project && tasks && forecast && { project, tasks, forecast },
    error: tasksError ?? forecastError,
    refetch: () => refreshQueries(getProjectPrefix(projectId)),
  };

  return (
    <QueryContent query={query} subject="this project" skeleton={<OverviewSkeleton />}>
      {(overview) => (
        <ScrollBody onRefresh={query.refetch}>
          {overview.tasks.length === 0 ? (
            <NoTasksView projectId={projectId} />
          ) : (
            <>
              <ForecastCard {...overview} />
              <StatusCounters tasks={overview.tasks} />
              {!overview.project.archived && <PushOffer />}
              <OverdueSection project={overview.project} tasks={overview.tasks} />
              <CriticalTaskSection {...overview} />
            </>
          )}
          <DeliverablesSummaryCard projectId={projectId} />
          <LatestAnnouncementSection projectId={projectId} />
        </ScrollBody>
      )}
    </QueryContent>
  );
}
