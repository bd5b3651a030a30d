import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getBoardQueryOptions, getCachedBoard } from '../../api/boardCache';
import { getProjectQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { getForecastQueryOptions } from '../forecast/useForecast';
import { myWorkQueryOptions } from '../myWork/useMyWork';
import { getTaskDetailQueryOptions } from '../tasks/taskQueries';

type ProjectListItem = Schemas['ProjectListItem'];

export const MAX_PREFETCHED_PROJECT_COUNT = 10;
export const MAX_PREFETCHED_TASK_COUNT = 3_000;
export const MAX_PREFETCHED_DETAIL_COUNT = 20;
/** Leaves the connection to the requests of the first screen. */
export const PREFETCH_DELAY_MS = 1000;

/** Chooses active projects within both limits, starting with those of the earliest `workTasks`. */
export function selectProjectsToPrefetch(
  projects: readonly ProjectListItem[],
  workTasks: readonly Pick<Schemas['WorkTask'], 'projectId'>[],
): ProjectListItem[] {
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  const orderedIds = new Set([...workTasks.map((task) => task.projectId), ...projectsById.keys()]);
  const selectedProjects: ProjectListItem[] = [];
  let remainingTaskCount = MAX_PREFETCHED_TASK_COUNT;
  for (const id of orderedIds) {
    const project = projectsById.get(id);
    if (!project || project.archived || project.taskCount > remainingTaskCount) continue;
    selectedProjects.push(project);
    remainingTaskCount -= project.taskCount;
  }
  return selectedProjects.slice(0, MAX_PREFETCHED_PROJECT_COUNT);
}

async function prefetchProject({ id, revision }: ProjectListItem): Promise<void> {
  const projectOptions = getProjectQueryOptions(id);
  const cachedCopies = [queryClient.getQueryData(projectOptions.queryKey), getCachedBoard(id)];
  if (cachedCopies.every((copy) => copy && copy.revision >= revision)) return;
  await Promise.all([
    queryClient.prefetchQuery(projectOptions),
    queryClient.prefetchQuery(getBoardQueryOptions(id)),
    queryClient.prefetchQuery(getForecastQueryOptions(id)),
  ]);
}

function prefetchTaskDetail({ projectId, id }: Schemas['WorkTask']): Promise<void> {
  // A change to the task invalidates its detail, so age alone needs no request.
  const options = { ...getTaskDetailQueryOptions(projectId, id), staleTime: Infinity };
  return queryClient.prefetchQuery(options);
}

/** Caches projects and then the user's earliest tasks, one at a time, so that they open offline. */
export function useProjectPrefetch(projects: readonly ProjectListItem[] | undefined): void {
  const workTasks = useQuery(myWorkQueryOptions).data?.tasks;

  useEffect(() => {
    if (!projects || !workTasks) return;
    let isCanceled = false;
    const timer = setTimeout(async () => {
      for (const project of selectProjectsToPrefetch(projects, workTasks)) {
        if (isCanceled) return;
        await prefetchProject(project);
      }
      // A task opens only together with its board.
      const cachedIds = new Set(projects.map(({ id }) => id).filter(getCachedBoard));
      const openableTasks = workTasks.filter((task) => cachedIds.has(task.projectId));
      for (const task of openableTasks.slice(0, MAX_PREFETCHED_DETAIL_COUNT)) {
        if (isCanceled) return;
        await prefetchTaskDetail(task);
      }
    }, PREFETCH_DELAY_MS);
    return () => {
      isCanceled = true;
      clearTimeout(timer);
    };
  }, [projects, workTasks]);
}
