import { buildPlanTask } from '../../../dev/fakeServer/planFixtures';
import { getFields, planTaskSchema } from './form/planTaskSchema';
import { buildListItems, describeChangedInputs, describeDeadlineGap } from './planRules';

test('tasks are grouped in phase order and sorted by start, with no empty phase', () => {
  const tasks = [
    buildPlanTask({ id: 'loose', phase: '' }),
    buildPlanTask({ id: 'later', phase: 'Build', startDate: '2027-04-01' }),
    buildPlanTask({ id: 'earlier', phase: 'Build', startDate: '2027-03-01' }),
  ];

  const keys = buildListItems(tasks, ['Discovery', 'Build']).map(({ key }) => key);

  expect(keys).toEqual(['phase/Build', 'earlier', 'later', 'phase/', 'loose']);
});

test.each([
  [7, '7 days before the brief’s deadline'],
  [0, 'On the brief’s deadline'],
  [-1, '1 day after the brief’s deadline'],
  [null, 'No deadline set'],
])('%s days to spare reads "%s"', (daysToSpare, expected) => {
  expect(describeDeadlineGap(daysToSpare)).toBe(expected);
});

test('changed inputs read as a list', () => {
  expect(describeChangedInputs(['summary', 'team'])).toContain('the summary and the team.');
});

test('a pasted list becomes steps without markers or blank lines', () => {
  const steps = '1. Draw it\r\n\n• Review it\n 3.5 mm jack ';

  const values = planTaskSchema.parse({ ...getFields({ title: 'Design' }), steps });

  expect(values.steps).toEqual(['Draw it', 'Review it', '3.5 mm jack']);
});
