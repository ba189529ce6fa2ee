import { PlannerScreen } from './screens/PlannerScreen';

export const plannerFeature = {
  tabs: [
    {
      key: 'Planner',
      order: 30,
      title: 'Planner',
      icon: 'calendar-blank-outline',
      Component: PlannerScreen,
    },
  ],
};
