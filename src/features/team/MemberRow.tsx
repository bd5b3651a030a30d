import Ellipsis from 'lucide-react-native/icons/ellipsis';

import type { Schemas } from '../../api/types';
import { GroupedItem, Icon, Tag, UserAvatar } from '../../ui';

interface MemberRowProps {
  member: Schemas['ProjectMember'];
  /** Opens the member's menu. */
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps) {
  const { userId, displayName, role, jobTitle, skills } = member;
  return (
    <GroupedItem
      leading={<UserAvatar user={{ id: userId, displayName }} size={32} />}
      title={displayName}
      subtitle={[jobTitle, skills].filter(Boolean).join(' · ')}
      trailing={
        role === 'owner' ? (
          <Tag label="Owner" />
        ) : (
          onPress && <Icon icon={Ellipsis} color="foregroundLow" />
        )
      }
      onPress={onPress}
    />
  );
}
