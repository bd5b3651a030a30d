import { buildProject, buildSprint, buildTaskCard } from '../../../dev/fakeServer/fixtures';
import { findDateError } from './form/sprintFormSchema';
import { listSprintCandidates } from './sprintCandidates';
import { suggestNextSprint } from './sprintRules';
import { describeSprint } from './sprintText';
import { buildTimelineRows } from './timeline/timelineRows';

const TODAY = '2027-03-17';
const sprint = buildSprint();

test('the suggested sprint takes the two working weeks after the last sprint', () => {
  expect(suggestNextSprint(buildProject({ sprints: [sprint] }), TODAY)).toEqual({
    name: 'Sprint 3',
    startDate: '2027-03-29',
    endDate: '2027-04-09',
  });
});

test('the suggested sprint starts today when the last one ended earlier', () => {
  const suggestion = suggestNextSprint(buildProject({ sprints: [sprint] }), '2027-05-04');

  expect(suggestion.startDate).toBe('2027-05-04');
});

test.each([
  ['2027-03-27', '2027-04-09', undefined],
  ['2027-03-26', '2027-04-09', 'startDate'],
  ['2027-03-01', '2027-03-15', 'endDate'],
  ['2027-04-09', '2027-04-08', 'endDate'],
])('the invalid field of %s to %s is %s', (startDate, endDate, expectedField) => {
  expect(findDateError({ startDate, endDate }, [sprint])?.field).toBe(expectedField);
});

test.each([
  [{ state: 'planned' }, TODAY, 'Mar 15–26 · 1 task'],
  [{ state: 'active' }, TODAY, 'Mar 15–26 · 9 days left · 1 of 1 done'],
  [{ state: 'active' }, '2027-03-26', 'Mar 15–26 · Last day · 1 of 1 done'],
  [{ state: 'active' }, '2027-03-27', 'Mar 15–26 · Ended 1 day ago · 1 of 1 done'],
  [{ state: 'closed', carriedOverCount: 2 }, TODAY, 'Mar 15–26 · 1 of 3 done · 2 carried over'],
] as const)('a sprint with %j reads correctly on %s', (overrides, today, expectedText) => {
  const tasks = [buildTaskCard({ status: 'done' })];

  expect(describeSprint(buildSprint(overrides), tasks, today)).toBe(expectedText);
});

test('a sprint lists its tasks by due date, then the undated, then the done', () => {
  const sprintId = sprint.id;
  const tasks = [
    buildTaskCard({ sprintId, id: 'done', status: 'done', dueDate: '2027-03-15' }),
    buildTaskCard({ sprintId, id: 'undated' }),
    buildTaskCard({ sprintId, id: 'later', dueDate: '2027-03-24' }),
    buildTaskCard({ sprintId, id: 'sooner', dueDate: '2027-03-18' }),
  ];

  const rows = buildTimelineRows([sprint], tasks, {}).filter(({ type }) => type === 'task');

  expect(rows.map(({ key }) => key)).toEqual(['sooner', 'later', 'undated', 'done']);
});

test('the picker leaves out a task that was done in another sprint', () => {
  const tasks = [
    buildTaskCard({ id: 'finished', sprintId: 'sprint-1', status: 'done' }),
    buildTaskCard({ id: 'elsewhere', sprintId: 'sprint-3' }),
    buildTaskCard({ id: 'unplanned' }),
    buildTaskCard({ id: 'chosen', sprintId: sprint.id }),
  ];

  const candidates = listSprintCandidates(tasks, sprint.id, ['chosen']);

  expect(candidates.map(({ task }) => task.id)).toEqual(['chosen', 'unplanned', 'elsewhere']);
});
