import { hasErrorCode } from '../../api/apiError';
import type { Schemas } from '../../api/types';

type Quota = 'projects' | 'summaries';
export type StartMode = 'pdf' | 'blank';

/** Returns null on Premium, which has no limit. */
export function countRemainingSummaries(account: Schemas['Account']): number | null {
  if (account.plan === 'premium') return null;
  return Math.max(0, account.freeSummaryLimit - account.summariesUsed);
}

/** Returns the quota that stops `account` from starting a project. The server enforces it. */
export function findExhaustedQuota(
  account: Schemas['Account'] | undefined,
  mode: StartMode,
): Quota | null {
  if (account?.plan !== 'free') return null;
  if (account.projectsCreated >= account.freeProjectLimit) return 'projects';
  return mode === 'pdf' && countRemainingSummaries(account) === 0 ? 'summaries' : null;
}

export function findRefusedQuota(error: unknown): Quota | null {
  if (hasErrorCode(error, 'project_quota_exceeded')) return 'projects';
  return hasErrorCode(error, 'summary_quota_exceeded') ? 'summaries' : null;
}
