import { Extensions } from '../extensions';
import { IncomingShareListener } from './IncomingShareListener';
import { LinkListener } from './LinkListener';
import { MainTabs } from './MainTabs';
import { mergeFeatureProperty } from './mergeFeatureProperty';
import { RootStack } from './RootStack';

export function SignedInNavigator({ features }) {
  const screens = { Main: MainTabs, ...mergeFeatureProperty(features, 'screens') };
  return (
    <RootStack screens={screens}>
      <LinkListener features={features} screens={screens} />
      <IncomingShareListener />
      <Extensions name="services" />
    </RootStack>
  );
}
