import { requireAdmin } from '../admin';
import { ExternalLinksRow } from './components/ExternalLinksRow';
import { LinksQuickAction, SaleLinkActions } from './components/recordLinks';
import { RECORD_TYPES } from './linkFields';
import { ExternalLinkEditorScreen } from './screens/ExternalLinkEditorScreen';
import { ExternalLinksScreen } from './screens/ExternalLinksScreen';
import { WebPageScreen } from './screens/WebPageScreen';

const externalLinksEntity = {
  name: 'external-links',
  noun: 'link',
  icon: 'open-in-new',
  editorRoute: 'ExternalLinkEditor',
  getTitle: (link) => link.name,
  fields: {
    name: { label: 'Name' },
    appliesTo: { label: 'Shown on', format: (type) => RECORD_TYPES[type].label },
    urlTemplate: { label: 'Address' },
  },
};

const quickActions = [{ key: 'externalLinks', order: 70, Component: LinksQuickAction }];

export const externalLinksFeature = {
  entities: [externalLinksEntity],
  screens: {
    ExternalLinks: requireAdmin(ExternalLinksScreen),
    ExternalLinkEditor: requireAdmin(ExternalLinkEditorScreen),
    WebPage: WebPageScreen,
  },
  adminRows: [{ key: 'externalLinks', order: 40, Component: ExternalLinksRow }],
  contactQuickActions: quickActions,
  organizationQuickActions: quickActions,
  saleMenuActions: [{ key: 'externalLinks', order: 70, Component: SaleLinkActions }],
};
