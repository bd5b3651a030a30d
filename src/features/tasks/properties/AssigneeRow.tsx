import User from 'lucide-react-native/icons/user';

import type { Schemas } from '../../../api/types';
import { UserAvatar } from '../../../ui';
import { findAssignee } from '../assignees';
import { AssigneeSheet } from '../AssigneeSheet';
import { PropertyRow } from './PropertyRow';

interface AssigneeRowProps {
  members: readonly Schemas['ProjectMember'][];
  value: string | null;
  onChange?: (assigneeId: string | null) => void;
}

export function AssigneeRow({ members, value, onChange }: AssigneeRowProps) {
  const assignee = findAssignee(members, value);
  return (
    <PropertyRow
      icon={User}
      title="Assignee"
      value={assignee?.displayName ?? null}
      placeholder={value === null ? 'Unassigned' : 'Former member'}
      valueLeading={assignee && <UserAvatar user={assignee} size={22} />}
      renderSheet={
        onChange &&
        ((sheetProps) => (
          <AssigneeSheet {...sheetProps} members={members} value={value} onChange={onChange} />
        ))
      }
    />
  );
}
