import { useProject } from '../../api/queries';
import { SectionHeader } from '../../ui';
import { UnloadedRow } from '../connectivity/UnloadedRow';
import { useTaskOutputs } from './outputs/outputQueries';
import { OutputsSection } from './outputs/OutputsSection';
import type { TaskSectionProps } from './TaskDeliverablesSection';

export function TaskOutputsSection({ projectId, taskId, canEdit }: TaskSectionProps) {
  const { data: project } = useProject(projectId);
  const query = useTaskOutputs(projectId, taskId);

  if (!project || !query.data) {
    return (
      <>
        <SectionHeader label="Outputs" />
        <UnloadedRow query={query} subject="outputs" />
      </>
    );
  }
  return (
    <OutputsSection
      project={project}
      parent={{ kind: 'task', id: taskId }}
      outputs={query.data.outputs}
      canAdd={canEdit}
      isReadOnly={project.archived}
    />
  );
}
