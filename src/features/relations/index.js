import { RelationsScreen } from './screens/RelationsScreen';

export { CONCERN_MEMBERS_SQL } from './buildFilterCondition';
export { useConcernOptions } from './queries';

export const relationsFeature = {
  tabs: [
    {
      key: 'Relations',
      title: 'Relations',
      icon: 'account-multiple-outline',
      order: 20,
      Component: RelationsScreen,
    },
  ],
};
