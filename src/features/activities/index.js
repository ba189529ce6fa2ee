import { ActivityPromptHost } from './components/ActivityPromptHost';
import {
  ActivityCreateActions,
  CallQuickAction,
  LogQuickAction,
  PlanQuickAction,
} from './components/quickActions';
import { ContactTimeline, OrganizationTimeline } from './components/Timeline';
import { ActivityDetailScreen } from './screens/ActivityDetailScreen';
import { ActivityEditorScreen } from './screens/ActivityEditorScreen';

export { ACTIVITY_TYPES, getActivityType } from './activityTypes';
export { ActivityRow } from './components/ActivityRow';
export { Timeline } from './components/Timeline';
export {
  formatRelationNames,
  formatReminder,
  getColleagueName,
  joinDetails,
} from './formatActivity';
export {
  combineDayAndMinute,
  formatTimeRange,
  getDayRange,
  getDefaultStart,
  getEndDate,
  getMinuteOfDay,
} from './schedule';
export {
  ACTIVITY_ENTITIES,
  combineConditions,
  createOwnerCondition,
  createStartCondition,
  OPEN_CONDITION,
  selectActivities,
  selectActivityPage,
} from './selectActivities';
export { useEmployerId } from './queries';
export { useActivityActions } from './useActivityActions';
export { useNow } from './useNow';

const quickActions = [
  { key: 'call', order: 10, Component: CallQuickAction },
  { key: 'plan', order: 40, Component: PlanQuickAction },
  { key: 'log', order: 45, Component: LogQuickAction },
];

export const activitiesFeature = {
  screens: { ActivityDetail: ActivityDetailScreen, ActivityEditor: ActivityEditorScreen },
  links: { ActivityDetail: 'activities/:id' },
  services: [{ key: 'activityPrompt', Component: ActivityPromptHost }],
  createActions: [{ key: 'activities', order: 10, Component: ActivityCreateActions }],
  contactQuickActions: quickActions,
  organizationQuickActions: quickActions,
  contactTabs: [{ key: 'timeline', order: 15, title: 'Timeline', Component: ContactTimeline }],
  organizationTabs: [
    { key: 'timeline', order: 15, title: 'Timeline', Component: OrganizationTimeline },
  ],
};
