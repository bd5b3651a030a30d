import { buildTaskCard, PROJECT_ID } from '../../../tests/environment';
import { overlayMoves } from './moveOverlay';
import type { QueuedMove } from './moveQueue';

const tasks = [buildTaskCard({ id: 'first', position: 1 }), buildTaskCard({ id: 'second' })];

function buildMove(overrides: Partial<QueuedMove> = {}): QueuedMove {
  return {
    id: 'move',
    projectId: PROJECT_ID,
    taskId: 'first',
    taskTitle: 'First',
    status: 'done',
    position: 1,
    movedAtMs: 0,
    wasSent: false,
    isWaiting: false,
    ...overrides,
  };
}

test('sending a move keeps the identity of the list', () => {
  const overlaidTasks = overlayMoves(tasks, [buildMove()]);

  expect(overlaidTasks.map(({ status }) => status)).toEqual(['done', 'todo']);
  expect(overlayMoves(tasks, [buildMove({ wasSent: true })])).toBe(overlaidTasks);
});

test('a later move of the same task replaces the earlier one', () => {
  overlayMoves(tasks, [buildMove()]);

  const [first] = overlayMoves(tasks, [buildMove(), buildMove({ status: 'review' })]);

  expect(first?.status).toBe('review');
});

test.each([
  ['in another project', { taskId: 'other' }],
  ['that the board already shows', { status: 'todo' }],
] as const)('a move %s returns the cached list', (_, overrides) => {
  expect(overlayMoves(tasks, [buildMove(overrides)])).toBe(tasks);
});
