import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';

import { useProject } from '../../api/queries';
import type { Schemas } from '../../api/types';
import {
  GroupedItem,
  GroupedList,
  Icon,
  ModalSheet,
  Skeleton,
  SkeletonRows,
  UserAvatar,
} from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';

type Member = Schemas['ProjectMember'];

interface NewOwnerSheetProps {
  project: Schemas['ProjectListItem'];
  newOwnerId: string | undefined;
  onChange(newOwner: Member | undefined): void;
  onClose(): void;
}

export function NewOwnerSheet({ project, newOwnerId, onChange, onClose }: NewOwnerSheetProps) {
  const projectQuery = useProject(project.id);

  function getOptionProps(member: Member | undefined) {
    const checked = member?.userId === newOwnerId;
    return {
      role: 'radio' as const,
      checked,
      trailing: checked && <Icon icon={Check} color="selection" />,
      onPress() {
        onClose();
        onChange(member);
      },
    };
  }

  return (
    <ModalSheet
      visible
      title="Choose a new owner"
      subtitle={`${project.name} goes to them when you delete your account.`}
      onClose={onClose}
    >
      <QueryContent
        query={projectQuery}
        subject="this project"
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={2} />
          </Skeleton>
        }
      >
        {({ members }) => (
          <GroupedList>
            {members
              .filter(({ role }) => role === 'member')
              .map((member) => (
                <GroupedItem
                  key={member.userId}
                  title={member.displayName}
                  subtitle={member.jobTitle || undefined}
                  leading={<UserAvatar user={{ ...member, id: member.userId }} size={32} />}
                  {...getOptionProps(member)}
                />
              ))}
          </GroupedList>
        )}
      </QueryContent>
      <GroupedList>
        <GroupedItem
          variant="destructive"
          icon={Trash}
          title="No one: delete this project"
          {...getOptionProps(undefined)}
        />
      </GroupedList>
    </ModalSheet>
  );
}
