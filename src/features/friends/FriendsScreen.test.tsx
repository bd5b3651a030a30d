import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAccount,
  buildContact,
  buildFriendList,
  device,
  pressButton,
  refuseWith,
  renderScreen,
  server,
  USER_ID,
} from '../../../tests/render';
import { FriendsScreen } from './FriendsScreen';
import { SEARCH_DELAY_MS } from './SearchResult';

const tom = buildContact();

async function renderFriends(friendList = buildFriendList(), account = buildAccount()) {
  server.arrange('get', '/friends', friendList);
  await renderScreen(<FriendsScreen />, { account });
}

async function typeSearch(text: string, waitMs = SEARCH_DELAY_MS) {
  fireEvent.changeText(screen.getByLabelText('Search by email'), text);
  await advanceTime(waitMs);
  await advanceTime();
}

test('an unverified user is asked to verify instead of searching', async () => {
  await renderFriends(buildFriendList(), buildAccount({ emailVerified: false }));

  expect(screen.getByText('Verify your email')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search by email')).toBeNull();
});

test('only the complete address that the user stopped at is searched', async () => {
  server.arrange('post', '/friends/search', { user: null });
  await renderFriends();

  await typeSearch('tom@');
  await typeSearch('tom@example.co', SEARCH_DELAY_MS / 2);
  await typeSearch('tom@example.com ');

  const bodies = server.getRequests('post', '/friends/search').map(({ body }) => body);
  expect(bodies).toEqual([{ email: 'tom@example.com' }]);
});

test.each([
  ['No account uses this email.', null],
  ['That’s your own email.', { id: USER_ID, displayName: 'Maya Okafor' }],
  ['You’re already friends.', tom],
])('a search can answer "%s"', async (message, user) => {
  server.arrange('post', '/friends/search', { user });
  await renderFriends(buildFriendList({ friends: [tom] }));

  await typeSearch('someone@example.com');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a rate-limited search says so', async () => {
  server.arrange('post', '/friends/search', refuseWith(429, 'rate_limited'));
  await renderFriends();

  await typeSearch('tom@example.com');

  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
});

test('a sent request replaces the button', async () => {
  server.arrange('post', '/friends/search', { user: tom });
  server.arrange('post', '/friend-requests', buildFriendList({ outgoing: [tom] }));
  await renderFriends();
  await typeSearch('tom@example.com');

  await pressButton('Send request');

  expect(screen.getByText(/^Request sent/)).toBeOnTheScreen();
});

test('an accepted request moves to the friends', async () => {
  server.arrange('post', '/friend-requests/{user_id}/accept', buildFriendList({ friends: [tom] }));
  await renderFriends(buildFriendList({ incoming: [tom] }));

  await pressButton('Accept Tom Lindqvist');

  expect(screen.queryByText('Incoming requests')).toBeNull();
  expect(screen.getByRole('button', { name: /Tom Lindqvist/ })).toBeOnTheScreen();
});

test('answering a request that was canceled takes it off the screen', async () => {
  server.arrange('post', '/friend-requests/{user_id}/decline', refuseWith(404, 'not_found'));
  await renderFriends(buildFriendList({ incoming: [tom] }));
  server.arrange('get', '/friends', buildFriendList());

  await pressButton('Decline Tom Lindqvist');

  expect(screen.getByText('No friends yet')).toBeOnTheScreen();
});

test('a new request appears without a refresh', async () => {
  await renderFriends();
  server.arrange('get', '/friends', buildFriendList({ incoming: [tom] }));

  act(() => device.emitUserChange({ staleTopics: ['friends'] }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Accept Tom Lindqvist' })).toBeOnTheScreen();
});

test('a friend is removed after a confirmation', async () => {
  server.arrange('delete', '/friends/{user_id}', buildFriendList());
  await renderFriends(buildFriendList({ friends: [tom] }));

  await pressButton(/Tom Lindqvist/);
  await pressButton('Remove friend');
  await pressButton('Remove');

  expect(screen.getByText('No friends yet')).toBeOnTheScreen();
});
