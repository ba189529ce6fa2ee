import { LinkListener } from './LinkListener';
import { mergeFeatureProperty } from './mergeFeatureProperty';
import { RootStack } from './RootStack';

export function SignedOutNavigator({ features }) {
  const screens = mergeFeatureProperty(features, 'signedOutScreens');
  return (
    <RootStack screens={screens}>
      <LinkListener features={features} screens={screens} />
    </RootStack>
  );
}
