import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errorMessages';
import { spacing } from '../../../theme';
import { InlineAlert, Skeleton, SkeletonRows } from '../../../ui';
import { useTaskDetail } from '../taskQueries';
import type { TaskView } from './taskView';

/** Stands in for the sections that the board's card has no data for. */
export function MissingDetailNotice({ view: { project, task } }: { view: TaskView }) {
  const isOnline = useIsOnline();
  const { error, refetch } = useTaskDetail(project.id, task.id);

  if (!isOnline) {
    return (
      <InlineAlert
        icon={WifiOff}
        message="The description, steps and risks will load when you reconnect."
        style={styles.notice}
      />
    );
  }
  if (error) {
    return (
      <InlineAlert
        tone="error"
        title="Couldn’t load the rest of this task"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: refetch }}
        style={styles.notice}
      />
    );
  }
  return (
    <Skeleton style={styles.notice}>
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.sectionGap } });
