import { screen } from '@testing-library/react-native';

import {
  buildProject,
  PROJECT_ID,
  pressButton,
  refuseWith,
  renderScreen,
  server,
  USER_ID,
} from '../../../tests/render';
import type { Schemas } from '../../api/types';
import { RescheduleScreen } from './RescheduleScreen';

const PREVIEW_PATH = '/projects/{project_id}/reschedule-preview';
const APPLY_PATH = '/projects/{project_id}/reschedules';
const UNDO_PATH = '/projects/{project_id}/reschedules/{reschedule_id}/undo';

const PREVIEW: Schemas['ReschedulePreview'] = {
  version: 'version-1',
  startDate: '2027-03-17',
  previousFinishDate: '2027-03-18',
  finishDate: '2027-03-22',
  daysToSpare: null,
  unfinishedTaskCount: 4,
  undoable: null,
  changes: [
    {
      id: 'task-dock-api',
      title: 'Build the dock API',
      before: { startDate: null, dueDate: null, assigneeId: null, assignmentReason: '' },
      after: {
        startDate: '2027-03-17',
        dueDate: '2027-03-22',
        assigneeId: USER_ID,
        assignmentReason: 'Lists SQL as a skill',
      },
    },
  ],
};

async function renderPreview(overrides: Partial<Schemas['ReschedulePreview']> = {}) {
  server.arrange('get', '/projects/{project_id}', buildProject());
  server.arrange('get', PREVIEW_PATH, { ...PREVIEW, ...overrides });
  await renderScreen(<RescheduleScreen projectId={PROJECT_ID} />);
}

test('the preview compares the finish dates and shows each change', async () => {
  await renderPreview();

  expect(screen.getByText('4 days later than the forecast')).toBeOnTheScreen();
  expect(screen.getByText(/^No dates → Mar 17/)).toBeOnTheScreen();
  expect(screen.getByText('Unassigned → Maya · Lists SQL as a skill')).toBeOnTheScreen();
  expect(screen.getByLabelText(/was No dates, Maya, was Unassigned/)).toBeOnTheScreen();
});

test('a refused reschedule is replaced by a fresh preview', async () => {
  server.arrange('post', APPLY_PATH, refuseWith(409, 'reschedule_outdated'));
  await renderPreview();
  server.arrange('get', PREVIEW_PATH, { ...PREVIEW, changes: [] });

  await pressButton('Reschedule 1 task');

  expect(screen.getByText(/The tasks have changed/)).toBeOnTheScreen();
  expect(screen.getByText('Nothing to move')).toBeOnTheScreen();
});

test('an undo reports the tasks that it kept', async () => {
  const change = {
    projectId: PROJECT_ID,
    revision: 2,
    tasks: [],
    deletedTaskIds: [],
    staleTopics: [],
  };
  server.arrange('post', UNDO_PATH, { change, skippedCount: 2 });
  await renderPreview({ undoable: { rescheduleId: 'last', appliedAt: '2027-03-16T09:00:00Z' } });

  await pressButton(/Undo the last reschedule/);
  await pressButton('Undo');

  expect(screen.getByText('Kept 2 tasks that had changed since.')).toBeOnTheScreen();
});
