import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button, createThemedStyles, showToast, Text } from '../../../design-system';

const COOLDOWN_SECONDS = 30;

/** Asks for a new code, but not before the previous one has had time to arrive. */
export function ResendCodeButton({ authForm, onResend }) {
  const styles = useStyles();
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);

  useEffect(() => {
    if (remainingSeconds === 0) {
      return undefined;
    }
    const timeout = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timeout);
  }, [remainingSeconds]);

  async function resendCode() {
    await onResend();
    authForm.form.resetField('code');
    setRemainingSeconds(COOLDOWN_SECONDS);
    showToast({ message: 'A new code is on its way' });
  }

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <Text variant="caption" color="textSecondary" align="center">
          You can ask for a new code in {remainingSeconds} s
        </Text>
      </View>
    );
  }
  return (
    <Button
      title="Send a new code"
      variant="text"
      size="small"
      loading={authForm.pendingRequest === 'resend'}
      onPress={() => authForm.runRequest('resend', resendCode)}
    />
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
