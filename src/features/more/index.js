import { MoreScreen } from './MoreScreen';

export const moreFeature = {
  tabs: [{ key: 'More', title: 'More', icon: 'dots-grid', order: 50, Component: MoreScreen }],
};
