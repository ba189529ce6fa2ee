import { OfflineBanner, RouteRow, showErrorToast, useAppearance } from '../../../components';
import {
  Header,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  SegmentedControl,
  Stack,
  Text,
} from '../../../design-system';
import { useExtensions } from '../../../extensions';
import { usePlatform } from '../../../platform';
import { useCurrentUser, usePreferences, useSession } from '../../../sync';
import { joinParts } from '../../../utils/format';
import { formatServerUrl } from '../../auth';
import { SignOutButton } from '../components/SignOutButton';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
  const { config } = usePlatform();
  const { serverUrl } = useSession();
  const { appearance, setAppearance } = useAppearance();
  const user = useCurrentUser();
  const preferences = usePreferences();
  const featureRows = useExtensions('settingsRows');

  return (
    <Screen>
      <Header title="Settings" />
      <ScreenScrollView>
        <OfflineBanner />
        <RowGroup>
          <RouteRow
            icon="account-clock-outline"
            tone="warning"
            title="Out of touch after"
            subtitle={`${preferences.attentionThresholdDays} days without contact`}
            route="AttentionThreshold"
          />
          {featureRows.map(({ key, Component }) => (
            <Component key={key} />
          ))}
        </RowGroup>
        <Section title="Appearance">
          <SegmentedControl
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={(value) => setAppearance(value).catch(showErrorToast)}
          />
        </Section>
        <Section title="Account">
          <RowGroup>
            <RouteRow icon="account-outline" title="Profile" subtitle={user.name} route="Profile" />
            <RouteRow
              icon="lock-outline"
              title="Password"
              subtitle="Choose a new one"
              route="Password"
            />
            <RouteRow
              icon="cellphone"
              title="Devices"
              subtitle="Where you’re signed in"
              route="Devices"
            />
          </RowGroup>
        </Section>
        <Stack gap="md">
          <SignOutButton />
          <Text variant="caption" color="textTertiary" align="center">
            {joinParts(`Entente ${config.appVersion}`, formatServerUrl(serverUrl))}
          </Text>
        </Stack>
      </ScreenScrollView>
    </Screen>
  );
}
