import { screen } from '@testing-library/react-native';

import { buildActivityItem } from '../../../dev/fakeServer/discussionFixtures';
import {
  advanceTime,
  buildProjectChange,
  device,
  FakeResponse,
  pressButton,
  PROJECT_ID,
  renderScreen,
  server,
} from '../../../tests/render';
import { queryClient } from '../../api/queryClient';
import { getProjectKey } from '../../api/queryKeys';
import { ActivityTab } from './ActivityTab';

const ACTIVITY_PATH = '/projects/{project_id}/activity';
const PAGE_SIZE = 2;

/** Serves the events `eventCount` down to 1. */
function arrangeFeed(eventCount: number, { failsOlderPages = false } = {}) {
  server.arrange('get', ACTIVITY_PATH, ({ query }) => {
    if (query.cursor && failsOlderPages) throw new FakeResponse(500);
    const firstId = query.cursor ? Number(query.cursor) - 1 : eventCount;
    const ids = Array.from({ length: Math.min(PAGE_SIZE, firstId) }, (_, index) => firstId - index);
    const items = ids.map((id) => buildActivityItem({ id }, { title: `Task ${id}` }));
    return { items, nextCursor: firstId > PAGE_SIZE ? firstId - PAGE_SIZE + 1 : null };
  });
}

async function renderFeed() {
  await renderScreen(<ActivityTab projectId={PROJECT_ID} />);
  await advanceTime(100);
}

test('a live change fetches and caches only the first page, and keeps the older events', async () => {
  arrangeFeed(4);
  await renderFeed();
  server.requests.length = 0;

  arrangeFeed(5);
  device.emitProjectChange(buildProjectChange());
  await advanceTime(100);

  expect(screen.getAllByText(/^Maya created Task/)).toHaveLength(5);
  expect(server.getRequests('get', ACTIVITY_PATH)).toHaveLength(1);
  expect(
    queryClient.getQueriesData({ queryKey: getProjectKey(PROJECT_ID, 'activity') }),
  ).toMatchObject([[expect.anything(), { items: [{ id: 5 }, { id: 4 }] }]]);
});

test('a failed older page offers Retry', async () => {
  arrangeFeed(4, { failsOlderPages: true });
  await renderFeed();
  expect(screen.getByText('Couldn’t load older activity')).toBeOnTheScreen();

  arrangeFeed(4);
  await pressButton('Retry');

  expect(screen.getByText('Maya created Task 1')).toBeOnTheScreen();
});

test('an event without an actor reads “Deleted user”', async () => {
  const items = [buildActivityItem({ actor: null })];
  server.arrange('get', ACTIVITY_PATH, { items, nextCursor: null });

  await renderFeed();

  expect(screen.getByText('Deleted user created Build station map')).toBeOnTheScreen();
});
