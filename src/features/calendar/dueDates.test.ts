import { buildTaskCard } from '../../../dev/fakeServer/fixtures';
import { findNextDueTask, groupByDueDate, listDueMarks } from './dueDates';

const DATE = '2027-03-12';

function listDayTasks(...statuses: ReturnType<typeof buildTaskCard>['status'][]) {
  const tasks = statuses.map((status) => buildTaskCard({ status, dueDate: DATE }));
  return groupByDueDate(tasks).get(DATE)!;
}

test('a day has at most three marks, and open tasks take them first', () => {
  const dayTasks = listDayTasks('done', 'todo', 'done', 'in_progress');
  expect(listDueMarks(dayTasks, DATE)).toEqual(['in_progress', 'todo', 'done']);
});

test('an unfinished task is marked overdue once its day has ended', () => {
  expect(listDueMarks(listDayTasks('done', 'review'), '2027-03-13')).toEqual(['overdue', 'done']);
});

test('the next due task is the first unfinished one after the day', () => {
  const groups = groupByDueDate([
    buildTaskCard({ id: 'last', dueDate: '2027-04-01' }),
    buildTaskCard({ id: 'same day', dueDate: DATE }),
    buildTaskCard({ id: 'done', dueDate: '2027-03-13', status: 'done' }),
    buildTaskCard({ id: 'next', dueDate: '2027-03-20' }),
  ]);
  expect(findNextDueTask(groups, DATE)?.id).toBe('next');
});
