import IterationCw from 'lucide-react-native/icons/iteration-cw';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { useProject } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { ButtonRow, PlaceholderView, PressableButton, StickyFooter } from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { requireOnline } from '../connectivity/requireOnline';
import { useProjectTasks } from '../moves/useProjectTasks';
import { CloseSprintSheet } from './CloseSprintSheet';
import { SprintFormSheet } from './form/SprintFormSheet';
import { SprintPlanSheet } from './SprintPlanSheet';
import { updateSprint } from './sprintRequests';
import { getTaskChanges, isTaskUnplanned, listSprintTaskIds } from './sprintRules';
import type { SprintSheetProps } from './sprintSheetProps';
import { SprintTaskPicker } from './SprintTaskPicker';
import type { SprintAction } from './timeline/SprintActions';
import { SprintTimeline } from './timeline/SprintTimeline';
import { TimelineSkeleton } from './timeline/TimelineSkeleton';

type OpenSheet =
  { type: 'create' | 'plan' } | { type: SprintAction; sprint: Schemas['ProjectSprint'] };

export function SprintTab({ projectId }: { projectId: string }) {
  const { data: project } = useProject(projectId);
  const tasksQuery = useProjectTasks(projectId);
  return (
    <QueryContent query={tasksQuery} subject="your sprints" skeleton={<TimelineSkeleton />}>
      {(tasks) => (project ? <Sprints project={project} tasks={tasks} /> : <TimelineSkeleton />)}
    </QueryContent>
  );
}

function Sprints({ project, tasks }: Omit<SprintSheetProps, 'onClose'>) {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openSheet = requireOnline(setSheet);
  const canPlan = tasks.some((task) => isTaskUnplanned(task) && (task.dueDate ?? task.startDate));
  const create = { label: 'New sprint', icon: Plus, onPress: () => openSheet({ type: 'create' }) };
  const plan = {
    label: 'Plan sprints',
    icon: Sparkles,
    onPress: () => openSheet({ type: 'plan' }),
  };
  const actions = canPlan ? { action: plan, secondaryAction: create } : { action: create };
  const hasSprints = project.sprints.length > 0;

  return (
    <>
      {hasSprints ? (
        <SprintTimeline
          project={project}
          tasks={tasks}
          onAction={(type, sprint) => openSheet({ type, sprint })}
        />
      ) : (
        <PlaceholderView
          icon={IterationCw}
          title="No sprints yet"
          message="Group tasks into short stretches of work."
          {...(!project.archived && actions)}
        />
      )}
      {hasSprints && !project.archived && (
        <StickyFooter hasDivider={false}>
          <ButtonRow>
            {canPlan && (
              <PressableButton variant="tonal" label={plan.label} onPress={plan.onPress} />
            )}
            <PressableButton {...create} />
          </ButtonRow>
        </StickyFooter>
      )}
      {sheet && (
        <SprintSheet sheet={sheet} project={project} tasks={tasks} onClose={() => setSheet(null)} />
      )}
    </>
  );
}

function SprintSheet({ sheet, ...props }: SprintSheetProps & { sheet: OpenSheet }) {
  switch (sheet.type) {
    case 'create':
      return <SprintFormSheet {...props} />;
    case 'plan':
      return <SprintPlanSheet {...props} />;
    case 'edit':
      return <SprintFormSheet {...props} sprint={sheet.sprint} />;
    case 'close':
      return <CloseSprintSheet {...props} sprint={sheet.sprint} />;
    case 'chooseTasks':
      return (
        <SprintTaskPicker
          {...props}
          sprint={sheet.sprint}
          value={listSprintTaskIds(props.tasks, sheet.sprint.id)}
          onSave={(ids, initialIds) =>
            updateSprint(sheet.sprint.id, getTaskChanges(initialIds, ids))
          }
        />
      );
  }
}
