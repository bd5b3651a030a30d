import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { IconSquare, OptionsSheet, type SheetOption, UserAvatar } from '../../ui';

export const AUTOMATIC_ASSIGNEE_LABEL = 'Best fit';
const AVATAR_SIZE = 32;

interface PlanAssigneeSheetProps {
  subtitle?: string;
  members: readonly Schemas['ProjectMember'][];
  workload: readonly Schemas['PlanWorkload'][];
  /** The assignee's user id, or null to let the scheduler choose. */
  value: string | null;
  onChange: (assigneeId: string | null) => void;
  onClose: () => void;
}

/** Mount it to open it. */
export function PlanAssigneeSheet({ members, workload, ...sheetProps }: PlanAssigneeSheetProps) {
  const dayCounts = new Map(workload.map(({ memberId, dayCount }) => [memberId, dayCount]));
  const options: SheetOption<string | null>[] = [
    ...members.map(({ userId, displayName, jobTitle, skills }) => ({
      value: userId,
      label: displayName,
      subtitle: [`${formatCount(dayCounts.get(userId) ?? 0, 'day')} of work`, skills || jobTitle]
        .filter(Boolean)
        .join(' · '),
      leading: <UserAvatar user={{ id: userId, displayName }} size={AVATAR_SIZE} />,
    })),
    {
      value: null,
      label: AUTOMATIC_ASSIGNEE_LABEL,
      subtitle: 'Planloom chooses by skills and free time',
      leading: <IconSquare icon={Sparkles} />,
    },
  ];
  return <OptionsSheet {...sheetProps} visible title="Assignee" options={options} />;
}
