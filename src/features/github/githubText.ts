import { ApiError, hasErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { formatCount, formatNumber } from '../../lib/format';
import { formatTime } from '../../lib/time';

export const GITHUB_OFFLINE_MESSAGE = 'Reconnect to use GitHub.';

export function describeGitHubError(error: unknown): string {
  const { reason, retryAt, title } = error instanceof ApiError ? error.details : {};
  if (hasErrorCode(error, 'offline')) return GITHUB_OFFLINE_MESSAGE;
  if (hasErrorCode(error, 'github_refused')) return `GitHub refused this: ${String(reason)}`;
  if (hasErrorCode(error, 'github_rate_limited')) {
    return `GitHub is limiting requests. Try again after ${formatTime(String(retryAt))}.`;
  }
  if (hasErrorCode(error, 'github_issue_taken')) {
    return `This issue is linked to “${String(title)}”.`;
  }
  return getErrorMessage(error);
}

/** Returns the wording of a failure that a background job stored. */
export function describeErrorCode(code: Schemas['ErrorCode']): string {
  return getErrorMessage(new ApiError(code, `A job failed with ${code}`));
}

/** Returns the name that GitHub makes of `text`: each run of other characters becomes a hyphen. */
export function toRepositoryName(text: string): string {
  const unaccented = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return unaccented.trim().replace(/[^A-Za-z0-9._-]+/g, '-');
}

/** Returns the last segment of a repository's URL or full name. */
export function getRepositoryName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function describeIssueProgress(progress: Schemas['IssueProgress']) {
  const { taskCount, issueCount, queuedCount, resumesAt } = progress;
  if (queuedCount > 0) {
    return {
      title: `Creating issues… ${formatNumber(issueCount)} of ${formatNumber(issueCount + queuedCount)}`,
      detail: resumesAt
        ? `Paused by GitHub’s limit until ${formatTime(resumesAt)}. It continues by itself.`
        : 'You can leave this screen. It continues by itself.',
    };
  }
  if (taskCount === 0) return { title: 'No tasks yet', detail: 'Each task can have an issue.' };
  return {
    title:
      issueCount === taskCount
        ? 'Every task has an issue'
        : `${formatNumber(issueCount)} of ${formatCount(taskCount, 'task')} linked`,
    detail: 'An issue lists its task’s steps as a checklist.',
  };
}
