import { GettingStartedCard } from './GettingStartedCard';

export const gettingStartedFeature = {
  homeSections: [{ key: 'gettingStarted', order: -10, Component: GettingStartedCard }],
};
