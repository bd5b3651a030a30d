import { useCallback, useState } from 'react';

import type { Schemas } from '../../api/types';
import { useToday } from '../../lib/useToday';
import { ConfirmSheet, DateSheet, ScrollBody } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { CoverageSheet } from './CoverageSheet';
import { EmptyPlanView } from './EmptyPlanView';
import { getDeliverableValues, type PlanTaskValues } from './form/planTaskSchema';
import { PlanTaskSheet } from './form/PlanTaskSheet';
import { PlanAlerts } from './PlanAlerts';
import { PlanAssigneeSheet } from './PlanAssigneeSheet';
import { PlanFooter } from './PlanFooter';
import { useIsEditingPlan } from './planQueries';
import { PlanSummaryCard } from './PlanSummaryCard';
import { PlanTaskList } from './PlanTaskList';
import type { TaskAction } from './PlanTaskRow';
import { usePlanActions } from './usePlanActions';
import { WorkloadSection } from './WorkloadSection';

type PlanTask = Schemas['PlanTask'];
type Sheet =
  | { kind: 'coverage' | 'startDate' | 'regenerate' }
  | { kind: 'edit' | 'reassign'; task: PlanTask }
  | { kind: 'add'; values: Partial<PlanTaskValues> };

interface PlanReviewProps {
  project: Schemas['ProjectDetail'];
  plan: Schemas['PlanDetail'];
  onRegenerate: () => void;
}

export function PlanReview({ project, plan, onRegenerate }: PlanReviewProps) {
  const [sheet, setSheet] = useState<Sheet>();
  const today = useToday();
  const isEditing = useIsEditingPlan(project.id);
  const { changeStartDate, reassignTask, deleteTask, acceptPlan, isAccepting } = usePlanActions(
    project.id,
  );

  const openEditor = requireOnline((editor: Sheet) => setSheet(editor));
  const closeSheet = () => setSheet(undefined);
  const addTask = (values: Partial<PlanTaskValues>) => openEditor({ kind: 'add', values });
  const coverDeliverable = (deliverable: Schemas['PlanDeliverable']) =>
    addTask(getDeliverableValues(deliverable));
  const showCoverage = () => setSheet({ kind: 'coverage' });
  const requestRegeneration = requireOnline(() =>
    plan.isEdited ? setSheet({ kind: 'regenerate' }) : onRegenerate(),
  );
  const runTaskAction = useCallback(
    (kind: TaskAction, task: PlanTask) =>
      kind === 'delete' ? deleteTask(task) : setSheet({ kind, task }),
    [deleteTask],
  );

  const header = (
    <>
      <PlanAlerts
        project={project}
        plan={plan}
        onCover={coverDeliverable}
        onShowCoverage={showCoverage}
      />
      <PlanSummaryCard
        plan={plan}
        onChangeStartDate={() => openEditor({ kind: 'startDate' })}
        onShowCoverage={showCoverage}
      />
      <WorkloadSection plan={plan} members={project.members} />
    </>
  );

  return (
    <>
      {plan.tasks.length === 0 ? (
        <ScrollBody>
          <EmptyPlanView
            projectId={project.id}
            plan={plan}
            onRegenerate={requestRegeneration}
            onAdd={() => addTask({})}
          />
        </ScrollBody>
      ) : (
        <>
          <PlanTaskList
            project={project}
            tasks={plan.tasks}
            header={header}
            onAdd={(phase) => addTask({ phase })}
            onAction={runTaskAction}
          />
          <PlanFooter
            taskCount={plan.tasks.length}
            isBusy={isAccepting || isEditing}
            onRegenerate={requestRegeneration}
            onAccept={() => acceptPlan(plan)}
          />
        </>
      )}

      {sheet?.kind === 'add' && (
        <PlanTaskSheet
          project={project}
          plan={plan}
          initialValues={sheet.values}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'edit' && (
        <PlanTaskSheet project={project} plan={plan} task={sheet.task} onClose={closeSheet} />
      )}
      {sheet?.kind === 'reassign' && (
        <PlanAssigneeSheet
          subtitle={sheet.task.title}
          members={project.members}
          workload={plan.workload}
          value={sheet.task.assigneeId}
          onChange={(assigneeId) => reassignTask({ taskId: sheet.task.id, assigneeId })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'coverage' && (
        <CoverageSheet plan={plan} onCover={coverDeliverable} onClose={closeSheet} />
      )}
      <DateSheet
        visible={sheet?.kind === 'startDate'}
        title="Start date"
        value={plan.startDate}
        minDate={today}
        onChange={changeStartDate}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={sheet?.kind === 'regenerate'}
        destructive
        title="Discard your edits?"
        message="Regenerating replaces every task in this plan, including the ones you changed or added."
        confirmLabel="Regenerate"
        onConfirm={() => {
          closeSheet();
          onRegenerate();
        }}
        onClose={closeSheet}
      />
    </>
  );
}
