import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import { type Control, useController } from 'react-hook-form';

import { useBoard, useProject } from '../../../api/queries';
import type { Schemas } from '../../../api/types';
import { FormField, GroupedList } from '../../../ui';
import { SprintRow } from '../../sprints/SprintRow';
import { listPhaseNames } from '../phaseOrder';
import { AssigneeRow } from '../properties/AssigneeRow';
import { DateRow } from '../properties/DateRow';
import { DependenciesRow } from '../properties/DependenciesRow';
import { EstimateRow } from '../properties/EstimateRow';
import { PhaseRow } from '../properties/PhaseRow';
import type { TaskFormValues } from './taskFormSchema';

interface TaskFormPropertiesProps {
  projectId: string;
  /** The task being edited. */
  task?: Schemas['TaskCard'];
  control: Control<TaskFormValues>;
}

export function TaskFormProperties({ projectId, task, control }: TaskFormPropertiesProps) {
  const project = useProject(projectId).data;
  const tasks = useBoard(projectId).data?.tasks;
  const members = project?.members ?? [];
  const sprints = project?.sprints ?? [];
  const phaseNames = listPhaseNames(project?.summary.phases ?? [], tasks ?? []);

  const assignee = useController({ control, name: 'assigneeId' }).field;
  const start = useController({ control, name: 'startDate', rules: { deps: 'dueDate' } }).field;
  const { field: due, fieldState: dueState } = useController({ control, name: 'dueDate' });
  const sprint = useController({ control, name: 'sprintId' }).field;
  const estimate = useController({ control, name: 'estimateDays' }).field;
  const phase = useController({ control, name: 'phase' }).field;
  const dependencies = useController({ control, name: 'dependsOn' }).field;

  return (
    <>
      <FormField error={dueState.error?.message}>
        <GroupedList>
          <AssigneeRow members={members} value={assignee.value} onChange={assignee.onChange} />
          <DateRow icon={Calendar} title="Start" value={start.value} onChange={start.onChange} />
          <DateRow
            icon={Flag}
            title="Due"
            value={due.value}
            isInvalid={dueState.invalid}
            onChange={due.onChange}
          />
        </GroupedList>
      </FormField>
      <GroupedList>
        {sprints.length > 0 && (
          <SprintRow sprints={sprints} value={sprint.value} onChange={sprint.onChange} />
        )}
        <EstimateRow value={estimate.value} onChange={estimate.onChange} />
        {(phaseNames.length > 0 || !!task?.phase) && (
          <PhaseRow phaseNames={phaseNames} value={phase.value} onChange={phase.onChange} />
        )}
        {tasks && (
          <DependenciesRow
            task={task}
            tasks={tasks}
            members={members}
            value={dependencies.value}
            onSave={(ids) => dependencies.onChange(ids)}
          />
        )}
      </GroupedList>
    </>
  );
}
