import { buildProject, buildTaskCard, USER_ID } from '../../../dev/fakeServer/fixtures';
import {
  canDeleteTask,
  canEditTask,
  canTakeTask,
  findBlocker,
  findWarningDependency,
  indexTasks,
  isTaskOverdue,
} from './taskRules';

const finished = buildTaskCard({ id: 'finished', status: 'done' });
const unfinished = buildTaskCard({ id: 'unfinished', status: 'review' });
const tasksById = indexTasks([finished, unfinished]);
const teammateProject = buildProject({ ownerId: 'user-tom' });

test('an unfinished dependency locks a task in To do', () => {
  const task = buildTaskCard({ dependsOn: ['finished', 'unfinished'] });

  expect(findBlocker(task, tasksById)).toBe(unfinished);
  expect(findWarningDependency(task, tasksById)).toBeUndefined();
});

test('done and deleted dependencies lock nothing', () => {
  const task = buildTaskCard({ dependsOn: ['finished', 'deleted'] });

  expect(findBlocker(task, tasksById)).toBeUndefined();
});

test('an unfinished dependency of a started task warns instead of locking', () => {
  const task = buildTaskCard({ status: 'in_progress', dependsOn: ['unfinished'] });

  expect(findBlocker(task, tasksById)).toBeUndefined();
  expect(findWarningDependency(task, tasksById)).toBe(unfinished);
});

test.each([
  ['review', '2027-03-16', true],
  ['review', '2027-03-17', false],
  ['done', '2027-03-16', false],
  ['todo', null, false],
] as const)('on March 17, a %s task due %s is overdue: %s', (status, dueDate, expected) => {
  expect(isTaskOverdue({ status, dueDate }, '2027-03-17')).toBe(expected);
});

test('only the owner and the assignee edit a task', () => {
  expect(canEditTask({ assigneeId: 'user-tom' }, buildProject(), USER_ID)).toBe(true);
  expect(canEditTask({ assigneeId: USER_ID }, teammateProject, USER_ID)).toBe(true);
  expect(canEditTask({ assigneeId: null }, teammateProject, USER_ID)).toBe(false);
});

test('only the owner and the creator delete a task', () => {
  expect(canDeleteTask({ creatorId: null }, buildProject(), USER_ID)).toBe(true);
  expect(canDeleteTask({ creatorId: USER_ID }, teammateProject, USER_ID)).toBe(true);
  expect(canDeleteTask({ creatorId: 'user-tom' }, teammateProject, USER_ID)).toBe(false);
});

test('nobody changes a task of an archived project', () => {
  const project = buildProject({ archived: true });

  expect(canEditTask({ assigneeId: USER_ID }, project, USER_ID)).toBe(false);
  expect(canTakeTask({ assigneeId: null }, project)).toBe(false);
  expect(canDeleteTask({ creatorId: USER_ID }, project, USER_ID)).toBe(false);
});
