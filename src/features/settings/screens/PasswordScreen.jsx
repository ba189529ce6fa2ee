import { FormScreen, FormTextField, OfflineNotice, useEditorForm } from '../../../components';
import { showToast, Text } from '../../../design-system';
import { useApiClient, useIsOnline } from '../../../sync';
import { NewPasswordField } from '../../auth';
import { usePasswordStatus } from '../queries';
import { changePasswordSchema, firstPasswordSchema } from '../schema';

export function PasswordScreen() {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  // Only the first admin of a workspace can lack a password, so the form starts with both fields.
  const hasPassword = usePasswordStatus().data?.hasPassword ?? true;
  const form = useEditorForm({
    schema: hasPassword ? changePasswordSchema : firstPasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function savePassword(values) {
    await apiClient.post('/auth/password', values, { idempotencyKey: null });
    showToast({ message: 'Password saved' });
  }

  return (
    <FormScreen
      title="Password"
      form={form}
      keepsDraft={false}
      submitDisabled={!isOnline}
      onSubmit={savePassword}
    >
      <OfflineNotice message="Changing your password needs a connection." />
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
