import type { StyleProp, ViewStyle } from 'react-native';

import { useBoard } from '../../api/queries';
import { formatCount } from '../../lib/format';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { useQueuedMoveCount } from './moveQueue';

interface ProjectOfflineBannerProps {
  projectId: string;
  style?: StyleProp<ViewStyle>;
}

/** The offline banner of a project's screens, with the number of its queued moves. */
export function ProjectOfflineBanner({ projectId, style }: ProjectOfflineBannerProps) {
  const { dataUpdatedAt } = useBoard(projectId);
  const moveCount = useQueuedMoveCount(projectId);
  const message =
    moveCount > 0 ? `${formatCount(moveCount, 'move')} will sync when you reconnect.` : undefined;
  return <OfflineBanner updatedAt={dataUpdatedAt} message={message} style={style} />;
}
