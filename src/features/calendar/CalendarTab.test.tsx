import { fireEvent, screen } from '@testing-library/react-native';
import * as localization from 'expo-localization';

import {
  buildForecast,
  buildProject,
  buildProjectChange,
  buildTaskCard,
  pressButton,
  PROJECT_ID,
  renderScreen,
  server,
} from '../../../tests/render';
import { CalendarTab } from './CalendarTab';

jest.mock('expo-localization', () => {
  const getCalendars = jest.fn(() => [{ timeZone: 'America/Los_Angeles' }]);
  return { ...jest.requireActual('expo-localization'), getCalendars, useCalendars: getCalendars };
});

async function renderCalendar(tasks: ReturnType<typeof buildTaskCard>[]) {
  jest.setSystemTime(new Date(2027, 2, 17, 12));
  server.arrange('get', '/projects/{project_id}', buildProject());
  server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks });
  server.arrange('get', '/projects/{project_id}/forecast', buildForecast());
  await renderScreen(<CalendarTab projectId={PROJECT_ID} />);
}

test('selecting a day lists its tasks, and Today returns', async () => {
  await renderCalendar([buildTaskCard({ dueDate: '2027-03-15', stepCount: 4, doneStepCount: 1 })]);

  await pressButton('Monday, March 15, 2027, 1 task due, 1 overdue');
  expect(screen.getByText('To do · 1 of 4 steps · 2 days late')).toBeOnTheScreen();

  await pressButton('Today');
  expect(screen.getByText('Nothing due this day')).toBeOnTheScreen();
});

test('a task added on a day is due that day and appears in its list', async () => {
  server.arrange('post', '/projects/{project_id}/tasks', ({ body: { id, title, dueDate } }) =>
    buildProjectChange({ tasks: [buildTaskCard({ id, title, dueDate })] }),
  );
  await renderCalendar([]);

  await pressButton('Friday, March 19, 2027');
  await pressButton('Add a task due this day');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Order signs');
  await pressButton('Create task');

  expect(await screen.findByLabelText('Friday, March 19, 2027, 1 task due')).toBeOnTheScreen();
  expect(screen.getByText('Order signs')).toBeOnTheScreen();
});

test('a day with 500 tasks mounts only those in view', async () => {
  const tasks = Array.from({ length: 500 }, (_, index) =>
    buildTaskCard({ id: `task-${index}`, dueDate: '2027-03-17' }),
  );
  await renderCalendar(tasks);

  expect(screen.getByText('500 tasks due')).toBeOnTheScreen();
  expect(screen.getAllByText('Build station map').length).toBeLessThan(40);
});

test.each([
  [localization.Weekday.SUNDAY, 'Sunday, February 28, 2027'],
  [localization.Weekday.MONDAY, 'Monday, March 1, 2027'],
])('a locale with first weekday %i starts the grid on %s', async (firstWeekday, expectedName) => {
  const calendars = [{ timeZone: 'America/Los_Angeles', firstWeekday }];
  jest.mocked(localization.getCalendars).mockReturnValue(calendars as never);
  await renderCalendar([]);

  expect(screen.getAllByLabelText(/, 2027/)[0]).toHaveAccessibleName(expectedName);
});
