import type { Schemas } from '../../api/types';

/** What each of the Sprint tab's sheets receives. Mounting a sheet opens it. */
export interface SprintSheetProps {
  project: Schemas['ProjectDetail'];
  /** Every task of the project. */
  tasks: readonly Schemas['TaskCard'][];
  onClose: () => void;
}
