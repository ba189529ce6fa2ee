import { useEffect, useState } from 'react';

import { Button, showToast } from '../../../design-system';

const COOLDOWN_SECONDS = 30;

/** Asks for a new code, but not before the previous one has had time to arrive. */
export function ResendCodeButton({ authForm, onResend }) {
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

  return (
    <Button
      title={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      variant="text"
      size="small"
      disabled={remainingSeconds > 0}
      loading={authForm.pendingRequest === 'resend'}
      onPress={() => authForm.runRequest('resend', resendCode)}
    />
  );
}
