import { screen } from '@testing-library/react-native';

import { buildAnnouncement } from '../../../dev/fakeServer/discussionFixtures';
import {
  buildProject,
  buildProjectChange,
  pressButton,
  PROJECT_ID,
  renderScreen,
  server,
} from '../../../tests/render';
import { AnnouncementsScreen } from './AnnouncementsScreen';

const LIST_PATH = '/projects/{project_id}/announcements';

async function renderAnnouncements(projectFields = {}, announcementFields = {}) {
  server.arrange('get', '/projects/{project_id}', buildProject(projectFields));
  const items = [buildAnnouncement(announcementFields)];
  server.arrange('get', LIST_PATH, { items, nextCursor: null });
  await renderScreen(<AnnouncementsScreen projectId={PROJECT_ID} />);
}

test('a member can neither post nor delete', async () => {
  await renderAnnouncements({ ownerId: 'user-tom' });

  expect(screen.getByText('Only the owner can post announcements.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Post|Delete)/ })).toBeNull();
});

test('the owner deletes after confirming', async () => {
  await renderAnnouncements();
  server.arrange('delete', `${LIST_PATH}/{announcement_id}`, buildProjectChange());
  server.arrange('get', LIST_PATH, { items: [], nextCursor: null });

  await pressButton('Delete announcement');
  await pressButton('Delete');

  expect(screen.getByText('No announcements yet')).toBeOnTheScreen();
});

test('an announcement without an author reads “Deleted user”', async () => {
  await renderAnnouncements({}, { author: null });

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
});
