import type { Schemas } from '../../api/types';

/** The props of every section of the Settings tab. */
export interface SectionProps {
  project: Schemas['ProjectDetail'];
  isOwner: boolean;
  /** The user is the owner and the project is not archived. */
  canEdit: boolean;
}
