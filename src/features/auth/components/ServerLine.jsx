import { useState } from 'react';

import { createHttpClient } from '../../../api';
import {
  Button,
  createThemedStyles,
  Inline,
  PressableScale,
  Sheet,
  Text,
  TextField,
  useDisclosure,
} from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useSession, useSessionActions } from '../../../sync';
import { formatServerUrl, parseServerUrl } from '../serverUrl';

/** Names the server that the app signs in to, and lets the user choose another. */
export function ServerLine() {
  const styles = useStyles();
  const { serverUrl } = useSession();
  const sheet = useDisclosure();

  return (
    <Inline gap="xs" justify="center">
      {serverUrl ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.address}>
          {formatServerUrl(serverUrl)} ·
        </Text>
      ) : null}
      <PressableScale onPress={sheet.open} style={styles.link}>
        <Text variant="captionStrong" color="primary">
          {serverUrl ? 'Change server' : 'Choose your server'}
        </Text>
      </PressableScale>
      <ServerSheet visible={sheet.isOpen} onClose={sheet.close} />
    </Inline>
  );
}

export function ServerSheet({ visible, onClose }) {
  return (
    <Sheet
      visible={visible}
      title="Your company’s server"
      subtitle="The address is in your invitation. Your administrator knows it too."
      onClose={onClose}
    >
      <ServerForm onSaved={onClose} />
    </Sheet>
  );
}

function ServerForm({ onSaved }) {
  const { config, network } = usePlatform();
  const { setServerUrl } = useSessionActions();
  const [text, setText] = useState(useSession().serverUrl);
  const [error, setError] = useState(null);
  const [isChecking, setIsChecking] = useState(false);

  async function saveServer() {
    const { serverUrl, error: parseError } = parseServerUrl(text, config);
    setError(parseError);
    if (!serverUrl) {
      return;
    }
    setIsChecking(true);
    try {
      await createHttpClient({ serverUrl, network })({ url: '/health' });
      await setServerUrl(serverUrl);
      onSaved();
    } catch {
      setError('No Entente server answers here. Check the address and your connection.');
      setIsChecking(false);
    }
  }

  return (
    <>
      <TextField
        label="Server address"
        icon="server-outline"
        placeholder="crm.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={saveServer}
      />
      <Button title="Use this server" loading={isChecking} onPress={saveServer} />
    </>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  address: { flexShrink: 1 },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
