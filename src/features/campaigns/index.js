import {
  AddContactAction,
  AddSelectionAction,
  CampaignsRow,
  StartCampaignAction,
} from './components/campaignActions';
import { ContactCampaignsTab } from './components/ContactCampaignsTab';
import { OptOutSection } from './components/OptOutSection';
import { CampaignDetailScreen } from './screens/CampaignDetailScreen';
import { CampaignEditorScreen } from './screens/CampaignEditorScreen';
import { CampaignFollowUpScreen } from './screens/CampaignFollowUpScreen';
import { CampaignLaunchScreen } from './screens/CampaignLaunchScreen';
import { CampaignMembersScreen } from './screens/CampaignMembersScreen';
import { CampaignPreviewScreen } from './screens/CampaignPreviewScreen';
import { CampaignsScreen } from './screens/CampaignsScreen';
import { CAMPAIGN_ICON, CAMPAIGN_STATUSES } from './statuses';

export { calculateResponseRate, getCounts, MEMBER_STATUSES } from './statuses';

const campaignsEntity = {
  name: 'campaigns',
  noun: 'campaign',
  icon: CAMPAIGN_ICON,
  editorRoute: 'CampaignEditor',
  getTitle: (campaign) => campaign.name,
  defaults: {
    description: '',
    endDate: null,
    status: 'draft',
    queryId: null,
    templateId: null,
    mailingStatus: 'none',
    pauseReason: '',
    launchedAt: null,
    counts: {},
    skipCounts: {},
  },
  fields: {
    name: { label: 'Name' },
    description: { label: 'Goal' },
    startDate: { label: 'Start date', type: 'date' },
    endDate: { label: 'End date', type: 'date' },
    status: { label: 'Status', format: (status) => CAMPAIGN_STATUSES[status].label },
    queryId: { label: 'Query', entity: 'queries' },
    templateId: { label: 'E-mail template', entity: 'templates' },
    ownerId: { label: 'Owner', entity: 'users' },
  },
};

export const campaignsFeature = {
  entities: [campaignsEntity],
  screens: {
    Campaigns: CampaignsScreen,
    CampaignDetail: CampaignDetailScreen,
    CampaignEditor: CampaignEditorScreen,
    CampaignFollowUp: CampaignFollowUpScreen,
    CampaignLaunch: CampaignLaunchScreen,
    CampaignMembers: CampaignMembersScreen,
    CampaignPreview: CampaignPreviewScreen,
  },
  links: { Campaigns: 'campaigns', CampaignDetail: 'campaigns/:id' },
  moreRows: [{ key: 'campaigns', order: 40, group: 'marketing', Component: CampaignsRow }],
  contactTabs: [
    { key: 'campaigns', order: 70, title: 'Campaigns', Component: ContactCampaignsTab },
  ],
  contactInfoSections: [{ key: 'optOut', order: 70, Component: OptOutSection }],
  contactMenuActions: [{ key: 'campaign', order: 45, Component: AddContactAction }],
  selectionActions: [{ key: 'campaign', order: 10, Component: AddSelectionAction }],
  queryActions: [{ key: 'campaign', order: 10, Component: StartCampaignAction }],
  notificationKinds: [
    {
      key: 'campaign_mailing',
      order: 70,
      title: 'Mailings',
      description: 'When a mailing that you launched is finished or interrupted',
      icon: CAMPAIGN_ICON,
      tone: 'primary',
    },
  ],
  notificationRoutes: [{ key: 'campaigns', route: 'CampaignDetail' }],
};
