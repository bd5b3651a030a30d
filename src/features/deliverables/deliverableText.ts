import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/calendarDate';
import { formatCount, formatFileSize } from '../../lib/format';
import { formatRelativeTime } from '../../lib/time';
import type { StatusKind } from '../../ui';
import { findAssignee, getFirstName } from '../tasks/assignees';
import type { Deliverable } from './deliverableQueries';

type Members = readonly Schemas['ProjectMember'][];
type Status = Schemas['DeliverableStatus'];

const MAX_NAME_COUNT = 2;

export const DELIVERABLE_STATUSES: Record<Status, { label: string; symbol: StatusKind }> = {
  pending: { label: 'Pending', symbol: 'todo' },
  submitted: { label: 'Submitted', symbol: 'review' },
  accepted: { label: 'Accepted', symbol: 'done' },
};

export function filterByStatus(deliverables: readonly Deliverable[], status: Status) {
  return deliverables.filter((deliverable) => deliverable.status === status);
}

/** Orders the earliest due date first, and undated deliverables last. */
export function compareDueDates(first: Deliverable, second: Deliverable): number {
  if (first.dueDate && second.dueDate) return first.dueDate.localeCompare(second.dueDate);
  return Number(!first.dueDate) - Number(!second.dueDate);
}

/** "2 of 7 accepted" */
export function describeProgress(deliverables: readonly Deliverable[]): string {
  return `${filterByStatus(deliverables, 'accepted').length} of ${deliverables.length} accepted`;
}

function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function findFirstName(members: Members, userId: string | null): string | null {
  const user = findAssignee(members, userId);
  return user && getFirstName(user);
}

/** "example.com/docs" for "https://example.com/docs/" */
export function shortenUrl(url: string): string {
  return url.replace(/^https?:\/\//, '').replace(/\/$/, '');
}

export function getOutputTitle({ name, url }: Schemas['OutputDetail']): string {
  return name || shortenUrl(url ?? '');
}

/** A labelled link shows its address, so that the label cannot hide where it leads. */
export function describeOutput(output: Schemas['OutputDetail'], members: Members): string {
  if (output.url && output.name) return shortenUrl(output.url);
  return joinParts([
    output.sizeBytes !== null && formatFileSize(output.sizeBytes),
    findFirstName(members, output.authorId),
    formatRelativeTime(output.createdAt),
  ]);
}

function describePending(deliverable: Deliverable, members: Members): string {
  const { assigneeIds, dueDate, sendBackNote, taskIds, outputs } = deliverable;
  const names = assigneeIds.flatMap((userId) => findFirstName(members, userId) ?? []);
  const hiddenCount = names.length - MAX_NAME_COUNT;
  const text = joinParts([
    sendBackNote !== null && 'Sent back',
    names.slice(0, MAX_NAME_COUNT).join(', ') + (hiddenCount > 0 ? ` +${hiddenCount}` : ''),
    dueDate && `due ${formatDate(dueDate)}`,
    outputs.length > 0 && formatCount(outputs.length, 'output'),
  ]);
  return text || (taskIds.length > 0 ? formatCount(taskIds.length, 'task') : 'No tasks yet');
}

function describeAccepted({ outputs }: Deliverable): string {
  const [output] = outputs;
  if (!output) return 'No outputs';
  if (outputs.length > 1) return formatCount(outputs.length, 'output');
  const { sizeBytes } = output;
  return joinParts([getOutputTitle(output), sizeBytes !== null && formatFileSize(sizeBytes)]);
}

/** The second line of a deliverable's row. */
export function describeDeliverable(deliverable: Deliverable, members: Members): string {
  const { status, submitterId, statusUpdatedAt } = deliverable;
  if (status === 'pending') return describePending(deliverable, members);
  if (status === 'accepted') return describeAccepted(deliverable);
  return joinParts([
    `${findFirstName(members, submitterId) ?? 'A former member'} submitted it`,
    statusUpdatedAt && formatRelativeTime(statusUpdatedAt),
  ]);
}
