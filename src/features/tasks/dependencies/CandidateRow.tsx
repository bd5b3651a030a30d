import Ban from 'lucide-react-native/icons/ban';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { formatDate } from '../../../lib/calendarDate';
import { getTint, spacing } from '../../../theme';
import {
  AppText,
  type AvatarUser,
  CheckboxIndicator,
  createStyles,
  GroupedItem,
  Icon,
  StatusSymbol,
  useAnnouncement,
} from '../../../ui';
import { getFirstName } from '../assignees';

const LOOP_MESSAGE = 'This would create a loop';

interface CandidateRowProps {
  task: Schemas['TaskCard'];
  assignee: AvatarUser | null;
  isLocked: boolean;
  isChecked: boolean;
  /** Explains that choosing this task would create a cycle. */
  isRejected: boolean;
  onPress: () => void;
}

export function CandidateRow({
  task,
  assignee,
  isLocked,
  isChecked,
  isRejected,
  onPress,
}: CandidateRowProps) {
  const styles = useStyles();
  useAnnouncement(isRejected ? LOOP_MESSAGE : undefined);
  const details = [
    assignee ? getFirstName(assignee) : 'Unassigned',
    task.dueDate && `due ${formatDate(task.dueDate)}`,
  ];

  return (
    <View style={isRejected && styles.rejected}>
      <GroupedItem
        role="checkbox"
        checked={isChecked}
        title={task.title}
        subtitle={
          // In the row itself, because the space below it can be off screen.
          isRejected ? (
            <AppText weight="600" color="statusOverdue">
              {LOOP_MESSAGE}
            </AppText>
          ) : (
            details.filter(Boolean).join(' · ')
          )
        }
        leading={<StatusSymbol status={isLocked ? 'locked' : task.status} />}
        trailing={
          isRejected ? (
            <Icon icon={Ban} size={20} color="statusOverdue" />
          ) : (
            <CheckboxIndicator checked={isChecked} />
          )
        }
        onPress={onPress}
      />
      {isRejected && (
        <View accessible role="alert" style={styles.explanation}>
          <Icon icon={Repeat} color="statusOverdue" />
          <AppText variant="labelMedium" color="foregroundMedium" style={styles.explanationText}>
            {`“${task.title}” already waits on this task.`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  rejected: { backgroundColor: getTint(theme, 'statusOverdue') },
  explanation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingBottom: 10,
  },
  explanationText: { flex: 1 },
}));
