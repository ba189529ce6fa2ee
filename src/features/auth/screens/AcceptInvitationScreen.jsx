import { FormTextField } from '../../../components';
import { getRoleName } from '../../../utils/roles';
import { AuthStep } from '../components/AuthStep';
import { NewPasswordField } from '../components/NewPasswordField';
import { acceptInvitationSchema } from '../schema';
import { useAuthForm } from '../useAuthForm';
import { useAuthRequests } from '../useAuthRequests';

export function AcceptInvitationScreen({ route }) {
  const { code, serverUrl, invitation } = route.params;
  const requests = useAuthRequests(serverUrl);
  const authForm = useAuthForm({
    schema: acceptInvitationSchema,
    defaultValues: { name: invitation.name, password: '' },
    onSubmit: (values) => requests.acceptInvitation({ code, ...values }),
  });
  const roleName = getRoleName(invitation.role).toLowerCase();

  return (
    <AuthStep
      icon="account-group-outline"
      title={`Welcome to ${invitation.workspaceName}`}
      message={`You join as ${roleName}, and sign in with ${invitation.email}.`}
      authForm={authForm}
      submitLabel="Create my account"
    >
      <FormTextField
        name="name"
        label="Your name"
        type="name"
        icon="account-outline"
        autoComplete="name"
      />
      <NewPasswordField
        name="password"
        label="Choose a password"
        enterKeyHint="go"
        onSubmitEditing={authForm.submit}
      />
    </AuthStep>
  );
}
