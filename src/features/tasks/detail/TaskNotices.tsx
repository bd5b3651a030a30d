import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';

import { InlineAlert } from '../../../ui';
import { findAssignee, getFirstName } from '../assignees';
import { openTask } from '../openTask';
import { findReopenedDependency } from '../taskRules';
import type { TaskView } from './taskView';

function describeReadOnlyReason({ project, task }: TaskView): string {
  if (project.archived) return 'This project is archived, so its tasks can’t be changed.';
  if (task.assigneeId === null) return 'Nobody has this task yet. Take it to make changes.';
  const assignee = findAssignee(project.members, task.assigneeId);
  return assignee && assignee.id !== project.ownerId
    ? `Only ${getFirstName(assignee)} or the owner can edit this task.`
    : 'Only the owner can edit this task.';
}

export function TaskNotices({ view }: { view: TaskView }) {
  const { project, task, tasksById, canEdit } = view;
  const reopened = findReopenedDependency(task, tasksById);
  return (
    <>
      {reopened && (
        <InlineAlert
          tone="warning"
          icon={RotateCcw}
          title={`“${reopened.title}” was reopened`}
          message="This task depends on it. You can still finish this one."
          action={{
            label: 'Open',
            accessibilityLabel: `Open ${reopened.title}`,
            onPress: () => openTask(project.id, reopened.id),
          }}
          style={styles.notice}
        />
      )}
      {!canEdit && (
        <InlineAlert
          icon={project.archived ? Archive : Eye}
          message={describeReadOnlyReason(view)}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: 12 } });
