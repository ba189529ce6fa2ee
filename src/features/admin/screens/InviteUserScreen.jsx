import { FormScreen, FormTextField, useEditorForm } from '../../../components';
import { Banner, showToast } from '../../../design-system';
import { useApiClient, useIsOnline } from '../../../sync';
import { FormRoleField } from '../components/FormRoleField';
import { invitationSchema } from '../schema';

export function InviteUserScreen() {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const form = useEditorForm({
    schema: invitationSchema,
    defaultValues: { email: '', name: '', role: 'sales' },
  });

  async function sendInvitation(values) {
    const invitation = await apiClient.post('/invitations', values);
    showToast({ message: `Invitation sent to ${invitation.email}` });
  }

  return (
    <FormScreen
      title="Invite a colleague"
      form={form}
      submitLabel="Send invitation"
      submitIcon="send-outline"
      submitDisabled={!isOnline}
      onSubmit={sendInvitation}
    >
      {isOnline ? null : (
        <Banner tone="warning" icon="cloud-off-outline" message="Inviting needs a connection." />
      )}
      <FormTextField
        name="email"
        label="E-mail"
        type="email"
        icon="email-outline"
        hint="They get a code that works for seven days."
      />
      <FormTextField
        name="name"
        label="Name"
        type="name"
        icon="account-outline"
        placeholder="Optional"
        isLast
      />
      <FormRoleField />
    </FormScreen>
  );
}
