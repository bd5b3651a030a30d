import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { Schemas } from '../../api/types';
import type { IconComponent } from '../../ui';

export type Destination =
  'task' | 'comments' | 'board' | 'project' | 'announcements' | 'deliverable' | 'friends';

export const NOTIFICATION_KINDS: Record<
  Schemas['NotificationKind'],
  { icon: IconComponent; destination: Destination }
> = {
  task_assigned: { icon: UserCheck, destination: 'task' },
  tasks_assigned: { icon: UserCheck, destination: 'board' },
  mentioned: { icon: AtSign, destination: 'comments' },
  due_tomorrow: { icon: CalendarClock, destination: 'task' },
  due_today: { icon: CalendarClock, destination: 'task' },
  task_unblocked: { icon: LockOpen, destination: 'task' },
  announcement_posted: { icon: Megaphone, destination: 'announcements' },
  added_to_project: { icon: FolderPlus, destination: 'project' },
  friend_requested: { icon: UserPlus, destination: 'friends' },
  deliverable_submitted: { icon: Package, destination: 'deliverable' },
  deliverable_sent_back: { icon: Undo2, destination: 'deliverable' },
};
