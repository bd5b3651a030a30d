import { screen } from '@testing-library/react-native';

import {
  buildForecast,
  buildProject,
  buildTaskCard,
  pressButton,
  PROJECT_ID,
  renderScreen,
  server,
} from '../../../tests/render';
import type { Schemas } from '../../api/types';
import { addDays, getToday } from '../../lib/calendarDate';
import { OverviewTab } from './OverviewTab';

const FINISH_DATE = '2031-04-23';

interface OverviewData {
  project?: Partial<Schemas['ProjectDetail']>;
  forecast?: Partial<Schemas['ProjectForecast']>;
  tasks?: Schemas['TaskCard'][];
}

function renderOverview({ project, forecast, tasks = [buildTaskCard()] }: OverviewData = {}) {
  const deadline = '2031-04-30';
  server.arrange('get', '/projects/{project_id}', buildProject({ deadline, ...project }));
  server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks });
  server.arrange('get', '/projects/{project_id}/forecast', buildForecast(forecast));
  server.arrange('get', '/projects/{project_id}/deliverables', { deliverables: [] });
  return renderScreen(<OverviewTab projectId={PROJECT_ID} />);
}

test('a project on track gives its finish and days to spare', async () => {
  await renderOverview({ forecast: { finishDate: FINISH_DATE, daysToSpare: 7 } });

  for (const text of ['Wed, Apr 23, 2031', 'On track', '7 days to spare', 'Nothing overdue']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a late project names the task that causes the delay', async () => {
  const delayingTaskId = buildTaskCard().id;
  await renderOverview({ forecast: { finishDate: FINISH_DATE, daysToSpare: -3, delayingTaskId } });

  expect(screen.getByText('3 days late')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Build station map.*Holding up/ })).toBeOnTheScreen();
});

test('a plan that is too long does not blame its last task for holding it up', async () => {
  const delay = { daysToSpare: -3, delayingTaskId: buildTaskCard().id, isPlannedLate: true };
  await renderOverview({ forecast: { finishDate: FINISH_DATE, ...delay } });

  expect(screen.getByText('Planned past the deadline')).toBeOnTheScreen();
});

test('a project without a deadline has no tag', async () => {
  await renderOverview({ project: { deadline: null }, forecast: { finishDate: FINISH_DATE } });

  expect(screen.getByText('No deadline set')).toBeOnTheScreen();
  expect(screen.queryByText('On track')).not.toBeOnTheScreen();
});

test('the owner can open Reschedule', async () => {
  await renderOverview();

  await pressButton('Reschedule');

  expect(screen).toHavePathname(`/projects/${PROJECT_ID}/reschedule`);
});

test.each<[string, OverviewData]>([
  ['a member', { project: { ownerId: 'user-tom' } }],
  ['an archived project', { project: { archived: true } }],
  ['a finished project', { tasks: [buildTaskCard({ status: 'done' })] }],
])('%s has no Reschedule', async (_, data) => {
  await renderOverview(data);

  expect(screen.getByText('Nothing overdue')).toBeOnTheScreen();
  expect(screen.queryByText('Reschedule')).not.toBeOnTheScreen();
});

test('a counter opens its Kanban column', async () => {
  await renderOverview({ tasks: [buildTaskCard({ status: 'review' })] });

  await pressButton('Review, 1');

  expect(screen).toHaveSearchParams({ tab: 'kanban', status: 'review' });
});

test('the three most overdue tasks show first, and the rest on request', async () => {
  const tasks = [1, 2, 3, 4, 5].map((days) =>
    buildTaskCard({ id: `${days}`, title: `Late ${days}`, dueDate: addDays(getToday(), -days) }),
  );
  const listTitles = () => screen.getAllByText(/^Late \d/).map((title) => title.children[0]);
  await renderOverview({ tasks });
  expect(listTitles()).toEqual(['Late 5', 'Late 4', 'Late 3']);

  await pressButton('Show 2 more');

  expect(listTitles()).toHaveLength(5);
});

test('the next critical task skips one that was finished after the forecast', async () => {
  const tasks = [
    buildTaskCard({ id: 'design', status: 'done' }),
    buildTaskCard({ id: 'api', title: 'Build the dock API' }),
    buildTaskCard({ id: 'unlock', dependsOn: ['api'] }),
  ];

  await renderOverview({ tasks, forecast: { criticalTaskIds: ['design', 'api', 'unlock'] } });

  expect(screen.getByRole('button', { name: /dock API.*unlocks 1 task/ })).toBeOnTheScreen();
});
