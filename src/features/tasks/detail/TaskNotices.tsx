import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';

import { InlineAlert } from '../../../ui';
import { DelayNotice } from '../../forecast/DelayNotice';
import { findAssignee, getFirstName } from '../assignees';
import { openTask } from '../openTask';
import { describeDependencyWarning, findWarningDependency } from '../taskRules';
import type { TaskView } from './taskView';

function describeReadOnlyReason({ project, task }: TaskView): string {
  if (project.archived) return 'This project is archived, so its tasks can’t be changed.';
  if (task.assigneeId === null) return 'Nobody has this task yet. Take it to make changes.';
  const assignee = findAssignee(project.members, task.assigneeId);
  return assignee && assignee.id !== project.ownerId
    ? `Only ${getFirstName(assignee)} or the owner can edit this task. You can still comment.`
    : 'Only the owner can edit this task. You can still comment.';
}

export function TaskNotices({ view }: { view: TaskView }) {
  const { project, task, tasksById, canEdit } = view;
  const dependency = findWarningDependency(task, tasksById);
  return (
    <>
      {dependency && (
        <InlineAlert
          tone="warning"
          icon={dependency.wasReopened ? RotateCcw : Hourglass}
          title={`“${dependency.title}” ${describeDependencyWarning(dependency)}`}
          message="This task depends on it. You can still finish this one."
          action={{
            label: 'Open',
            accessibilityLabel: `Open ${dependency.title}`,
            onPress: () => openTask(project.id, dependency.id),
          }}
          style={styles.notice}
        />
      )}
      <DelayNotice projectId={project.id} taskId={task.id} style={styles.notice} />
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
