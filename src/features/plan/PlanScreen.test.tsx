import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlanState, buildPlanTask } from '../../../dev/fakeServer/planFixtures';
import {
  advanceTime,
  buildProject,
  PROJECT_ID,
  pressButton,
  refuseWith,
  renderScreen,
  server,
} from '../../../tests/render';
import type { Schemas } from '../../api/types';
import { PlanScreen } from './PlanScreen';

const PLAN_PATH = '/projects/{project_id}/plan';
const GENERATE_PATH = '/projects/{project_id}/generate-tasks';
const TASK_PATH = '/projects/{project_id}/plan/tasks/{task_id}';
const GENERATING = { status: 'generating', plan: null } as const;
const TASK_NAME = /^Build the dock API/;

async function renderPlan(state: Schemas['PlanState']) {
  server.arrange('get', PLAN_PATH, state);
  await renderScreen(<PlanScreen projectId={PROJECT_ID} isCreateFlow />);
}

function countGenerations() {
  return server.getRequests('post', GENERATE_PATH).length;
}

beforeEach(() => {
  server.arrange('get', '/projects/{project_id}', buildProject());
  server.arrange('post', GENERATE_PATH, GENERATING);
});

test('opening without a preview starts one generation and polls until it is ready', async () => {
  await renderPlan({ status: null, plan: null });
  expect(screen.getByText('Generating tasks…')).toBeOnTheScreen();

  server.arrange('get', PLAN_PATH, buildPlanState());
  await advanceTime(2500);

  expect(screen.getByRole('button', { name: 'Accept 1 task' })).toBeOnTheScreen();
  expect(countGenerations()).toBe(1);
});

test('an outdated preview without edits is generated again', async () => {
  await renderPlan(buildPlanState({ changedInputs: ['team'] }));

  expect(countGenerations()).toBe(1);
});

test('an outdated preview with edits is kept, and says what changed', async () => {
  await renderPlan(buildPlanState({ changedInputs: ['team'], isEdited: true }));

  expect(screen.getByText(/before a change to the team/)).toBeOnTheScreen();
  expect(countGenerations()).toBe(0);
});

test('a failed generation waits for Retry', async () => {
  await renderPlan(GENERATING);
  server.arrange('get', PLAN_PATH, { status: 'failed', plan: null });
  await advanceTime(2500);
  expect(screen.getByRole('button', { name: 'Add tasks myself' })).toBeOnTheScreen();

  await pressButton('Retry');

  expect(countGenerations()).toBe(1);
});

test('a refused generation names the cause', async () => {
  server.arrange('post', GENERATE_PATH, refuseWith(429, 'rate_limited'));

  await renderPlan({ status: 'accepted', plan: null });

  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
});

test('Regenerate asks before it discards edits', async () => {
  await renderPlan(buildPlanState({ isEdited: true }));

  await pressButton('Regenerate');
  expect(countGenerations()).toBe(0);
  await pressButton('Regenerate');

  expect(countGenerations()).toBe(1);
});

test('Undo restores a deleted task', async () => {
  server.arrange('delete', TASK_PATH, buildPlanState({ tasks: [], isEdited: true }));
  server.arrange('post', `${TASK_PATH}/restore`, buildPlanState());
  await renderPlan(buildPlanState());
  await pressButton(TASK_NAME);
  await pressButton('Delete');
  expect(screen.getByText('No tasks in this plan')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: TASK_NAME })).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  server.arrange('patch', TASK_PATH, buildPlanState());
  await renderPlan(buildPlanState({ tasks: [buildPlanTask({ steps: ['Draft', 'Review'] })] }));
  await pressButton(TASK_NAME);
  await pressButton('Edit');

  await pressButton('Increase estimate');
  await pressButton('Save');

  expect(server.getRequests('patch', TASK_PATH)[0]?.body).toEqual({ estimateDays: 4 });
});

test('a failed save keeps the typed text', async () => {
  server.arrange('patch', TASK_PATH, refuseWith(500, 'internal_error'));
  await renderPlan(buildPlanState());
  await pressButton(TASK_NAME);
  await pressButton('Edit');

  fireEvent.changeText(screen.getByLabelText('Title'), 'Build the station API');
  await pressButton('Save');

  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Build the station API')).toBeOnTheScreen();
});

test('the warning for an uncovered deliverable adds a task that covers it', async () => {
  const tasksPath = '/projects/{project_id}/plan/tasks';
  server.arrange('post', tasksPath, buildPlanState());
  const deliverables = [{ id: 'report', name: 'Pilot report', isCovered: false }];
  await renderPlan(buildPlanState({ deliverables }));
  expect(screen.getByText('No task covers “Pilot report”.')).toBeOnTheScreen();

  await pressButton('Add task');
  await pressButton('Add task');

  expect(server.getRequests('post', tasksPath)[0]?.body).toMatchObject({
    title: 'Pilot report',
    deliverableIds: ['report'],
  });
});

test('a refused acceptance shows the current plan', async () => {
  server.arrange('post', `${PLAN_PATH}/accept`, refuseWith(409, 'plan_changed'));
  await renderPlan(buildPlanState());
  server.arrange('get', PLAN_PATH, buildPlanState({ daysToSpare: -3 }));

  await pressButton('Accept 1 task');

  expect(screen.getByText('3 days after the brief’s deadline')).toBeOnTheScreen();
});

test('clearing a deadline that has passed updates the plan', async () => {
  server.arrange('get', '/projects/{project_id}', buildProject({ deadline: '2024-02-01' }));
  server.arrange('patch', '/projects/{project_id}', buildProject({ revision: 2 }));
  await renderPlan(buildPlanState({ daysToSpare: -1147 }));
  server.arrange('get', PLAN_PATH, buildPlanState());

  await pressButton('Change');
  await pressButton('Clear');

  expect(screen.getByText('No deadline set')).toBeOnTheScreen();
});

test('200 tasks mount one page of rows', async () => {
  const tasks = Array.from({ length: 200 }, (_, index) => buildPlanTask({ id: String(index) }));

  await renderPlan(buildPlanState({ tasks }));

  expect(screen.getAllByLabelText(TASK_NAME).length).toBeLessThan(40);
});
