import { useBoard } from '../../api/queries';
import { overlayMoves } from './moveOverlay';
import { useMoveQueue } from './moveQueue';

/**
 * Every task card of a project with the queued moves applied, in no particular order. An unchanged
 * card keeps its identity. The result is a valid `query` for `QueryContent`.
 */
export function useProjectTasks(projectId: string) {
  const { data: board, error, refetch } = useBoard(projectId);
  const data = useMoveQueue(({ moves }) => board && overlayMoves(board.tasks, moves));
  return { data, error, refetch };
}
