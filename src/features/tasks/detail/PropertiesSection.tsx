import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { AppText, GroupedList, SectionHeader } from '../../../ui';
import { IssueRow } from '../../github/IssueRow';
import { SprintRow } from '../../sprints/SprintRow';
import { listPhaseNames } from '../phaseOrder';
import { AssigneeRow } from '../properties/AssigneeRow';
import { DatesRow } from '../properties/DatesRow';
import { EstimateRow } from '../properties/EstimateRow';
import { PhaseRow } from '../properties/PhaseRow';
import { PropertyRow } from '../properties/PropertyRow';
import { useUpdateTask } from '../taskQueries';
import type { TaskView } from './taskView';

export function PropertiesSection({ view, hasHeader }: { view: TaskView; hasHeader: boolean }) {
  const { project, task, tasks, detail, canEdit } = view;
  const phaseNames = listPhaseNames(project.summary.phases, tasks);
  const update = useUpdateTask(task.id);
  const saveValues = canEdit ? update.mutate : undefined;

  return (
    <>
      {hasHeader && <SectionHeader label="Details" />}
      <GroupedList style={!hasHeader && styles.withoutHeader}>
        <View>
          <AssigneeRow
            members={project.members}
            value={task.assigneeId}
            onChange={saveValues && ((assigneeId) => saveValues({ assigneeId }))}
          />
          {!!detail?.assignmentReason && (
            <AppText variant="labelMedium" color="foregroundLow" style={styles.reason}>
              {detail.assignmentReason}
            </AppText>
          )}
        </View>
        <DatesRow task={task} onChange={saveValues} />
        {project.sprints.length > 0 && (
          <SprintRow
            sprints={project.sprints}
            value={task.sprintId}
            // Any member plans sprints, also with a task that they may not edit.
            onChange={project.archived ? undefined : (sprintId) => update.mutate({ sprintId })}
          />
        )}
        {detail && (
          <EstimateRow
            value={detail.estimateDays}
            onChange={saveValues && ((estimateDays) => saveValues({ estimateDays }))}
          />
        )}
        {(phaseNames.length > 0 || task.phase !== '') && (
          <PhaseRow
            phaseNames={phaseNames}
            value={task.phase}
            onChange={saveValues && ((phase) => saveValues({ phase }))}
          />
        )}
        {!!project.repoUrl && <IssueRow project={project} task={task} canEdit={canEdit} />}
        {!!detail?.sourcePage && (
          <PropertyRow
            icon={FileText}
            title="Source"
            value={`Page ${detail.sourcePage} of the brief`}
          />
        )}
      </GroupedList>
    </>
  );
}

const styles = StyleSheet.create({
  withoutHeader: { marginTop: 14 },
  // Aligned with the row's title, after its icon.
  reason: { marginTop: -8, paddingBottom: 10, paddingLeft: 44, paddingRight: spacing.cardPadding },
});
