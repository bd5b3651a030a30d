import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { formatNumber } from '../../../lib/format';
import { MIN_TARGET_SIZE, spacing } from '../../../theme';
import { PressableButton, showSnackbar, TextLink, triggerHaptic } from '../../../ui';
import { requireOnline } from '../../connectivity/requireOnline';
import { startSprint } from '../sprintRequests';
import { findActiveSprint } from '../sprintRules';
import { describeBlockedStart, getSprintErrorMessage } from '../sprintText';

export type SprintAction = 'edit' | 'chooseTasks' | 'close';

interface SprintActionsProps {
  project: Schemas['ProjectDetail'];
  sprint: Schemas['ProjectSprint'];
  /** The number of the sprint's tasks that are not listed. */
  hiddenCount: number;
  onShowAll: () => void;
  onAction: (action: SprintAction) => void;
}

/** The end of an expanded sprint's card. */
export function SprintActions({
  project,
  sprint,
  hiddenCount,
  onShowAll,
  onAction,
}: SprintActionsProps) {
  const canAddTasks = !project.archived && sprint.state !== 'closed';
  const hasLinks = hiddenCount > 0 || canAddTasks;
  return (
    <View style={styles.container}>
      {hasLinks && (
        <View style={styles.links}>
          {hiddenCount > 0 && (
            <TextLink label={`Show ${formatNumber(hiddenCount)} more`} onPress={onShowAll} />
          )}
          {canAddTasks && (
            <TextLink
              label="Choose tasks"
              accessibilityLabel={`Choose tasks for ${sprint.name}`}
              onPress={() => onAction('chooseTasks')}
            />
          )}
        </View>
      )}
      {!project.archived && (
        <View style={[styles.buttons, !hasLinks && styles.buttonsWithoutLinks]}>
          <PressableButton
            compact
            variant="tonal"
            icon={Pencil}
            style={styles.button}
            label="Edit"
            accessibilityLabel={`Edit ${sprint.name}`}
            onPress={() => onAction('edit')}
          />
          {sprint.state === 'planned' && <StartButton project={project} sprint={sprint} />}
          {sprint.state === 'active' && (
            <PressableButton
              compact
              variant="tonal"
              icon={Check}
              style={styles.button}
              label="Close sprint"
              onPress={() => onAction('close')}
            />
          )}
        </View>
      )}
    </View>
  );
}

function showRefusal(message: string): void {
  triggerHaptic('operationRejected');
  showSnackbar({ message, tone: 'warning' });
}

function StartButton({ project, sprint }: Pick<SprintActionsProps, 'project' | 'sprint'>) {
  const start = useMutation({
    mutationFn: () => startSprint(sprint.id),
    meta: { handlesErrors: true },
    onSuccess: () => showSnackbar({ message: `${sprint.name} started`, tone: 'success' }),
    onError: (error) => showRefusal(getSprintErrorMessage(error)),
  });
  const activeSprint = findActiveSprint(project.sprints);
  return (
    <PressableButton
      compact
      variant="tonal"
      icon={Play}
      style={styles.button}
      label="Start sprint"
      busy={start.isPending}
      onPress={requireOnline(() =>
        activeSprint ? showRefusal(describeBlockedStart(activeSprint)) : start.mutate(),
      )}
    />
  );
}

const styles = StyleSheet.create({
  container: { minHeight: spacing.cardPadding, paddingHorizontal: spacing.cardPadding },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TARGET_SIZE,
  },
  // Equal halves would wrap the longer label on a narrow phone.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingBottom: 12 },
  button: { flexGrow: 1 },
  buttonsWithoutLinks: { paddingTop: 12 },
});
