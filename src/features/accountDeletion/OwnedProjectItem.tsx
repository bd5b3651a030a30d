import Crown from 'lucide-react-native/icons/crown';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { GroupedItem } from '../../ui';
import { NewOwnerSheet } from './NewOwnerSheet';

interface OwnedProjectItemProps {
  project: Schemas['ProjectListItem'];
  /** Undefined if the project is deleted with the account. */
  newOwner: Schemas['ProjectMember'] | undefined;
  disabled: boolean;
  onChange(newOwner: Schemas['ProjectMember'] | undefined): void;
}

export function OwnedProjectItem({ project, newOwner, disabled, onChange }: OwnedProjectItemProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const taskCount = formatCount(project.taskCount, 'task');
  if (project.memberCount === 1 && !newOwner) {
    return <GroupedItem icon={Folder} title={project.name} value={taskCount} />;
  }
  const teammateCount = formatCount(project.memberCount - 1, 'teammate');
  return (
    <>
      <GroupedItem
        icon={newOwner ? Crown : Folder}
        iconColor={newOwner && 'statusDone'}
        title={project.name}
        subtitle={newOwner ? `Goes to ${newOwner.displayName}` : `${taskCount} · ${teammateCount}`}
        value={newOwner ? 'Change' : 'Transfer'}
        valueColor="selection"
        disabled={disabled}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <NewOwnerSheet
          project={project}
          newOwnerId={newOwner?.userId}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
