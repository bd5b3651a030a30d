import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import { useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { fieldLimits } from '../../../api/generated/fieldLimits';
import type { Schemas } from '../../../api/types';
import { DayStepper, GroupedItem, GroupedList, UserAvatar } from '../../../ui';
import { findAssignee } from '../../tasks/assignees';
import { listPhaseNames } from '../../tasks/phaseOrder';
import { DependenciesRow } from '../../tasks/properties/DependenciesRow';
import { PhaseRow } from '../../tasks/properties/PhaseRow';
import { PropertyRow } from '../../tasks/properties/PropertyRow';
import { AUTOMATIC_ASSIGNEE_LABEL, PlanAssigneeSheet } from '../PlanAssigneeSheet';
import { DeliverablesRow } from './DeliverablesRow';
import type { PlanTaskFields, PlanTaskValues } from './planTaskSchema';

const { minimum, maximum } = fieldLimits.PlanTaskCreation.estimateDays;

interface PlanTaskPropertiesProps {
  project: Schemas['ProjectDetail'];
  plan: Schemas['PlanDetail'];
  task?: Schemas['PlanTask'];
  control: Control<PlanTaskFields, unknown, PlanTaskValues>;
}

/** The card that `task` will become, which is what the dependency picker lists. */
function convertToCard(task: Schemas['PlanTask'], position: number): Schemas['TaskCard'] {
  return {
    ...task,
    status: 'todo',
    position,
    stepCount: task.steps.length,
    doneStepCount: 0,
    githubIssueNumber: null,
    commentCount: 0,
    sprintId: null,
    wasReopened: false,
  };
}

export function PlanTaskProperties({ project, plan, task, control }: PlanTaskPropertiesProps) {
  const { members } = project;
  const cards = useMemo(() => plan.tasks.map(convertToCard), [plan.tasks]);
  const phaseNames = listPhaseNames(project.summary.phases, plan.tasks);

  const assigneeField = useController({ control, name: 'assigneeId' }).field;
  const estimate = useController({ control, name: 'estimateDays' }).field;
  const phase = useController({ control, name: 'phase' }).field;
  const dependencies = useController({ control, name: 'dependsOn' }).field;
  const deliverables = useController({ control, name: 'deliverableIds' }).field;
  const assignee = findAssignee(members, assigneeField.value);

  return (
    <GroupedList>
      <PropertyRow
        icon={User}
        title="Assignee"
        value={assignee?.displayName ?? AUTOMATIC_ASSIGNEE_LABEL}
        valueLeading={assignee && <UserAvatar user={assignee} size={22} />}
        renderSheet={({ onClose }) => (
          <PlanAssigneeSheet
            members={members}
            workload={plan.workload}
            value={assigneeField.value}
            onChange={assigneeField.onChange}
            onClose={onClose}
          />
        )}
      />
      <GroupedItem
        variant="property"
        icon={Timer}
        title="Estimate"
        style={styles.estimate}
        control={
          <DayStepper
            accessibilityLabel="estimate"
            value={estimate.value}
            min={minimum}
            max={maximum}
            onChange={estimate.onChange}
          />
        }
      />
      <PhaseRow phaseNames={phaseNames} value={phase.value} onChange={phase.onChange} />
      <DependenciesRow
        task={task}
        tasks={cards}
        members={members}
        value={dependencies.value}
        onSave={dependencies.onChange}
      />
      {plan.deliverables.length > 0 && (
        <DeliverablesRow
          deliverables={plan.deliverables}
          value={deliverables.value}
          onChange={deliverables.onChange}
        />
      )}
    </GroupedList>
  );
}

// Keeps the stepper clear of the separators.
const styles = StyleSheet.create({ estimate: { minHeight: 56 } });
