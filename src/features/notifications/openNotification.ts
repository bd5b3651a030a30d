import { router } from 'expo-router';
import { z } from 'zod';

import { queryClient } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { showSnackbar } from '../../ui';
import { getDeliverablesQueryOptions } from '../deliverables/deliverableQueries';
import { type Destination, NOTIFICATION_KINDS } from './notificationKinds';
import { markRead } from './notificationQueries';

type Target = Schemas['NotificationTarget'];

const targetSchema = z.object({
  id: z.int().nullable().default(null),
  kind: z.enum(Object.keys(NOTIFICATION_KINDS) as Schemas['NotificationKind'][]),
  projectId: z.guid().nullable().default(null),
  targetId: z.guid(),
}) satisfies z.ZodType<Target>;

function getPath(destination: Destination, { projectId, targetId }: Target): string {
  const projectPath = `/projects/${projectId}`;
  return {
    task: `${projectPath}/tasks/${targetId}`,
    comments: `${projectPath}/tasks/${targetId}/comments`,
    board: `${projectPath}?tab=kanban`,
    project: projectPath,
    announcements: `${projectPath}/announcements`,
    deliverable: `${projectPath}/deliverables`,
    friends: '/friends',
  }[destination];
}

/** A deliverable has no screen of its own that could say that it was deleted. */
async function reportDeletedDeliverable(projectId: string, deliverableId: string): Promise<void> {
  const options = { ...getDeliverablesQueryOptions(projectId), staleTime: 0 };
  const { deliverables } = await queryClient.fetchQuery(options);
  if (!deliverables.some(({ id }) => id === deliverableId)) {
    showSnackbar({ message: 'That deliverable was deleted.' });
  }
}

export function openNotification(
  target: Target & { read?: boolean },
  openPath = router.navigate,
): void {
  const { destination } = NOTIFICATION_KINDS[target.kind];
  openPath(getPath(destination, target));
  // After a failure the notification stays unread, and the opened screen explains the rest.
  if (target.id !== null && !target.read) markRead(target.id).catch(() => undefined);
  if (destination === 'deliverable' && target.projectId) {
    reportDeletedDeliverable(target.projectId, target.targetId).catch(() => undefined);
  }
}

/** Opens the item of a tapped push, or the list if `data` does not name one. */
export function openPush(data: unknown): void {
  const target = targetSchema.safeParse(data);
  // `navigate` would replace an open screen of the same route, such as another task.
  if (target.success) openNotification(target.data, router.push);
  else router.navigate('/notifications');
}
