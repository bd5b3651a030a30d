import { listPhaseNames } from './phaseOrder';

const SUMMARY_PHASES = [{ name: 'Forecasts' }, { name: 'Unused' }, { name: 'Alerts' }];

function buildTask(phase: string, startDate: string | null) {
  return { phase, startDate, dueDate: null };
}

test('phases that only tasks name go among the summary’s by their first start', () => {
  const tasks = [
    buildTask('Launch', '2027-05-03'),
    buildTask('Discovery', '2027-06-01'),
    buildTask('Alerts', '2027-04-05'),
    buildTask('Build', '2027-03-22'),
    buildTask('Forecasts', '2027-03-08'),
    buildTask('Discovery', '2027-03-01'),
  ];

  expect(listPhaseNames(SUMMARY_PHASES, tasks).join(' ')).toBe(
    'Discovery Forecasts Unused Build Alerts Launch',
  );
});

test('the summary’s phases keep their order whatever their dates', () => {
  const tasks = [buildTask('Alerts', '2027-03-01'), buildTask('Forecasts', '2027-04-05')];

  expect(listPhaseNames(SUMMARY_PHASES, tasks)).toEqual(['Forecasts', 'Unused', 'Alerts']);
});

test('a phase without dates is last, and an empty name is no phase', () => {
  const tasks = [buildTask('Later', null), buildTask('', null), buildTask('Build', '2027-03-01')];

  expect(listPhaseNames([], tasks)).toEqual(['Build', 'Later']);
});
