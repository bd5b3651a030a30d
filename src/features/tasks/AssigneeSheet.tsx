import type { Schemas } from '../../api/types';
import { OptionsSheet, type SheetOption, UserAvatar } from '../../ui';

const AVATAR_SIZE = 28;

interface AssigneeSheetProps {
  visible: boolean;
  members: readonly Schemas['ProjectMember'][];
  /** The assignee's user id, null for nobody, or undefined to mark no option. */
  value: string | null | undefined;
  onChange: (assigneeId: string | null) => void;
  onClose: () => void;
}

export function AssigneeSheet({ members, ...sheetProps }: AssigneeSheetProps) {
  const options: SheetOption<string | null>[] = [
    ...members.map(({ userId, displayName, jobTitle, skills }) => ({
      value: userId,
      label: displayName,
      subtitle: [jobTitle, skills].filter(Boolean).join(' · '),
      leading: <UserAvatar user={{ id: userId, displayName }} size={AVATAR_SIZE} />,
    })),
    { value: null, label: 'Unassigned', leading: <UserAvatar user={null} size={AVATAR_SIZE} /> },
  ];
  return <OptionsSheet {...sheetProps} title="Assignee" options={options} />;
}
