import { useState } from 'react';
import { View } from 'react-native';

import { showErrorToast, useOpenUrl } from '../../../components';
import {
  Button,
  Card,
  createThemedStyles,
  Inline,
  Section,
  SegmentedControl,
  showToast,
  Stack,
  Text,
} from '../../../design-system';
import { usePlatform } from '../../../platform';

/** The address of a link in the form that the chosen program takes, and the steps to add it there. */
export function LinkInstructions({ url, programs }) {
  const styles = useStyles();
  const { clipboard, share } = usePlatform();
  const openUrl = useOpenUrl();
  const [programIndex, setProgramIndex] = useState(0);
  const { getUrl, openLabel, steps } = programs[programIndex];
  const address = getUrl(url);
  const copyAddress = () =>
    clipboard.setText(address).then(() => showToast({ message: 'Address copied' }), showErrorToast);

  return (
    <Section title="Set it up">
      <Stack gap="sm">
        <SegmentedControl
          label="Program"
          options={programs.map(({ name }, index) => ({ value: index, label: name }))}
          value={programIndex}
          onChange={setProgramIndex}
        />
        <Card>
          <Stack gap="md">
            <View style={styles.address}>
              <Text variant="caption" color="textSecondary" numberOfLines={1} selectable>
                {address}
              </Text>
            </View>
            <Inline>
              <Button
                title="Copy"
                icon="content-copy"
                size="small"
                onPress={copyAddress}
                style={styles.fill}
              />
              <Button
                title="Share"
                icon="share-variant-outline"
                size="small"
                variant="secondary"
                onPress={() => share.shareText(address).catch(showErrorToast)}
                style={styles.fill}
              />
            </Inline>
            {openLabel ? (
              <Button
                title={openLabel}
                icon="open-in-new"
                size="small"
                variant="secondary"
                onPress={() => openUrl(address)}
              />
            ) : null}
            {steps.map((step, index) => (
              <Inline key={step} gap="md" align="flex-start">
                <View style={styles.stepNumber}>
                  <Text variant="badge" color="primary">
                    {index + 1}
                  </Text>
                </View>
                <Text style={styles.fill}>{step}</Text>
              </Inline>
            ))}
          </Stack>
        </Card>
      </Stack>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  fill: { flex: 1 },
  address: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.neutralContainer,
  },
  stepNumber: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
