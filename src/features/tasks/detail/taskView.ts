import type { Schemas } from '../../../api/types';
import type { TasksById } from '../taskRules';

/** What every section of the task screen receives. */
export interface TaskView {
  project: Schemas['ProjectDetail'];
  /** The board's card, with any queued move applied. */
  task: Schemas['TaskCard'];
  /** Undefined until it is fetched, which offline it may never have been. */
  detail: Schemas['TaskDetail'] | undefined;
  tasks: readonly Schemas['TaskCard'][];
  tasksById: TasksById;
  criticalTaskIds: ReadonlySet<string>;
  canEdit: boolean;
}

/** The props of a section that needs the task's detail. */
export interface DetailSectionProps {
  view: TaskView;
  detail: Schemas['TaskDetail'];
}
