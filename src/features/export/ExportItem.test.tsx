import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
} from '../../../tests/render';
import { ExportItem } from './ExportItem';
import { type ExportState, POLL_INTERVAL_MS } from './exportQueries';

function buildExport(overrides: Partial<ExportState> = {}): ExportState {
  return {
    id: 'export-1',
    projectId: null,
    format: 'json',
    status: 'ready',
    fileName: 'planloom-2027-03-17.json',
    sizeBytes: 184_000,
    createdAt: '2027-03-17T09:00:00Z',
    expiresAt: '2027-03-18T09:00:00Z',
    ...overrides,
  };
}

function arrangeExports(...exports: ExportState[]) {
  server.arrange('get', '/exports', { exports });
}

function listStartedExports() {
  return server.getRequests('post', '/exports').map(({ body }) => body);
}

beforeEach(() => {
  server.arrange('get', '/exports/{export_id}');
  server.arrange('post', '/exports', ({ body }) => {
    const started = buildExport({ ...body, status: 'pending' });
    arrangeExports(started);
    return started;
  });
});

test('an export is polled until it is ready, then shared', async () => {
  await renderScreen(<ExportItem />);
  await pressButton(/^Export data/);
  expect(screen.getByText('Preparing your export…')).toBeOnTheScreen();

  arrangeExports(buildExport());
  await advanceTime(POLL_INTERVAL_MS);
  await pressButton('Save or share');

  expect(device.sharedFileNames).toEqual(['planloom-2027-03-17.json']);
});

test('polling stops once the export is ready', async () => {
  arrangeExports(buildExport());
  await renderScreen(<ExportItem />);

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(server.getRequests('get', '/exports')).toHaveLength(1);
});

test('an export from an earlier visit resumes', async () => {
  arrangeExports(buildExport({ format: 'zip', status: 'pending' }));
  await renderScreen(<ExportItem />);

  await pressButton(/Preparing…/);

  expect(screen.getByRole('switch', { name: /Include files/ })).toBeChecked();
  expect(listStartedExports()).toEqual([]);
});

test('a project exports as CSV, whatever the account has exported', async () => {
  arrangeExports(buildExport());
  await renderScreen(<ExportItem projectId={PROJECT_ID} />);
  await pressButton(/^Export project/);

  fireEvent.press(screen.getByRole('radio', { name: 'CSV' }));
  await advanceTime();

  expect(listStartedExports()).toMatchObject([
    { projectId: PROJECT_ID, format: 'json' },
    { projectId: PROJECT_ID, format: 'csv' },
  ]);
});

test('a failed export can be retried', async () => {
  await renderScreen(<ExportItem />);
  await pressButton(/^Export data/);
  arrangeExports(buildExport({ status: 'failed' }));
  act(() => device.emitUserChange({ staleTopics: ['exports'] }));
  await advanceTime();
  expect(screen.getByText('Export failed')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('Preparing your export…')).toBeOnTheScreen();
});

test('a refused start shows its cause', async () => {
  server.arrange('post', '/exports', refuseWith(429, 'rate_limited'));
  await renderScreen(<ExportItem />);

  await pressButton(/^Export data/);

  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
});

test('an export that expired on screen says so', async () => {
  arrangeExports(buildExport());
  await renderScreen(<ExportItem />);
  await pressButton(/^Export data/);
  arrangeExports();
  server.arrange('get', '/exports/{export_id}', refuseWith(404, 'not_found'));

  await pressButton('Save or share');

  expect(screen.getByText('This export has expired')).toBeOnTheScreen();
});
