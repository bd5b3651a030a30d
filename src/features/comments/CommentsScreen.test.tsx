import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildComment } from '../../../dev/fakeServer/discussionFixtures';
import {
  advanceTime,
  buildForecast,
  buildMember,
  buildProject,
  buildProjectChange,
  buildTaskDetail,
  createDeferred,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
  terminateApp,
} from '../../../tests/render';
import type { Schemas } from '../../api/types';
import { CommentsScreen } from './CommentsScreen';

const COMMENTS_PATH = '/tasks/{task_id}/comments';
const task = buildTaskDetail();
const tom = buildMember({ userId: 'user-tom', displayName: 'Tom Lindqvist', role: 'member' });

beforeEach(() => {
  server.arrange('get', '/projects/{project_id}', buildProject({ members: [buildMember(), tom] }));
  server.arrange('get', '/projects/{project_id}/board', { revision: 1, tasks: [task] });
  server.arrange('get', '/projects/{project_id}/forecast', buildForecast());
  server.arrange('get', '/tasks/{task_id}', task);
  server.arrange('get', COMMENTS_PATH, { items: [], nextCursor: null });
  server.arrange('post', COMMENTS_PATH, buildProjectChange());
});

function renderComments(options = {}) {
  const element = <CommentsScreen projectId={PROJECT_ID} taskId={task.id} isComposing={false} />;
  return renderScreen(element, options);
}

function getInput() {
  return screen.getByLabelText('Write a comment');
}

function listPosts() {
  return server.getRequests('post', COMMENTS_PATH).map(({ body }) => body);
}

async function sendText(text: string) {
  fireEvent.changeText(getInput(), text);
  await pressButton('Send');
}

test('a draft keeps its mention across a restart', async () => {
  await renderComments();
  fireEvent.changeText(getInput(), 'Ask @li');
  await pressButton('Mention Tom Lindqvist');

  await terminateApp();
  await renderComments({ account: null });
  await pressButton('Send');

  expect(listPosts()).toMatchObject([{ body: 'Ask \uFFFC ', mentions: [tom.userId] }]);
  expect(getInput()).toHaveDisplayValue('');
});

test('a failed send keeps the text, and the retry has the same id', async () => {
  server.arrange('post', COMMENTS_PATH, refuseWith(500, 'internal_error'));
  await renderComments();

  await sendText('Friday');
  expect(screen.getByText('Couldn’t post. Your text is still here.')).toBeOnTheScreen();
  await sendText(`${getInput().props.value} at 10`);

  const [first, second] = listPosts();
  expect(second).toEqual({ id: first?.id, body: 'Friday at 10', mentions: [] });
});

test('a comment that arrived although its response was lost clears the draft', async () => {
  server.arrange('post', COMMENTS_PATH, refuseWith(500, 'internal_error'));
  await renderComments();
  await sendText('Friday');

  const items = [buildComment({ id: listPosts()[0]?.id, body: 'Friday' })];
  server.arrange('get', COMMENTS_PATH, { items, nextCursor: null });
  device.emitProjectChange(buildProjectChange({ tasks: [task] }));
  await advanceTime();

  expect(getInput()).toHaveDisplayValue('');
});

test('text typed during a send stays in the composer', async () => {
  const response = createDeferred<Schemas['ProjectChange']>();
  server.arrange('post', COMMENTS_PATH, () => response.promise);
  await renderComments();
  await sendText('Done.');

  fireEvent.changeText(getInput(), 'Done.Next');
  response.resolve(buildProjectChange());
  await advanceTime();

  expect(getInput()).toHaveDisplayValue('Next');
});

test('a comment over the limit is not sent', async () => {
  await renderComments();

  await sendText('a'.repeat(2003));

  expect(screen.getByText('Comments can be up to 2,000 characters. Remove 3.')).toBeOnTheScreen();
  expect(listPosts()).toEqual([]);
});

test('only the user’s own comment has actions', async () => {
  const author = { id: tom.userId, displayName: tom.displayName };
  const items = [buildComment(), buildComment({ id: 'comment-2', author })];
  server.arrange('get', COMMENTS_PATH, { items, nextCursor: null });

  await renderComments();

  expect(screen.getAllByRole('button', { name: 'Comment actions' })).toHaveLength(1);
});

test('a thread that is not cached claims no offline copy', async () => {
  server.arrange('get', COMMENTS_PATH, refuseWith(500, 'internal_error'));
  await renderComments();

  act(() => device.setHasNetwork(false));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText(/showing your copy/)).not.toBeOnTheScreen();
});
