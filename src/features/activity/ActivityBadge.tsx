import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import IterationCw from 'lucide-react-native/icons/iteration-cw';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { corners } from '../../theme';
import { createStyles, Icon, type IconComponent, StatusSymbol } from '../../ui';
import type { ActivitySymbol } from './activitySentences';

type IconSymbol = Exclude<ActivitySymbol, Schemas['TaskStatus']>;

const ICONS: Record<IconSymbol, IconComponent> = {
  project: LayoutDashboard,
  member: Users,
  schedule: CalendarClock,
  sprint: IterationCw,
  creation: Plus,
  edit: Pencil,
  deletion: Trash,
  assignment: UserCheck,
  comment: MessageSquare,
  output: Paperclip,
  announcement: Megaphone,
  deliverable: Package,
};

function isIconSymbol(symbol: ActivitySymbol): symbol is IconSymbol {
  return symbol in ICONS;
}

/** The event's symbol, over the corner of its actor's avatar. */
export function ActivityBadge({ symbol }: { symbol: ActivitySymbol }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {isIconSymbol(symbol) ? (
        <Icon icon={ICONS[symbol]} size={12} />
      ) : (
        <StatusSymbol status={symbol} size={13} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    ...corners.full,
    position: 'absolute',
    right: -7,
    bottom: -7,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.layer0,
  },
}));
