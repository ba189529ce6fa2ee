import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { showErrorToast, WorkspaceLogo } from '../../../components';
import { Button, Card, Inline, showToast, Stack, Text } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useAccount, useIsOnline, useWorkspace } from '../../../sync';

const LOGO_EXTENSIONS = ['png', 'jpg', 'jpeg', 'webp'];
const MAX_LOGO_SIZE_BYTES = 5 * 1024 * 1024;

/** Changes the logo at once, apart from the form around it. */
export function LogoCard() {
  const { documentPicker } = usePlatform();
  const { apiClient, storeRecords } = useAccount();
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const [pendingAction, setPendingAction] = useState(null);
  const isDisabled = !isOnline || pendingAction !== null;

  async function saveLogo(action, request, message) {
    setPendingAction(action);
    try {
      await storeRecords('workspaces', [await request]);
      showToast({ message });
    } catch (error) {
      showErrorToast(error);
    }
    setPendingAction(null);
  }

  async function uploadLogo() {
    const file = await documentPicker
      .pickFile({ extensions: LOGO_EXTENSIONS })
      .catch(showErrorToast);
    if (file?.sizeBytes > MAX_LOGO_SIZE_BYTES) {
      showToast({ message: `“${file.name}” is larger than 5 MB.`, tone: 'danger' });
    } else if (file) {
      const request = apiClient.upload('/workspace-logo', { method: 'PUT', file });
      await saveLogo('upload', request, 'Logo saved');
    }
  }

  const removeLogo = () => saveLogo('remove', apiClient.delete('/workspace-logo'), 'Logo removed');

  return workspace ? (
    <Card>
      <Inline gap="lg">
        <WorkspaceLogo workspace={workspace} size={72} />
        <Stack gap="sm" style={styles.controls}>
          <Text variant="caption" color="textSecondary">
            {isOnline
              ? 'Your logo is printed on proposals.'
              : 'Changing the logo needs a connection.'}
          </Text>
          <Inline gap="xs" wrap>
            <Button
              title={workspace.logo ? 'Change logo' : 'Add logo'}
              variant="secondary"
              size="small"
              loading={pendingAction === 'upload'}
              disabled={isDisabled}
              onPress={uploadLogo}
            />
            {workspace.logo ? (
              <Button
                title="Remove"
                aria-label="Remove logo"
                variant="neutral"
                size="small"
                disabled={isDisabled}
                onPress={removeLogo}
              />
            ) : null}
          </Inline>
        </Stack>
      </Inline>
    </Card>
  ) : null;
}

const styles = StyleSheet.create({ controls: { flex: 1 } });
