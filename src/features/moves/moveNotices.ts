import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { ApiErrorCode } from '../../api/apiError';
import { formatCount } from '../../lib/format';
import type { SnackbarOptions } from '../../ui';
import { openTask } from '../tasks/openTask';
import type { QueuedMove } from './moveQueue';
import type { MoveRefusal } from './moveRules';

/** What happened to the moves that left the queue since the last notice. */
export interface SyncReport {
  /** Counts only the moves that had been waiting. */
  syncedCount: number;
  rejections: { move: QueuedMove; code: ApiErrorCode }[];
}

/** The notice for a move that the app refused before queuing it. */
export function getRefusalNotice(projectId: string, refusal: MoveRefusal): SnackbarOptions {
  const notice = { tone: 'warning', icon: Lock } as const;
  switch (refusal.reason) {
    case 'archived':
      return { ...notice, message: 'This project is archived', detail: 'Its tasks can’t move.' };
    case 'forbidden': {
      const editors = refusal.assigneeName ? `${refusal.assigneeName} or the owner` : 'the owner';
      return { ...notice, message: `Only ${editors} can move this task.` };
    }
    case 'locked':
      return {
        ...notice,
        message: 'This task is locked',
        detail: `Finish “${refusal.blocker.title}” first.`,
        action: { label: 'Open', onPress: () => openTask(projectId, refusal.blocker.id) },
      };
  }
}

function describeRejection({ move, code }: SyncReport['rejections'][number]): [string, string] {
  const title = `“${move.taskTitle}”`;
  const failure = `Couldn’t move ${title}`;
  switch (code) {
    case 'stale_move':
      return [
        move.isWaiting ? `${title} changed while you were offline.` : `${title} was just moved.`,
        'We kept the latest version.',
      ];
    case 'task_locked':
      return [failure, 'It’s locked until the tasks it waits on are done.'];
    case 'forbidden':
      return [failure, 'It’s no longer assigned to you.'];
    case 'not_found':
      return [failure, 'It was deleted, or you’re no longer a member.'];
    case 'project_archived':
      return [failure, 'Its project is archived.'];
    default:
      return [failure, 'It’s back where it was.'];
  }
}

/** One notice for the whole report, because a second snackbar would replace the first. */
export function getSyncNotice({ syncedCount, rejections }: SyncReport): SnackbarOptions | null {
  const syncedText = syncedCount > 0 && `${formatCount(syncedCount, 'move')} synced.`;
  const [firstRejection, ...otherRejections] = rejections;
  if (!firstRejection) {
    return syncedText ? { message: `Back online. ${syncedText}`, tone: 'success' } : null;
  }

  const [message, cause] = describeRejection(firstRejection);
  const othersText =
    otherRejections.length > 0 && `${formatCount(otherRejections.length, 'other move')} undone.`;
  const { projectId, taskId } = firstRejection.move;
  return {
    message,
    detail: [cause, othersText, syncedText].filter(Boolean).join(' '),
    tone: 'warning',
    icon: RefreshCw,
    action:
      firstRejection.code === 'not_found'
        ? undefined
        : { label: 'Open', onPress: () => openTask(projectId, taskId) },
  };
}
