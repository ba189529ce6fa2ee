import { showErrorToast } from '../../../components';
import {
  Button,
  Card,
  ConfirmSheet,
  createThemedStyles,
  Inline,
  showToast,
  Stack,
  Text,
  useDisclosure,
} from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useApiClient } from '../../../sync';

/** The user's secret `address`, which is empty until an archive mailbox is connected. */
export function ArchiveAddressCard({ address, onChanged }) {
  const styles = useStyles();
  const apiClient = useApiClient();
  const { clipboard } = usePlatform();
  const confirmation = useDisclosure();

  async function copyAddress() {
    await clipboard.setText(address);
    showToast({ message: 'Address copied' });
  }

  async function replaceAddress() {
    confirmation.close();
    await apiClient.post('/mailboxes/archive-address');
    onChanged();
    showToast({ message: 'You have a new archive address' });
  }

  if (!address) {
    return (
      <Card>
        <Text color="textSecondary">
          Once an administrator has connected an archive mailbox, you get an address here to Bcc or
          forward mail to.
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <Stack gap="md">
        <Text variant="caption" color="textSecondary">
          Put it in Bcc, or forward mail to it, from Outlook or any other program. Keep it to
          yourself: what is sent to it is archived in your name.
        </Text>
        <Text variant="captionStrong" color="primary" selectable style={styles.address}>
          {address}
        </Text>
        <Inline gap="sm" wrap>
          <Button
            title="Copy"
            icon="content-copy"
            size="small"
            onPress={() => copyAddress().catch(showErrorToast)}
          />
          <Button title="Replace" size="small" variant="neutral" onPress={confirmation.open} />
        </Inline>
      </Stack>
      <ConfirmSheet
        visible={confirmation.isOpen}
        title="Replace your archive address?"
        message="Mail to the current address is no longer filed for you. Do this if someone else has seen it."
        confirmLabel="Replace"
        destructive
        onConfirm={() => replaceAddress().catch(showErrorToast)}
        onClose={confirmation.close}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  address: {
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
}));
