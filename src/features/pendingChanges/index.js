import { ConflictPrompt } from './components/ConflictPrompt';
import { PendingChangesRow } from './components/PendingChangesRow';
import { PendingChangesScreen } from './screens/PendingChangesScreen';

export const pendingChangesFeature = {
  screens: { PendingChanges: PendingChangesScreen },
  links: { PendingChanges: 'pending-changes' },
  services: [{ key: 'conflictPrompt', Component: ConflictPrompt }],
  moreRows: [
    { key: 'pendingChanges', order: 95, group: 'workspace', Component: PendingChangesRow },
  ],
};
