import type { StyleProp, ViewStyle } from 'react-native';

import { useBoard } from '../../api/queries';
import { formatCount } from '../../lib/format';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { useQueuedMoveCount } from './moveQueue';

interface ProjectOfflineBannerProps {
  projectId: string;
  style?: StyleProp<ViewStyle>;
}

/** The banner's second line, for one project or, without `projectId`, for all. */
export function useQueuedMovesMessage(projectId?: string): string | undefined {
  const moveCount = useQueuedMoveCount(projectId);
  if (moveCount === 0) return undefined;
  return `${formatCount(moveCount, 'move')} will sync when you reconnect.`;
}

/** The offline banner of a project's screens, with the number of its queued moves. */
export function ProjectOfflineBanner({ projectId, style }: ProjectOfflineBannerProps) {
  const { dataUpdatedAt } = useBoard(projectId);
  const message = useQueuedMovesMessage(projectId);
  return <OfflineBanner updatedAt={dataUpdatedAt} message={message} style={style} />;
}
