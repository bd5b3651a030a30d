import { useState } from 'react';

import { TaskCommentsSection } from '../../comments/TaskCommentsSection';
import { TaskDeliverablesSection } from '../../deliverables/TaskDeliverablesSection';
import { TaskOutputsSection } from '../../deliverables/TaskOutputsSection';
import { DependencyPickerSheet } from '../dependencies/DependencyPickerSheet';
import { updateTask } from '../taskQueries';
import { isTaskLocked } from '../taskRules';
import { BlockedBySection } from './BlockedBySection';
import { BlockingSection } from './BlockingSection';
import { MissingDetailNotice } from './MissingDetailNotice';
import { PropertiesSection } from './PropertiesSection';
import { RisksSection } from './RisksSection';
import { StepsSection } from './StepsSection';
import { TaskHeading } from './TaskHeading';
import { TaskNotices } from './TaskNotices';
import type { TaskView } from './taskView';

export function TaskSections({ view }: { view: TaskView }) {
  const { project, task, detail, tasks, tasksById, canEdit } = view;
  const sectionProps = { projectId: project.id, taskId: task.id, canEdit };
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // What a locked task waits on matters more than anything else about it.
  const isLocked = isTaskLocked(task, tasksById);
  const blockedBy = <BlockedBySection view={view} onEdit={() => setIsPickerOpen(true)} />;

  return (
    <>
      <TaskHeading view={view} />
      <TaskNotices view={view} />
      {isLocked && blockedBy}
      <PropertiesSection view={view} hasHeader={isLocked} />
      {detail ? <StepsSection view={view} detail={detail} /> : <MissingDetailNotice view={view} />}
      <TaskDeliverablesSection {...sectionProps} />
      {detail && <RisksSection view={view} detail={detail} />}
      {!isLocked && blockedBy}
      <BlockingSection view={view} />
      <TaskOutputsSection {...sectionProps} />
      <TaskCommentsSection view={view} />
      {isPickerOpen && (
        <DependencyPickerSheet
          task={task}
          tasks={tasks}
          members={project.members}
          value={task.dependsOn}
          onSave={(dependsOn, initialIds) =>
            updateTask(task.id, { dependsOn, base: { dependsOn: initialIds } })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
