import { View } from 'react-native';

import { OfflineBanner, useOpenUrl, usePickFile } from '../../../components';
import {
  Avatar,
  Banner,
  Button,
  Card,
  createThemedStyles,
  Header,
  Inline,
  ListRow,
  RowGroup,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
  Text,
} from '../../../design-system';
import { useIsOnline } from '../../../sync';
import { NetworkTile } from '../profiles/NetworkTile';

const EXPORT_PAGE_URL = 'https://www.linkedin.com/mypreferences/d/download-my-data';

const STEPS = [
  {
    title: 'Ask LinkedIn for your data',
    text: 'In Settings, open Data privacy and request the archive that includes connections.',
  },
  {
    title: 'Download it',
    text: 'LinkedIn e-mails you when it is ready, usually within a day.',
  },
  {
    title: 'Choose the file here',
    text: 'The ZIP file, or Connections.csv from inside it.',
  },
];

export function ExportInstructions({ isUploading, errorMessage, onChooseFile, onCancel }) {
  const styles = useStyles();
  const pickExport = usePickFile(['zip', 'csv'], onChooseFile);
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();

  return (
    <Screen>
      <Header title="Import from LinkedIn" />
      <ScreenScrollView>
        <OfflineBanner />
        <Card>
          <Inline gap="md">
            <NetworkTile network="linkedin" size={56} />
            <View style={styles.fill}>
              <Text variant="section">Bring your network along</Text>
              <Text variant="caption" color="textSecondary">
                Your team sees who you know, and each new import shows who changed jobs.
              </Text>
            </View>
          </Inline>
        </Card>
        <Section title="How to get your export">
          <RowGroup>
            {STEPS.map(({ title, text }, index) => (
              <ListRow
                key={title}
                leading={<Avatar name={String(index + 1)} shape="square" tone="primary" />}
                title={title}
                titleLines={2}
                subtitle={text}
                subtitleLines={5}
              />
            ))}
          </RowGroup>
        </Section>
        <Button
          variant="secondary"
          icon="open-in-new"
          title="Open LinkedIn’s export page"
          onPress={() => openUrl(EXPORT_PAGE_URL)}
        />
        <Banner
          tone="neutral"
          icon="shield-check-outline"
          message="You review everyone first. Entente keeps only the people you choose, and not the file."
        />
      </ScreenScrollView>
      <ScreenFooter>
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
        <Button
          icon="tray-arrow-up"
          title={isUploading ? 'Reading your connections' : 'Choose the file'}
          loading={isUploading}
          disabled={!isOnline}
          onPress={pickExport}
        />
        {isUploading ? <Button variant="neutral" title="Cancel" onPress={onCancel} /> : null}
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fill: { flex: 1, gap: spacing.xxs },
}));
