import { OutOfTouchSection } from './components/OutOfTouchSection';
import { OverdueSection } from './components/OverdueSection';
import { SummaryCards } from './components/SummaryCards';
import { TodaySection } from './components/TodaySection';
import { HomeScreen } from './screens/HomeScreen';
import { OutOfTouchContactsScreen } from './screens/OutOfTouchContactsScreen';
import { OverdueActivitiesScreen } from './screens/OverdueActivitiesScreen';

export const homeFeature = {
  tabs: [{ key: 'Home', order: 0, title: 'Home', icon: 'home-outline', Component: HomeScreen }],
  screens: {
    OverdueActivities: OverdueActivitiesScreen,
    OutOfTouchContacts: OutOfTouchContactsScreen,
  },
  homeSections: [
    { key: 'summary', order: 0, Component: SummaryCards },
    { key: 'today', order: 10, Component: TodaySection },
    { key: 'overdue', order: 20, Component: OverdueSection },
    { key: 'outOfTouch', order: 50, Component: OutOfTouchSection },
  ],
};
