import { buildWorkTask, USER_ID } from '../../../dev/fakeServer/fixtures';
import type { Schemas } from '../../api/types';
import { groupWorkTasks, overlayWorkMoves, WORK_GROUPS } from './workGroups';

const TODAY = '2027-03-17';
const ownBlocker = {
  id: 'own',
  title: 'Map docks',
  assignee: { id: USER_ID, displayName: 'Maya' },
};
const tomsBlocker = { id: 'toms', title: 'Set up CI', assignee: { id: 'tom', displayName: 'Tom' } };

function findGroup(overrides: Partial<Schemas['WorkTask']>) {
  const groups = groupWorkTasks([buildWorkTask(overrides)], USER_ID, TODAY);
  return WORK_GROUPS.find((group) => groups[group].length > 0);
}

test.each([
  ['2027-03-16', 'overdue'],
  [TODAY, 'today'],
  ['2027-03-18', 'upcoming'],
  [null, 'upcoming'],
])('a task due on %s is in %s', (dueDate, expected) => {
  expect(findGroup({ dueDate })).toBe(expected);
});

test('a task that a teammate blocks is waiting, even when overdue', () => {
  expect(findGroup({ dueDate: '2027-03-01', blockers: [ownBlocker, tomsBlocker] })).toBe('waiting');
});

test('a task that only the user blocks is not waiting on others', () => {
  expect(findGroup({ dueDate: TODAY, blockers: [ownBlocker] })).toBe('today');
});

test('a started task with a reopened dependency is not waiting', () => {
  expect(findGroup({ status: 'in_progress', blockers: [tomsBlocker] })).toBe('upcoming');
});

test('the last queued move of a task decides its status', () => {
  const task = buildWorkTask();

  const tasks = overlayWorkMoves(
    [task],
    [
      { taskId: task.id, status: 'done' },
      { taskId: task.id, status: 'review' },
    ],
  );

  expect(tasks).toEqual([{ ...task, status: 'review' }]);
});

test('a queued move to Done removes the task and unlocks its dependent', () => {
  const dependent = buildWorkTask({ blockers: [ownBlocker] });

  const tasks = overlayWorkMoves(
    [buildWorkTask({ id: ownBlocker.id }), dependent],
    [{ taskId: ownBlocker.id, status: 'done' }],
  );

  expect(tasks).toEqual([{ ...dependent, blockers: [] }]);
});
