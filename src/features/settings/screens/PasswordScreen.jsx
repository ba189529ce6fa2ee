import { useState } from 'react';

import { FormScreen, FormTextField, OfflineState, useEditorForm } from '../../../components';
import {
  ErrorState,
  Header,
  Screen,
  ScreenScrollView,
  showToast,
  SkeletonList,
  Text,
} from '../../../design-system';
import { useApiClient } from '../../../sync';
import { NewPasswordField } from '../../auth';
import { usePasswordStatus } from '../queries';
import { changePasswordSchema, firstPasswordSchema } from '../schema';

export function PasswordScreen() {
  const { data, error, isFetching, refetch } = usePasswordStatus();
  // The form keeps its fields when the status changes under it, as it does on Save.
  const [openedStatus, setOpenedStatus] = useState(null);

  if (openedStatus) {
    return <PasswordForm hasPassword={openedStatus.hasPassword} />;
  }
  if (data && !isFetching && !error) {
    setOpenedStatus(data);
  }
  return (
    <Screen>
      <Header title="Password" />
      <ScreenScrollView>
        {error?.isNetworkError ? (
          <OfflineState message="Changing your password needs a connection." onRetry={refetch} />
        ) : null}
        {error?.isNetworkError === false ? (
          <ErrorState message={error.message} onRetry={refetch} />
        ) : null}
        {error ? null : <SkeletonList rowCount={2} />}
      </ScreenScrollView>
    </Screen>
  );
}

function PasswordForm({ hasPassword }) {
  const apiClient = useApiClient();
  const form = useEditorForm({
    schema: hasPassword ? changePasswordSchema : firstPasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function savePassword(values) {
    await apiClient.post('/auth/password', values, { idempotencyKey: null });
    showToast({ message: 'Password saved' });
  }

  return (
    <FormScreen title="Password" form={form} keepsDraft={false} onSubmit={savePassword}>
      <Text color="textSecondary">
        {hasPassword
          ? 'You stay signed in here. Your other devices will ask for the new password.'
          : 'You sign in with an e-mailed code. Choose a password to sign in without one.'}
      </Text>
      {hasPassword ? (
        <FormTextField
          name="currentPassword"
          label="Current password"
          type="password"
          icon="lock-outline"
          autoComplete="current-password"
        />
      ) : null}
      <NewPasswordField />
    </FormScreen>
  );
}
