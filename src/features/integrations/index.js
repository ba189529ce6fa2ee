import { IntegrationsRow, LiveLinkAction } from './components/entryPoints';
import { IntegrationsScreen } from './screens/IntegrationsScreen';
import { LiveLinkScreen } from './screens/LiveLinkScreen';

export const integrationsFeature = {
  screens: { Integrations: IntegrationsScreen, LiveLink: LiveLinkScreen },
  links: { Integrations: 'integrations' },
  moreRows: [{ key: 'integrations', order: 91, group: 'workspace', Component: IntegrationsRow }],
  queryActions: [{ key: 'liveLink', order: 60, Component: LiveLinkAction }],
};
