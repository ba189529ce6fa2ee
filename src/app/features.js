import { aboutFeature } from '../features/about';
import { activitiesFeature } from '../features/activities';
import { adminFeature } from '../features/admin';
import { authFeature } from '../features/auth';
import { calendarFeature } from '../features/calendar';
import { campaignsFeature } from '../features/campaigns';
import { concernsFeature } from '../features/concerns';
import { contactsFeature } from '../features/contacts';
import { documentsFeature } from '../features/documents';
import { duplicatesFeature } from '../features/duplicates';
import { employmentsFeature } from '../features/employments';
import { exportsFeature } from '../features/exports';
import { externalLinksFeature } from '../features/externalLinks';
import { favoursFeature } from '../features/favours';
import { gettingStartedFeature } from '../features/gettingStarted';
import { historyFeature } from '../features/history';
import { homeFeature } from '../features/home';
import { importsFeature } from '../features/imports';
import { integrationsFeature } from '../features/integrations';
import { jobsFeature } from '../features/jobs';
import { mailFeature } from '../features/mail';
import { mapFeature } from '../features/map';
import { moreFeature } from '../features/more';
import { networkFeature } from '../features/network';
import { notificationsFeature } from '../features/notifications';
import { organizationsFeature } from '../features/organizations';
import { pendingChangesFeature } from '../features/pendingChanges';
import { plannerFeature } from '../features/planner';
import { printingFeature } from '../features/printing';
import { privacyFeature } from '../features/privacy';
import { queriesFeature } from '../features/queries';
import { relationsFeature } from '../features/relations';
import { remindersFeature } from '../features/reminders';
import { reportsFeature } from '../features/reports';
import { salesFeature } from '../features/sales';
import { searchFeature } from '../features/search';
import { settingsFeature } from '../features/settings';
import { socialFeature } from '../features/social';
import { templatesFeature } from '../features/templates';
import { trashFeature } from '../features/trash';
import { wordFeature } from '../features/word';

/**
 * What a feature adds to the app. Any other property is a list for the extension point of that
 * name; docs/architecture.md lists them.
 *
 * @typedef {object} Feature
 * @property {import('../sync/entities').EntityDefinition[]} [entities]
 * @property {Object<string, import('react').ComponentType>} [screens] By route name.
 * @property {Object<string, import('react').ComponentType>} [signedOutScreens] The first one opens.
 * @property {Object<string, string>} [links] The path after entente://, by route name.
 */

/** @type {Feature[]} */
export const features = [
  // One feature per line.
  authFeature,
  moreFeature,
  settingsFeature,
  pendingChangesFeature,
  homeFeature,
  relationsFeature,
  contactsFeature,
  organizationsFeature,
  employmentsFeature,
  concernsFeature,
  networkFeature,
  mapFeature,
  searchFeature,
  activitiesFeature,
  plannerFeature,
  salesFeature,
  remindersFeature,
  notificationsFeature,
  jobsFeature,
  documentsFeature,
  adminFeature,
  privacyFeature,
  aboutFeature,
  gettingStartedFeature,
  socialFeature,
  templatesFeature,
  mailFeature,
  favoursFeature,
  duplicatesFeature,
  externalLinksFeature,
  importsFeature,
  exportsFeature,
  queriesFeature,
  wordFeature,
  printingFeature,
  reportsFeature,
  calendarFeature,
  integrationsFeature,
  campaignsFeature,
  trashFeature,
  historyFeature,
];
