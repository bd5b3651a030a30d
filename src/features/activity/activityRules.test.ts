import { buildActivityItem } from '../../../dev/fakeServer/discussionFixtures';
import { USER_ID } from '../../../dev/fakeServer/fixtures';
import type { Schemas } from '../../api/types';
import { appendPage, buildFeedRows, mergeFirstPage } from './activityPages';
import { describeActivity } from './activitySentences';

const TOM = { id: 'tom', displayName: 'Tom Lindqvist' };

function buildPage(ids: number[], nextCursor: number | null) {
  return { items: ids.map((id) => buildActivityItem({ id })), nextCursor };
}

test.each([
  [{ subject: TOM }, TOM.id, 'assigned Build station map to Tom'],
  [{ subject: null }, TOM.id, 'assigned Build station map to Deleted user'],
  [{}, USER_ID, 'took Build station map'],
  [{}, null, 'unassigned Build station map'],
])('an assignment of %j to %s reads “%s”', (fields, assigneeId, expectedText) => {
  const item = buildActivityItem({ type: 'task_assigned', ...fields }, { assigneeId });
  expect(describeActivity(item).parts.join('')).toBe(expectedText);
});

test('a type from a newer server still reads as a sentence', () => {
  const item = buildActivityItem({ type: 'project_cloned' as Schemas['ActivityType'] });
  expect(describeActivity(item).parts.join('')).toBe('updated the project');
});

test('a deleted task opens nothing', () => {
  expect(describeActivity(buildActivityItem({ type: 'task_deleted' })).destination).toBeUndefined();
});

test('a fresh first page keeps the older events', () => {
  const feed = mergeFirstPage(buildPage([9, 7], 7), buildPage([7, 5, 3, 2], 2));
  expect(feed).toEqual(buildPage([9, 7, 5, 3, 2], 2));
});

test('a first page that does not reach the loaded events replaces them', () => {
  expect(mergeFirstPage(buildPage([12, 11], 11), buildPage([7, 5], 5))).toEqual(
    buildPage([12, 11], 11),
  );
});

test('an older page of a replaced feed is ignored', () => {
  const feed = buildPage([12, 11], 11);
  expect(appendPage(feed, 5, buildPage([3, 2], null))).toBe(feed);
});

test('each local day has one heading', () => {
  const items = [
    new Date(2027, 2, 17, 23),
    new Date(2027, 2, 17, 0),
    new Date(2027, 2, 16, 23),
  ].map((instant, index) => buildActivityItem({ id: 3 - index, createdAt: instant.toISOString() }));
  const rows = buildFeedRows(items).map((row) => (row.kind === 'day' ? row.date : row.item.id));
  expect(rows).toEqual(['2027-03-17', 3, 2, '2027-03-16', 1]);
});
