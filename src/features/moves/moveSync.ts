import { ApiError } from '../../api/apiError';
import { applyProjectChange } from '../../api/changes';
import { api } from '../../api/client';
import { getIsOnline, subscribeToOnline } from '../../api/connectivity';
import { refreshQueries } from '../../api/queryClient';
import { getProjectPrefix, getUserKey } from '../../api/queryKeys';
import { showSnackbar, triggerHaptic } from '../../ui';
import { useSessionStore } from '../auth/sessionStore';
import { getSyncNotice, type SyncReport } from './moveNotices';
import {
  findQueuedMove,
  getQueuedMoves,
  markMoveSent,
  markMovesWaiting,
  type QueuedMove,
  removeMove,
  useMoveQueue,
} from './moveQueue';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const REJECTION_STATUSES = [403, 404, 409, 422];

/** The API refused the move for good. A proxy's error page with the same status does not count. */
function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== 'unexpected_response' &&
    REJECTION_STATUSES.includes(error.status ?? 0)
  );
}

function getIsSignedIn(): boolean {
  return useSessionStore.getState().status === 'signedIn';
}

/** Sends `move` and records its outcome in `report`. Returns false if it must be sent again. */
async function sendMove(move: QueuedMove, report: SyncReport): Promise<boolean> {
  const { id, projectId, taskId, status, position, movedAtMs } = move;
  markMoveSent(id);
  try {
    const change = await api.patch('/tasks/{task_id}', {
      path: { task_id: taskId },
      body: { status, position, updatedAt: new Date(movedAtMs).toISOString() },
    });
    // Signing out empties the queue, and the cache may belong to another user by now.
    if (!findQueuedMove(id)) return true;
    applyProjectChange(change);
    if (move.isWaiting) report.syncedCount += 1;
  } catch (error) {
    if (!findQueuedMove(id)) return true;
    if (!isRejection(error)) return false;
    report.rejections.push({ move, code: error.code });
    // The app allowed the move, so its cache is out of date.
    void refreshQueries(getProjectPrefix(projectId));
    void refreshQueries(getUserKey('work'));
  }
  removeMove(id);
  return true;
}

function showReport(report: SyncReport): void {
  const notice = getSyncNotice(report);
  if (!notice || !getIsSignedIn()) return;
  if (report.rejections.length > 0) triggerHaptic('operationRejected');
  showSnackbar(notice);
}

/** Sends the queued moves one at a time, in order. Returns the function that stops it. */
export function startMoveSync(): () => void {
  let state: 'idle' | 'sending' | 'backingOff' | 'stopped' = 'idle';
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function findSendableMove(): QueuedMove | undefined {
    const canSend = state !== 'stopped' && getIsSignedIn() && getIsOnline();
    return canSend ? getQueuedMoves()[0] : undefined;
  }

  function finishSending(hasFailed: boolean): void {
    if (state === 'stopped') return;
    state = hasFailed ? 'backingOff' : 'idle';
    markMovesWaiting();
    if (!hasFailed) return;
    retryTimer = setTimeout(resumeSync, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  async function sendMoves(): Promise<void> {
    if (state !== 'idle' || getQueuedMoves().length === 0) return;
    state = 'sending';
    const report: SyncReport = { syncedCount: 0, rejections: [] };
    let move = findSendableMove();
    while (move && (await sendMove(move, report))) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      move = findSendableMove();
    }
    // A partial count would announce "Back online" while moves still wait.
    showReport(getQueuedMoves().length === 0 ? report : { ...report, syncedCount: 0 });
    finishSending(move !== undefined);
  }

  function resumeSync(): void {
    clearTimeout(retryTimer);
    if (state === 'backingOff') state = 'idle';
    void sendMoves();
  }

  const unsubscribers = [
    useMoveQueue.subscribe(() => void sendMoves()),
    subscribeToOnline(resumeSync),
    useSessionStore.subscribe(resumeSync),
  ];
  resumeSync();
  return () => {
    state = 'stopped';
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
