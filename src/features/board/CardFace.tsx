import Calendar from 'lucide-react-native/icons/calendar';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitBranch from 'lucide-react-native/icons/git-branch';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, corners, getTint } from '../../theme';
import {
  AppText,
  Icon,
  type IconComponent,
  STATUS_LABELS,
  StatusSymbol,
  UserAvatar,
  useTheme,
} from '../../ui';
import { describeDependencyWarning, isTaskOverdue } from '../tasks/taskRules';
import { type CardDetails, describeDueDate } from './cardDetails';

interface CardFaceProps extends CardDetails {
  isWaitingToSync?: boolean;
}

/** The content of a card, in its column or lifted. */
export function CardFace({
  task,
  assignee,
  blockerTitle,
  warningDependency,
  isCritical,
  today,
  isWaitingToSync,
}: CardFaceProps) {
  const dueText = describeDueDate(task, today);
  const isOverdue = isTaskOverdue(task, today);
  const isDueToday = task.status !== 'done' && task.dueDate === today;
  const dueColor = isDueToday ? 'foregroundHigh' : 'foregroundLow';

  return (
    <View style={styles.face}>
      <View style={styles.header}>
        <View style={styles.heading}>
          {(task.phase !== '' || isCritical) && (
            <CardContextLine phase={task.phase} isCritical={isCritical} />
          )}
          <AppText
            variant="bodyLarge"
            weight="600"
            color={blockerTitle ? 'foregroundMedium' : 'foregroundHigh'}
            numberOfLines={2}
          >
            {task.title}
          </AppText>
        </View>
        <UserAvatar user={assignee && { id: assignee.userId, displayName: assignee.displayName }} />
      </View>
      {!!blockerTitle && (
        <CardStrip icon={Lock} color="statusLocked">
          Waiting on <AppText weight="600">{blockerTitle}</AppText>
        </CardStrip>
      )}
      {warningDependency && (
        <CardStrip
          icon={warningDependency.wasReopened ? RotateCcw : Hourglass}
          color="statusWarning"
        >
          <AppText weight="600">{warningDependency.title}</AppText>{' '}
          {describeDependencyWarning(warningDependency)}
        </CardStrip>
      )}
      {isWaitingToSync && (
        <CardStrip icon={CloudUpload} color="foregroundMedium">
          Waiting to sync
        </CardStrip>
      )}
      {(!!dueText || task.stepCount > 0 || task.commentCount > 0 || !!task.githubIssueNumber) && (
        <View style={styles.facts}>
          {!!dueText && (
            <CardFact
              icon={isOverdue ? TriangleAlert : Calendar}
              color={isOverdue ? 'statusOverdue' : dueColor}
              text={dueText}
            />
          )}
          {task.stepCount > 0 && (
            <CardFact icon={ListChecks} text={`${task.doneStepCount}/${task.stepCount}`} />
          )}
          {task.commentCount > 0 && <CardFact icon={MessageSquare} text={`${task.commentCount}`} />}
          {!!task.githubIssueNumber && (
            <CardFact icon={GitBranch} text={`#${task.githubIssueNumber}`} />
          )}
        </View>
      )}
    </View>
  );
}

function CardContextLine({ phase, isCritical }: { phase: string; isCritical: boolean }) {
  return (
    <View style={styles.contextLine}>
      {phase !== '' && (
        <AppText variant="labelSmall" color="foregroundLow" numberOfLines={1} style={styles.text}>
          {phase}
        </AppText>
      )}
      {isCritical && (
        <View style={styles.fact}>
          <StatusSymbol status="critical" size={11} />
          <AppText variant="labelSmall" weight="500" color="statusCritical">
            {STATUS_LABELS.critical}
          </AppText>
        </View>
      )}
    </View>
  );
}

interface CardStripProps {
  icon: IconComponent;
  color: ColorToken;
  children: ReactNode;
}

function CardStrip({ icon, color, children }: CardStripProps) {
  const theme = useTheme();
  const backgroundColor = color === 'statusWarning' ? getTint(theme, color) : theme.colors.layer2;
  return (
    <View style={[styles.strip, { backgroundColor }]}>
      <Icon icon={icon} size={13} color={color} />
      <AppText variant="labelMedium" color={color} numberOfLines={2} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

interface CardFactProps {
  icon: IconComponent;
  text: string;
  color?: ColorToken;
}

function CardFact({ icon, text, color = 'foregroundLow' }: CardFactProps) {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={13} color={color} />
      <AppText variant="labelMedium" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { gap: 8, padding: 12 },
  header: { flexDirection: 'row', gap: 10 },
  heading: { flex: 1, justifyContent: 'center', gap: 3 },
  contextLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  strip: {
    ...corners.extraSmall,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 8,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
