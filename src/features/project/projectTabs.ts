import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import History from 'lucide-react-native/icons/history';
import IterationCw from 'lucide-react-native/icons/iteration-cw';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings2 from 'lucide-react-native/icons/settings-2';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ComponentType } from 'react';

import type { IconComponent } from '../../ui';
import { ActivityTab } from '../activity/ActivityTab';
import { KanbanTab } from '../board/KanbanTab';
import { CalendarTab } from '../calendar/CalendarTab';
import { GanttTab } from '../gantt/GanttTab';
import { OverviewTab } from '../overview/OverviewTab';
import { SettingsTab } from '../settings/SettingsTab';
import { SprintTab } from '../sprints/SprintTab';

interface ProjectTab {
  /** The route's `tab` parameter. */
  value: string;
  label: string;
  icon: IconComponent;
  /** Fills the screen below the header, once the project has loaded. */
  Content: ComponentType<{ projectId: string }>;
}

/** In the order Overview, Kanban, Gantt, Sprint, Calendar, Activity, Settings. */
export const PROJECT_TABS: readonly [ProjectTab, ...ProjectTab[]] = [
  { value: 'overview', label: 'Overview', icon: LayoutDashboard, Content: OverviewTab },
  { value: 'kanban', label: 'Kanban', icon: SquareKanban, Content: KanbanTab },
  { value: 'gantt', label: 'Gantt', icon: ChartGantt, Content: GanttTab },
  { value: 'sprint', label: 'Sprint', icon: IterationCw, Content: SprintTab },
  { value: 'calendar', label: 'Calendar', icon: CalendarDays, Content: CalendarTab },
  { value: 'activity', label: 'Activity', icon: History, Content: ActivityTab },
  { value: 'settings', label: 'Settings', icon: Settings2, Content: SettingsTab },
];
