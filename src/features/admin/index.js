import { AdminRow } from './components/AdminRow';
import { requireAdmin } from './components/requireAdmin';
import { ActivityTypesRow, LabelsRow, UsersRow } from './components/workspaceRows';
import { ActivityTypeEditorScreen } from './screens/ActivityTypeEditorScreen';
import { ActivityTypesScreen } from './screens/ActivityTypesScreen';
import { AdminScreen } from './screens/AdminScreen';
import { DeactivateUserScreen } from './screens/DeactivateUserScreen';
import { InviteUserScreen } from './screens/InviteUserScreen';
import { LabelEditorScreen } from './screens/LabelEditorScreen';
import { LabelsScreen } from './screens/LabelsScreen';
import { UserScreen } from './screens/UserScreen';
import { UsersScreen } from './screens/UsersScreen';
import { WorkspaceEditorScreen } from './screens/WorkspaceEditorScreen';

export { requireAdmin };

export const adminFeature = {
  screens: {
    Admin: requireAdmin(AdminScreen),
    Users: requireAdmin(UsersScreen),
    User: requireAdmin(UserScreen),
    InviteUser: requireAdmin(InviteUserScreen),
    DeactivateUser: requireAdmin(DeactivateUserScreen),
    WorkspaceEditor: requireAdmin(WorkspaceEditorScreen),
    RecordLabels: requireAdmin(LabelsScreen),
    LabelEditor: requireAdmin(LabelEditorScreen),
    ActivityTypes: requireAdmin(ActivityTypesScreen),
    ActivityTypeEditor: requireAdmin(ActivityTypeEditorScreen),
  },
  moreRows: [{ key: 'admin', order: 90, group: 'workspace', Component: AdminRow }],
  adminRows: [
    { key: 'users', order: 10, Component: UsersRow },
    { key: 'labels', order: 20, Component: LabelsRow },
    { key: 'activityTypes', order: 30, Component: ActivityTypesRow },
  ],
};
