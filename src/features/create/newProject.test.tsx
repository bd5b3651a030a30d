import { act, fireEvent, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';

import NewProjectRoute from '../../../app/(signed-in)/new';
import { buildDocument, DOCUMENT_ID } from '../../../dev/fakeServer/summaryFixtures';
import {
  advanceTime,
  buildAccount,
  buildProject,
  createDeferred,
  device,
  pressButton,
  refuseWith,
  renderRoutes,
  server,
  terminateApp,
  timeOut,
} from '../../../tests/render';
import type { Schemas } from '../../api/types';
import { PressableButton, Screen } from '../../ui';
import { AppProviders } from '../shell/AppProviders';
import { AUTOSAVE_DELAY_MS } from './draftAutosave';
import { UnfinishedSetupCards } from './UnfinishedSetupCards';
import { useStartProject } from './useStartProject';

const PDF = { uri: 'file:///1', name: 'brief.pdf', mimeType: 'application/pdf', sizeBytes: 2048 };
const DOCUMENT_PATH = '/documents/{document_id}';
const DOCUMENT_URL = `/new?documentId=${DOCUMENT_ID}`;

function Home() {
  return (
    <Screen>
      <PressableButton label="New project" onPress={useStartProject()} />
      <UnfinishedSetupCards />
    </Screen>
  );
}

const ROUTES = {
  _layout: () => (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  ),
  index: Home,
  new: NewProjectRoute,
  '[...path]': () => null,
};

function openApp(url: string, accountFields = {}) {
  const account = buildAccount(accountFields);
  server.arrange('get', '/account', account);
  return renderRoutes(ROUTES, url, { account });
}

async function restartApp() {
  await terminateApp();
  await renderRoutes(ROUTES, '/', { account: null });
}

function arrangeDocument(fields: Partial<Schemas['DocumentDetail']> = {}) {
  server.arrange('get', DOCUMENT_PATH, ({ path }) =>
    buildDocument({ ...fields, id: path.document_id }),
  );
  server.arrange('get', '/documents', { documents: [buildDocument(fields)] });
}

async function editTitle(title: string) {
  await pressButton(/^Title: /);
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

beforeEach(() => {
  device.pickedFile = PDF;
  server.arrange('get', '/documents', { documents: [] });
  server.arrange('post', '/documents', buildDocument({ status: 'uploaded' }));
  server.arrange('post', `${DOCUMENT_PATH}/analyze`, ({ path }) =>
    buildDocument({ id: path.document_id, status: 'analyzing' }),
  );
  server.arrange('post', `${DOCUMENT_PATH}/cancel`);
  server.arrange('put', `${DOCUMENT_PATH}/summary`, ({ body }) => buildDocument(body));
  server.arrange('post', '/projects', ({ body }) => buildProject({ id: body.id }));
});

describe('quota', () => {
  test('New project opens the paywall at the project quota', async () => {
    await openApp('/', { projectsCreated: 5 });

    await pressButton('New project');

    expect(screen).toHavePathnameWithParams('/paywall?reason=projects');
  });

  test('Premium has no project quota', async () => {
    await openApp('/', { projectsCreated: 5, plan: 'premium' });

    await pressButton('New project');

    expect(screen).toHavePathname('/new');
  });

  test('with no summaries left, Blank still works', async () => {
    await openApp('/new', { summariesUsed: 5 });

    await pressButton('Continue');

    expect(screen.getByText('Write a summary')).toBeOnTheScreen();
  });

  test('with no summaries left, a PDF leads to the paywall', async () => {
    await openApp('/new', { summariesUsed: 5 });

    fireEvent.press(screen.getByRole('radio', { name: /From PDF/ }));
    await pressButton('Choose PDF');

    expect(screen).toHavePathnameWithParams('/paywall?reason=summaries');
  });

  test('the server’s refusal to create a project opens the paywall', async () => {
    arrangeDocument();
    server.arrange('post', '/projects', refuseWith(403, 'project_quota_exceeded'));
    await openApp(DOCUMENT_URL);

    await pressButton('Save and create project');

    expect(screen).toHavePathname('/paywall');
  });
});

describe('upload', () => {
  test('Cancel stops the upload and starts no analysis', async () => {
    server.arrange('post', '/documents', () => createDeferred<never>().promise);
    await openApp('/new');
    await pressButton('Choose PDF');
    expect(screen.getByText('50%')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(screen.getByText('How do you want to start?')).toBeOnTheScreen();
    expect(server.getRequests('post', `${DOCUMENT_PATH}/analyze`)).toEqual([]);
  });

  test('Retry sends the same file under the same id', async () => {
    server.arrange('post', '/documents', refuseWith(500, 'internal_error'));
    await openApp('/new');
    await pressButton('Choose PDF');
    server.arrange('post', '/documents', buildDocument({ status: 'uploaded' }));

    await pressButton('Retry');

    const [first, second] = server.getRequests('post', '/documents');
    expect(second?.body).toEqual(first?.body);
    expect(screen.getByText('Analyzing…')).toBeOnTheScreen();
  });

  test.each([
    [{ sizeBytes: 21 * 1024 * 1024 }, /This file is over 20 MB/],
    [{ name: 'photo.png', mimeType: 'image/png' }, 'Choose a PDF file.'],
  ])('the file %j is refused without an upload', async (fileFields, expectedMessage) => {
    device.pickedFile = { ...PDF, ...fileFields };
    await openApp('/new');

    await pressButton('Choose PDF');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequests('post', '/documents')).toEqual([]);
  });

  test('offline, nothing is picked or sent', async () => {
    await openApp('/new');
    act(() => device.setHasNetwork(false));

    await pressButton('Choose PDF');

    expect(screen.getAllByText('Reconnect to create a project.')).toHaveLength(2);
  });
});

describe('analysis', () => {
  test('polling follows the stages to the summary when no event arrives', async () => {
    arrangeDocument({ status: 'analyzing', stage: 'finding_items' });
    await openApp(DOCUMENT_URL);
    expect(screen.getByLabelText(/^Find goals.*in progress/)).toBeOnTheScreen();

    arrangeDocument({ pagesWithoutText: [7, 8] });
    await advanceTime(2500);

    expect(screen.getByText('Reach 500 riders')).toBeOnTheScreen();
    expect(screen.getByText(/^Pages 7–8 have no text/)).toBeOnTheScreen();
  });

  test('Cancel returns to the start', async () => {
    arrangeDocument({ status: 'analyzing' });
    await openApp(DOCUMENT_URL);

    await pressButton('Cancel');

    expect(screen.getByText('How do you want to start?')).toBeOnTheScreen();
  });

  test('a Cancel that comes too late shows the summary', async () => {
    arrangeDocument({ status: 'analyzing' });
    await openApp(DOCUMENT_URL);
    arrangeDocument();
    server.arrange('post', `${DOCUMENT_PATH}/cancel`, refuseWith(409, 'analysis_finished'));

    await pressButton('Cancel');

    expect(screen.getByText('Review summary')).toBeOnTheScreen();
  });

  test('a failure gives its cause, and Retry analyzes again', async () => {
    arrangeDocument({ status: 'failed', error: 'password_required' });
    await openApp(DOCUMENT_URL, { summariesUsed: 2 });
    expect(screen.getByText('It needs a password. Save a copy without one.')).toBeOnTheScreen();
    expect(screen.getByText(/You have 3 left/)).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByText('Analyzing…')).toBeOnTheScreen();
  });

  test('Switch to Blank deletes the failed document', async () => {
    arrangeDocument({ status: 'failed', error: 'no_text' });
    await openApp(DOCUMENT_URL);

    await pressButton('Switch to Blank');

    expect(screen.getByText('Write a summary')).toBeOnTheScreen();
    expect(server.getRequests('post', `${DOCUMENT_PATH}/cancel`)).toHaveLength(1);
  });
});

describe('review', () => {
  test('saving creates the project from the edited summary and leads to Team setup', async () => {
    arrangeDocument();
    await openApp(DOCUMENT_URL);
    await editTitle('Harbor Bikes');

    await pressButton('Save and create project');

    expect(server.getRequests('post', '/projects')).toMatchObject([
      { body: { documentId: DOCUMENT_ID, summary: { title: 'Harbor Bikes' } } },
    ]);
    expect(screen).toHavePathnameWithParams(`/projects/${DOCUMENT_ID}/team?flow=create`);
  });

  test('a missing title is reported in its field', async () => {
    await openApp('/new?draftId=draft');

    await pressButton('Save and create project');

    expect(screen.getByText('Give the project a title.')).toBeOnTheScreen();
    expect(server.getRequests('post', '/projects')).toEqual([]);
  });

  test('leaving hides the Undo of a deleted item', async () => {
    await openApp('/new?draftId=draft');
    await pressButton('Add goal');
    fireEvent.changeText(screen.getByLabelText('Goal'), 'Open 12 stations');
    await pressButton('Delete goal');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('leaving sends the edits to the server', async () => {
    arrangeDocument();
    await openApp(DOCUMENT_URL);
    await editTitle('Harbor Bikes');

    await pressButton('Back');

    expect(server.getRequests('put', `${DOCUMENT_PATH}/summary`)).toMatchObject([
      { body: { summary: { title: 'Harbor Bikes' } } },
    ]);
  });

  test.each([
    ['a blank summary', '/new?draftId=draft'],
    ['edits that never reached the server', DOCUMENT_URL],
  ])('%s can be continued after a restart', async (_name, url) => {
    arrangeDocument();
    server.arrange('put', `${DOCUMENT_PATH}/summary`, timeOut);
    await openApp(url);
    await editTitle('Harbor Bikes');
    await advanceTime(AUTOSAVE_DELAY_MS);

    await restartApp();
    await pressButton('Continue Harbor Bikes');

    expect(screen.getByRole('button', { name: 'Title: Harbor Bikes' })).toBeOnTheScreen();
  });

  test('a blank summary that became a project leaves no card', async () => {
    await openApp('/new?draftId=draft');
    await editTitle('Harbor Bikes');
    await advanceTime(AUTOSAVE_DELAY_MS);
    await pressButton('Save and create project');

    await restartApp();

    expect(screen.getByText('New project')).toBeOnTheScreen();
    expect(screen.queryByText('Finish setting up')).toBeNull();
  });

  test('Discard asks, then removes the card', async () => {
    arrangeDocument();
    server.arrange('delete', DOCUMENT_PATH);
    await openApp('/');

    await pressButton('Discard Riverside Bike Share');
    expect(screen.getByText('Discard this summary?')).toBeOnTheScreen();
    await pressButton('Discard');

    expect(screen.queryByText('Finish setting up')).toBeNull();
  });
});
