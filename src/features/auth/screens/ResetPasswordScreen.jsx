import { AuthStep } from '../components/AuthStep';
import { CodeField } from '../components/CodeField';
import { NewPasswordField } from '../components/NewPasswordField';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { resetPasswordSchema } from '../schema';
import { useAuthForm } from '../useAuthForm';
import { useAuthRequests } from '../useAuthRequests';

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const requests = useAuthRequests();
  const authForm = useAuthForm({
    schema: resetPasswordSchema,
    defaultValues: { code: '', newPassword: '' },
    onSubmit: (values) => requests.resetPassword({ email, ...values }),
  });

  return (
    <AuthStep
      icon="lock-reset"
      title="Choose a new password"
      message={`If ${email} has an account, we’ve sent it a code. Your other devices will have to sign in again.`}
      authForm={authForm}
      submitLabel="Save and sign in"
      footer={
        <ResendCodeButton
          authForm={authForm}
          onResend={() => requests.requestPasswordReset(email)}
        />
      }
    >
      <CodeField onComplete={() => authForm.form.setFocus('newPassword')} />
      <NewPasswordField enterKeyHint="go" onSubmitEditing={authForm.submit} />
    </AuthStep>
  );
}
