import { RouteRow, useOpenUrl } from '../../../components';
import {
  createThemedStyles,
  Header,
  ListRow,
  Logo,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  Stack,
  Text,
} from '../../../design-system';
import { usePlatform } from '../../../platform';

const LOGO_SIZE = 72;

export function AboutScreen() {
  const styles = useStyles();
  const { config } = usePlatform();
  const openUrl = useOpenUrl();

  return (
    <Screen>
      <Header title="About" />
      <ScreenScrollView>
        <Stack gap="xs" style={styles.identity}>
          <Logo size={LOGO_SIZE} />
          <Text variant="title" style={styles.name}>
            Entente
          </Text>
          <Text color="textSecondary">Every relationship, remembered.</Text>
          <Text variant="caption" color="textTertiary">
            Version {config.appVersion}
          </Text>
        </Stack>
        <Section title="Credits">
          <RowGroup>
            <ListRow
              icon="map-marker-outline"
              tone="info"
              title="GeoNames"
              subtitle="Towns and postcodes on the map, shortened for this app. Licensed CC BY 4.0."
              subtitleLines={3}
              showChevron
              onPress={() => openUrl('https://www.geonames.org')}
            />
            <ListRow
              icon="shape-outline"
              tone="success"
              title="Pictogrammers"
              subtitle="Material Design Icons. Licensed Apache 2.0."
              subtitleLines={3}
              showChevron
              onPress={() => openUrl('https://pictogrammers.com')}
            />
            <RouteRow
              icon="scale-balance"
              tone="primary"
              title="Open-source licences"
              subtitle="The fonts and libraries that Entente is built on"
              subtitleLines={3}
              route="Licences"
            />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  identity: { alignItems: 'center', paddingVertical: spacing.xl },
  name: { marginTop: spacing.sm },
}));
