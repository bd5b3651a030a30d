import { router } from 'expo-router';

import type { Schemas } from '../../api/types';
import { requireOnline } from '../connectivity/requireOnline';

export function canReschedule(
  project: Schemas['ProjectDetail'],
  tasks: readonly Schemas['TaskCard'][],
  userId: string,
): boolean {
  const hasOpenTask = tasks.some((task) => task.status !== 'done');
  return project.ownerId === userId && !project.archived && hasOpenTask;
}

export const openReschedule = requireOnline((projectId: string) =>
  router.navigate(`/projects/${projectId}/reschedule`),
);
