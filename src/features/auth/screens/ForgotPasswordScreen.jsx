import { AuthStep } from '../components/AuthStep';
import { EmailField } from '../components/EmailField';
import { forgotPasswordSchema } from '../schema';
import { useAuthForm } from '../useAuthForm';
import { useAuthRequests } from '../useAuthRequests';

export function ForgotPasswordScreen({ navigation, route }) {
  const requests = useAuthRequests();
  const authForm = useAuthForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await requests.requestPasswordReset(email);
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <AuthStep
      icon="lock-reset"
      title="Forgot your password?"
      message="We’ll e-mail you a code with which you can choose a new one."
      authForm={authForm}
      submitLabel="Send the code"
    >
      <EmailField isLast enterKeyHint="send" onSubmitEditing={authForm.submit} />
    </AuthStep>
  );
}
