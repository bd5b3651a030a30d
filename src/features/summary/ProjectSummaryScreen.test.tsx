import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';

import {
  buildPhase,
  buildSummary,
  buildSummaryItem,
} from '../../../dev/fakeServer/summaryFixtures';
import {
  advanceTime,
  buildProject,
  buildProjectChange,
  device,
  pressButton,
  PROJECT_ID,
  renderRoutes,
  server,
  timeOut,
} from '../../../tests/render';
import { AppProviders } from '../shell/AppProviders';
import { ProjectSummaryScreen } from './ProjectSummaryScreen';

const PATH = '/projects/{project_id}/summary';

function arrangeSummary(overrides = {}) {
  const saved = {
    summary: buildSummary(),
    deliverableIds: ['app', 'report'],
    protectedDeliverableIds: [],
    source: { fileName: 'brief.pdf', pages: 12, pagesWithoutText: [] },
    ...overrides,
  };
  server.arrange('get', PATH, () => saved);
  server.arrange('put', PATH, ({ body }) => Object.assign(saved, body));
}

async function openSummary(project = buildProject()) {
  server.arrange('get', '/projects/{project_id}', project);
  const routes = {
    _layout: () => (
      <AppProviders>
        <Stack screenOptions={{ headerShown: false }} />
      </AppProviders>
    ),
    index: () => null,
    summary: () => <ProjectSummaryScreen projectId={PROJECT_ID} />,
  };
  await renderRoutes(routes, '/');
  act(() => router.push('/summary'));
  await advanceTime();
}

async function editText(label, currentText, newText) {
  await pressButton(`${label}: ${currentText}`);
  fireEvent.changeText(screen.getByLabelText(label), newText);
}

async function saveSummary() {
  await pressButton('Save');
  return server.getRequests('put', PATH).at(-1)!.body;
}

const listTexts = (items) => items.map((item) => item.text ?? item.name);

beforeEach(() => arrangeSummary());

test('a renamed deliverable keeps its id and its page', async () => {
  await openSummary();

  await editText('Deliverable', 'Rider app', 'Rider app for iOS');

  const body = await saveSummary();
  expect(body.deliverableIds).toEqual(['app', 'report']);
  expect(body.summary.deliverables[0]).toMatchObject({ text: 'Rider app for iOS', page: 4 });
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a deleted deliverable is sent as removed', async () => {
  await openSummary();

  await pressButton('Deliverable: Rider app');
  await pressButton('Delete deliverable');

  expect(await saveSummary()).toMatchObject({
    deliverableIds: ['report'],
    removedDeliverableIds: ['app'],
  });
});

test('clearing the text of a deliverable with work on it restores the text', async () => {
  arrangeSummary({ protectedDeliverableIds: ['app'] });
  await openSummary();

  await editText('Deliverable', 'Rider app', '');
  fireEvent(screen.getByLabelText('Deliverable'), 'submitEditing');

  expect(screen.getByText('Rider app')).toBeOnTheScreen();
  expect(screen.getByText('This deliverable has work on it')).toBeOnTheScreen();
});

test('Undo puts a deleted item back at its index', async () => {
  await openSummary();
  await pressButton('Goal: Reach 500 riders');
  await pressButton('Delete goal');

  await pressButton('Undo');

  expect((await saveSummary()).summary.goals).toEqual(buildSummary().goals);
});

test('an added item is marked as the owner’s', async () => {
  await openSummary();

  await pressButton('Add risk');
  fireEvent.changeText(screen.getByLabelText('Risk'), 'High water');

  expect(listTexts((await saveSummary()).summary.risks)).toEqual(['High water']);
  expect(screen.getByText('Added by you')).toBeOnTheScreen();
});

test('a full section takes no further item', async () => {
  const risks = Array.from({ length: 100 }, (_, index) => buildSummaryItem(`Risk ${index}`));
  arrangeSummary({ summary: buildSummary({ risks }) });
  await openSummary();

  fireEvent.press(screen.getByLabelText('Add risk'));

  expect(screen.getByText('A summary can have up to 100 risks.')).toBeOnTheScreen();
});

test('a renamed phase is reported, so that its tasks follow', async () => {
  await openSummary();

  await editText('Phase', 'Build', 'Development');

  expect((await saveSummary()).renamedPhases).toEqual([
    { oldName: 'Build', newName: 'Development' },
  ]);
});

test('a screen reader reorders the phases', async () => {
  await openSummary();

  fireEvent(screen.getByLabelText('Reorder phase 1 of 3'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(listTexts((await saveSummary()).summary.phases)).toEqual(['Build', 'Discovery', 'Pilot']);
});

test('a page chip opens the quote, which leads to editing the item', async () => {
  await openSummary();

  await pressButton('Source, page 4');
  expect(screen.getByText('The brief says: Rider app')).toBeOnTheScreen();
  await pressButton('Edit item');

  expect(screen.getByLabelText('Deliverable')).toHaveDisplayValue('Rider app');
});

test('the deadline can be cleared', async () => {
  arrangeSummary({ summary: buildSummary({ deadline: '2099-04-30' }) });
  await openSummary();

  await pressButton(/^Deadline: .*Apr 30/);
  await pressButton('Clear');

  expect((await saveSummary()).summary.deadline).toBeNull();
});

test('the dates of a phase can be cleared', async () => {
  const phase = { ...buildPhase('Build', 0), endDate: '2099-04-30' };
  arrangeSummary({ summary: buildSummary({ phases: [phase] }) });
  await openSummary();

  await pressButton(/^Phase: Build/);
  await pressButton(/^Until Apr 30/);
  await pressButton('Clear');

  expect((await saveSummary()).summary.phases[0]?.endDate).toBeNull();
});

test('a long scope is collapsed until Show all', async () => {
  arrangeSummary({ summary: buildSummary({ scope: 'Long scope. '.repeat(40) }) });
  await openSummary();
  expect(screen.getByText(/^Long scope/)).toHaveProp('numberOfLines');

  await pressButton('Show all');

  expect(screen.getByText(/^Long scope/).props.numberOfLines).toBeUndefined();
});

test('a failed save keeps the edits', async () => {
  server.arrange('put', PATH, timeOut);
  await openSummary();
  await editText('Goal', 'Reach 500 riders', 'Reach 900 riders');

  await saveSummary();

  expect(screen.getByText('Couldn’t save your change')).toBeOnTheScreen();
  expect(screen.getByText('Reach 900 riders')).toBeOnTheScreen();
});

test('leaving with unsaved edits asks first', async () => {
  await openSummary();
  await editText('Goal', 'Reach 500 riders', 'Reach 900 riders');

  await pressButton('Back');
  expect(screen).toHavePathname('/summary');
  await pressButton('Discard');

  expect(screen).toHavePathname('/');
});

describe('a change from another device', () => {
  async function emitTitleChange() {
    arrangeSummary({ summary: buildSummary({ title: 'Harbor Bikes' }) });
    act(() => device.emitProjectChange(buildProjectChange({ staleTopics: ['deliverables'] })));
    await advanceTime();
  }

  test('shows on an untouched screen', async () => {
    await openSummary();

    await emitTitleChange();

    expect(screen.getByText('Harbor Bikes')).toBeOnTheScreen();
  });

  test('does not replace what the owner is typing', async () => {
    await openSummary();
    await editText('Goal', 'Reach 500 riders', 'Reach 900');

    await emitTitleChange();

    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Reach 900');
  });
});

test('a member sees the summary and its source, and no editing control', async () => {
  await openSummary(buildProject({ ownerId: 'user-daniel' }));

  expect(screen.getByText('Only the owner can edit the summary.')).toBeOnTheScreen();
  expect(screen.getByText('From brief.pdf · 12 pages.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save|Add|Goal|Deadline/ })).toBeNull();
});

describe('a section of 99 items', () => {
  beforeEach(async () => {
    const goals = Array.from({ length: 99 }, (_, index) => buildSummaryItem(`Goal ${index}`, 1));
    arrangeSummary({ summary: buildSummary({ goals }) });
    await openSummary();
  });

  test('mounts 15 rows until it is expanded', async () => {
    expect(screen.getAllByLabelText(/^Goal: /)).toHaveLength(15);

    await pressButton('Show all 99 goals');

    expect(screen.getAllByLabelText(/^Goal: /)).toHaveLength(99);
  });

  test('shows the input of an added item', async () => {
    await pressButton('Add goal');

    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('');
  });
});
