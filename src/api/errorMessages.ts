import { formatNumber } from '../lib/format';
import { ApiError, type ApiErrorCode } from './apiError';

const UNEXPECTED_MESSAGE = 'Something went wrong. Try again.';
const UNREACHABLE_MESSAGE = 'Couldn’t reach Planloom. Check your connection and try again.';

export const OFFLINE_MESSAGE = 'You’re offline. Reconnect to do this.';

/** A function receives the error's `details.maxCount`, formatted. */
type Message = string | ((limit: string) => string);

/** A new server error code is a type error until it has its wording here. */
const MESSAGES: Record<ApiErrorCode, Message> = {
  // Raised by the app
  offline: OFFLINE_MESSAGE,
  network_error: UNREACHABLE_MESSAGE,
  server_unreachable: UNREACHABLE_MESSAGE,
  timeout: 'The server took too long to answer. Check your connection and try again.',
  canceled: 'This was canceled.',
  download_failed: 'Couldn’t download this file.',
  unexpected_response: UNEXPECTED_MESSAGE,

  // Any request
  invalid_request: 'Some of what you entered isn’t valid. Check it and try again.',
  unauthenticated: 'You were signed out. Sign in again to continue.',
  forbidden: 'You don’t have permission to do this.',
  not_found: 'This is no longer available.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  id_conflict: UNEXPECTED_MESSAGE,
  internal_error: 'Something went wrong on our side. Try again.',
  service_unavailable: 'Planloom is unavailable right now. Try again in a moment.',

  // Accounts
  invalid_credentials: 'Wrong email or password.',
  wrong_password: 'This isn’t your current password.',
  email_taken: 'This email already has an account.',
  unverified_account_exists: 'This email already has an account.',
  invalid_code: 'This code is wrong or has expired.',
  authorization_failed: 'The authorization didn’t finish. Try again.',
  project_quota_exceeded: 'You’ve created all your free projects.',
  summary_quota_exceeded: 'You’ve used all your free PDF summaries.',

  // Documents and summaries
  analysis_finished: 'The summary is already ready.',
  deliverable_in_use: 'A deliverable with work on it can’t be removed from the summary.',
  project_already_created:
    'This draft is already a project, which has changed since. Edit its summary in its Settings.',

  // Deliverables and outputs
  deliverable_accepted: 'This deliverable is accepted. The owner must reopen it first.',
  deliverable_limit_exceeded: (limit) => `A project can have up to ${limit} deliverables.`,
  output_limit_exceeded: (limit) => `A task or a deliverable can have up to ${limit} outputs.`,

  // GitHub
  github_already_linked: 'This project already has a repository.',
  github_disconnected: 'GitHub was disconnected. The owner can connect again in Settings.',
  github_email_unverified: 'Verify your email address on GitHub, then connect again.',
  github_issue_not_found: 'This repository has no such issue. Check the number or link.',
  github_issue_taken: 'Another task is linked to this issue.',
  github_issues_disabled: 'Issues are turned off in this repository’s settings on GitHub.',
  github_name_taken: 'This name is taken. Choose another.',
  github_not_linked: 'This project isn’t linked to GitHub. The owner can link it in Settings.',
  github_preview_outdated: 'The plan has changed. Check the folders and try again.',
  github_rate_limited: 'GitHub is limiting requests. Try again later.',
  github_refused: 'GitHub refused this.',
  github_repository_not_found: 'Your GitHub account can’t see this repository.',
  github_scope_missing: 'Planloom needs access to your repositories. Connect again and allow it.',
  github_unavailable: 'Couldn’t reach GitHub.',
  github_write_access_missing: 'Your GitHub account needs write access to this repository.',

  // Plans and reschedules
  dependency_limit_exceeded: (limit) => `A task can wait on up to ${limit} other tasks.`,
  plan_changed: 'The plan has changed. Check it and try again.',
  reschedule_outdated: 'The tasks have changed. Check the new dates and try again.',
  schedule_too_long: 'This schedule would run past the year 2100.',

  // Premium
  purchase_claimed: 'This subscription belongs to another Planloom account. Sign in to that one.',
  purchase_expired: 'This subscription has ended.',
  purchase_invalid: 'The store didn’t recognize this purchase.',
  purchase_pending: 'The store is still waiting for your payment.',
  store_unavailable: 'Couldn’t reach the store. Try again in a moment.',

  // Projects
  project_archived: 'This project is archived. Restore it to make changes.',

  // Friends, members and invites
  email_not_verified: 'Verify your email to find friends.',
  invalid_invite: 'This invite is wrong or has expired. Check the code, or ask for a new one.',
  member_limit_exceeded: (limit) => `A project can have up to ${limit} members.`,
  not_friend: 'Only accepted friends can join a project.',
  mention_not_member: 'Someone you mentioned is no longer in the project. Remove that mention.',
  not_member: 'This person is no longer in the project.',
  owner_cannot_leave: 'Make someone else the owner before you leave.',

  // Sprints
  another_sprint_active: 'One sprint is active at a time.',
  sprint_closed: 'That sprint has been closed.',
  sprint_limit_exceeded: (limit) => `A project can have up to ${limit} sprints.`,
  sprint_not_found: 'That sprint was deleted. Choose another.',
  sprint_not_started: 'This sprint hasn’t started yet.',
  sprint_overlap: 'These dates overlap another sprint.',

  // Tasks
  assignee_not_member: 'This person is no longer in the project. Choose someone else.',
  dependency_cycle: 'This would create a loop',
  dependency_not_found: 'A task in “Blocked by” was deleted. Check the list and try again.',
  stale_move: 'Someone moved this task after you did. We kept the latest version.',
  step_limit_exceeded: (limit) => `A task can have up to ${limit} steps.`,
  task_limit_exceeded: (limit) => `A project can have up to ${limit} tasks.`,
  task_locked: 'This task is locked until the tasks it waits on are done.',
};

/** Returns the sentence that the user reads for `error`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_MESSAGE;
  // A newer server can send a code that this build does not know.
  const message = MESSAGES[error.code] ?? UNEXPECTED_MESSAGE;
  if (typeof message === 'string') return message;
  const { maxCount } = error.details;
  return typeof maxCount === 'number' ? message(formatNumber(maxCount)) : UNEXPECTED_MESSAGE;
}
