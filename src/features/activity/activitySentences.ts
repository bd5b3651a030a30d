import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { DELETED_USER_NAME } from '../messages/mentionText';
import { getFirstName } from '../tasks/assignees';

type ActivityItem = Schemas['ActivityItem'];

export type ActivitySymbol =
  | 'project'
  | 'member'
  | 'schedule'
  | 'sprint'
  | 'creation'
  | 'edit'
  | 'deletion'
  | 'assignment'
  | 'comment'
  | 'output'
  | 'announcement'
  | 'deliverable'
  | Schemas['TaskStatus'];

/** A project tab's value, or a screen of the project or of the event's task. */
export type ActivityDestination =
  | { tab: 'overview' | 'kanban' | 'gantt' | 'sprint' | 'settings' }
  | { screen: 'summary' | 'team' | 'deliverables' | 'announcements' | 'github' }
  | { task: 'detail' | 'comments' };

export interface ActivityDescription {
  /** What follows the actor's name. The parts at odd indexes are emphasized. */
  parts: string[];
  symbol: ActivitySymbol;
  /** Absent when the event's item no longer exists. */
  destination?: ActivityDestination;
  /** Follows the time. */
  detail?: string;
}

type EventValues = Schemas['ActivityPayload'] & { item: ActivityItem; subjectName: string };

const OVERVIEW = { tab: 'overview' } as const;
const KANBAN = { tab: 'kanban' } as const;
const GANTT = { tab: 'gantt' } as const;
const SPRINTS = { tab: 'sprint' } as const;
const SETTINGS = { tab: 'settings' } as const;
const SUMMARY = { screen: 'summary' } as const;
const TEAM = { screen: 'team' } as const;
const DELIVERABLES = { screen: 'deliverables' } as const;
const ANNOUNCEMENTS = { screen: 'announcements' } as const;
const GITHUB = { screen: 'github' } as const;
const TASK = { task: 'detail' } as const;
const COMMENTS = { task: 'comments' } as const;

const FIELD_NAMES: Record<string, string> = {
  title: 'title',
  description: 'description',
  phase: 'phase',
  sprintId: 'sprint',
  estimateDays: 'estimate',
  startDate: 'start date',
  dueDate: 'due date',
  risks: 'risks',
  techSteps: 'steps',
  dependsOn: 'dependencies',
  deliverableIds: 'deliverables',
  deadline: 'deadline',
  workingWeekdays: 'working days',
};

/** Returns a template tag that builds a description and emphasizes each interpolated value. */
function describeAs(symbol: ActivitySymbol, destination?: ActivityDestination, detail?: string) {
  return (texts: TemplateStringsArray, ...values: string[]): ActivityDescription => ({
    parts: texts.flatMap((text, index) => [text, ...values.slice(index, index + 1)]),
    symbol,
    destination,
    detail,
  });
}

function listFields(fields: string[]): string {
  return fields.flatMap((field) => FIELD_NAMES[field] ?? []).join(', ');
}

function describeAssignment({ title, assigneeId, item, subjectName }: EventValues) {
  const describe = describeAs('assignment', TASK);
  if (assigneeId === null) return describe`unassigned ${title}`;
  if (assigneeId === item.actor?.id) return describe`took ${title}`;
  return describe`assigned ${title} to ${subjectName}`;
}

function describeMove({ title, fromStatus, toStatus }: EventValues) {
  const describe = describeAs(toStatus ?? 'todo', TASK);
  if (toStatus === 'done') return describe`finished ${title}`;
  return fromStatus === 'done' ? describe`reopened ${title}` : describe`moved ${title}`;
}

/** Exhaustive by type: an event type that the server adds does not compile without its sentence. */
const DESCRIBERS: Record<Schemas['ActivityType'], (values: EventValues) => ActivityDescription> = {
  project_created: ({ name }) => describeAs('project', OVERVIEW)`created ${name}`,
  project_renamed: ({ name, previousName }) =>
    describeAs('edit', SETTINGS)`renamed ${previousName} to ${name}`,
  project_schedule_changed: ({ fields }) =>
    describeAs('schedule', SETTINGS, listFields(fields))`changed the ${'schedule'}`,
  project_archived: ({ name }) => describeAs('project', SETTINGS)`archived ${name}`,
  project_restored: ({ name }) => describeAs('project', SETTINGS)`restored ${name}`,
  project_summary_updated: () => describeAs('edit', SUMMARY)`edited the ${'summary'}`,
  project_plan_accepted: ({ taskCount }) =>
    describeAs('project', KANBAN)`accepted a plan with ${formatCount(taskCount, 'task')}`,
  project_rescheduled: ({ taskCount }) =>
    describeAs('schedule', GANTT)`rescheduled ${formatCount(taskCount, 'task')}`,
  project_reschedule_undone: ({ taskCount }) =>
    describeAs('schedule', GANTT)`undid the rescheduling of ${formatCount(taskCount, 'task')}`,
  project_sprints_planned: ({ sprintCount }) =>
    describeAs('sprint', SPRINTS)`planned ${formatCount(sprintCount, 'sprint')}`,

  member_added: ({ subjectName }) => describeAs('member', TEAM)`added ${subjectName} to the team`,
  member_joined: () => describeAs('member', TEAM)`joined the ${'team'}`,
  member_left: () => describeAs('member', TEAM)`left the ${'team'}`,
  member_removed: ({ subjectName }) =>
    describeAs('member', TEAM)`removed ${subjectName} from the team`,
  member_made_owner: ({ subjectName }) => describeAs('member', TEAM)`made ${subjectName} the owner`,
  member_profile_updated: ({ subjectName }) =>
    describeAs('member', TEAM)`updated the role and skills of ${subjectName}`,

  sprint_created: ({ name }) => describeAs('sprint', SPRINTS)`created ${name}`,
  sprint_updated: ({ name }) => describeAs('sprint', SPRINTS)`edited ${name}`,
  sprint_started: ({ name }) => describeAs('sprint', SPRINTS)`started ${name}`,
  sprint_closed: ({ name, carriedOverCount: count }) => {
    const detail = count > 0 ? `${formatCount(count, 'task')} unfinished` : undefined;
    return describeAs('sprint', SPRINTS, detail)`closed ${name}`;
  },
  sprint_deleted: ({ name }) => describeAs('deletion')`deleted ${name}`,

  task_created: ({ title, assigneeId, item, subjectName }) =>
    assigneeId === null || assigneeId === item.actor?.id
      ? describeAs('creation', TASK)`created ${title}`
      : describeAs('creation', TASK)`created ${title} for ${subjectName}`,
  task_updated: ({ title, fields }) =>
    describeAs('edit', TASK, listFields(fields))`updated ${title}`,
  task_assigned: describeAssignment,
  task_moved: describeMove,
  task_deleted: ({ title }) => describeAs('deletion')`deleted ${title}`,
  task_commented: ({ title, item }) => {
    const detail = item.comment ? undefined : 'comment deleted';
    return describeAs('comment', COMMENTS, detail)`commented on ${title}`;
  },
  task_output_added: ({ title, outputName }) =>
    describeAs('output', TASK)`attached ${outputName} to ${title}`,
  task_output_removed: ({ title, outputName }) =>
    describeAs('output', TASK)`removed ${outputName} from ${title}`,

  project_repository_created: ({ name }) =>
    describeAs('project', GITHUB)`created the repository ${name}`,
  project_repository_linked: ({ name }) =>
    describeAs('project', GITHUB)`linked the repository ${name}`,
  project_repository_removed: ({ name }) => describeAs('deletion')`removed the repository ${name}`,
  project_issues_queued: ({ taskCount }) =>
    describeAs('creation', GITHUB)`started creating ${formatCount(taskCount, 'GitHub issue')}`,
  task_issue_linked: ({ title, issueNumber }) =>
    describeAs('output', TASK)`linked ${title} to issue ${`#${issueNumber}`}`,
  task_issue_unlinked: ({ title, issueNumber }) =>
    describeAs('output', TASK)`unlinked ${title} from issue ${`#${issueNumber}`}`,
  task_github_moved: describeMove,
  task_github_move_blocked: ({ title, toStatus, dependencyTitle }) => {
    const cause = toStatus === 'done' ? 'its issue was closed' : 'a pull request was opened';
    return describeAs(
      'todo',
      TASK,
      cause,
    )`couldn’t move ${title}, which waits on ${dependencyTitle}`;
  },
  task_github_issue_dismissed: ({ title, issueNumber }) =>
    describeAs(
      'output',
      TASK,
      'the task didn’t move',
    )`closed issue ${`#${issueNumber}`} without completing ${title}`,
  task_github_output_added: ({ title, outputName }) =>
    describeAs('output', TASK)`attached pull request ${outputName} to ${title}`,

  announcement_posted: () => describeAs('announcement', ANNOUNCEMENTS)`posted an ${'announcement'}`,
  announcement_deleted: () => describeAs('deletion')`deleted an ${'announcement'}`,

  deliverable_created: ({ name }) =>
    describeAs('deliverable', DELIVERABLES)`added the deliverable ${name}`,
  deliverable_renamed: ({ name, previousName }) =>
    describeAs('deliverable', DELIVERABLES)`renamed ${previousName} to ${name}`,
  deliverable_deleted: ({ name }) => describeAs('deletion')`deleted the deliverable ${name}`,
  deliverable_submitted: ({ name }) => describeAs('deliverable', DELIVERABLES)`submitted ${name}`,
  deliverable_accepted: ({ name }) => describeAs('done', DELIVERABLES)`accepted ${name}`,
  deliverable_sent_back: ({ name }) => describeAs('deliverable', DELIVERABLES)`sent back ${name}`,
  deliverable_output_added: ({ name, outputName }) =>
    describeAs('output', DELIVERABLES)`attached ${outputName} to ${name}`,
  deliverable_output_removed: ({ name, outputName }) =>
    describeAs('output', DELIVERABLES)`removed ${outputName} from ${name}`,
};

export function getShortName(user: Schemas['UserProfile'] | null): string {
  return user ? getFirstName(user) : DELETED_USER_NAME;
}

/** Such an event has no actor, like one of a deleted user. */
export function isFromGitHub({ type }: ActivityItem): boolean {
  return type.startsWith('task_github_');
}

export function describeActivity(item: ActivityItem): ActivityDescription {
  // A newer server can send a type that this build does not know.
  if (!(item.type in DESCRIBERS)) return describeAs('project', OVERVIEW)`updated the ${'project'}`;
  return DESCRIBERS[item.type]({ ...item.payload, item, subjectName: getShortName(item.subject) });
}
