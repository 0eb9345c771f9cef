import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Landmark from 'lucide-react-native/icons/landmark';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

/** `route` is the tab's first screen, and `folders` hold the screens under it. */
export const TABS = [
  { name: 'calendar', icon: CalendarDays, route: 'index', folders: ['index', 'sessions', 'timetable'] },
  { name: 'students', icon: Users, route: 'students/index', folders: ['students'] },
  { name: 'payments', icon: Wallet, route: 'payments/index', folders: ['payments'] },
  { name: 'reports', icon: ChartColumn, route: 'reports/index', folders: ['reports'] },
  { name: 'club', icon: Landmark, route: 'club/index', folders: ['club'] },
] as const;

export type Tab = (typeof TABS)[number];

export const HOME: Tab = TABS[0];

export const isTabRoute = (route: string): boolean => TABS.some((tab) => tab.route === route);

export const tabOf = (route: string): Tab =>
  TABS.find(({ folders }) => folders.some((folder) => folder === route.split('/')[0])) ?? HOME;
