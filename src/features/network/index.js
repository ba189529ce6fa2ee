import { BriefAcquaintancesSection } from './components/BriefAcquaintancesSection';
import { ConnectionsTab } from './components/ConnectionsTab';
import { EndName } from './components/EndName';
import { IntroductionsRow, NetworkMenuActions } from './components/menuRows';
import { getKindLabel } from './kinds';
import { ConnectionEditorScreen } from './screens/ConnectionEditorScreen';
import { IntroductionsScreen } from './screens/IntroductionsScreen';
import { NetworkScreen } from './screens/NetworkScreen';

const connectionsEntity = {
  name: 'connections',
  noun: 'connection',
  icon: 'link-variant',
  editorRoute: 'ConnectionEditor',
  getTitle: (connection) => connection.note || 'Connection',
  defaults: { note: '' },
  fields: {
    fromId: { label: 'From', Component: EndName },
    kind: { label: 'Kind', format: (kind) => getKindLabel(kind) },
    toId: { label: 'To', Component: EndName },
    note: { label: 'Note' },
  },
};

const tabs = [{ key: 'connections', order: 60, title: 'Connections', Component: ConnectionsTab }];
const menuActions = [{ key: 'network', order: 40, Component: NetworkMenuActions }];

export const networkFeature = {
  entities: [connectionsEntity],
  screens: {
    ConnectionEditor: ConnectionEditorScreen,
    Introductions: IntroductionsScreen,
    Network: NetworkScreen,
  },
  contactTabs: tabs,
  organizationTabs: tabs,
  contactMenuActions: menuActions,
  organizationMenuActions: menuActions,
  briefSections: [{ key: 'acquaintances', order: 25, Component: BriefAcquaintancesSection }],
  moreRows: [{ key: 'introductions', order: 75, group: 'insight', Component: IntroductionsRow }],
};
