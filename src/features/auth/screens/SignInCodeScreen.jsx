import { AuthStep } from '../components/AuthStep';
import { CodeField } from '../components/CodeField';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { signInCodeSchema } from '../schema';
import { useAuthForm } from '../useAuthForm';
import { useAuthRequests } from '../useAuthRequests';

export function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const requests = useAuthRequests();
  const authForm = useAuthForm({
    schema: signInCodeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => requests.signInWithCode({ email, code }),
  });

  return (
    <AuthStep
      icon="email-fast-outline"
      title="Check your e-mail"
      message={`If ${email} has an account, we’ve sent it a code. It works for ten minutes.`}
      authForm={authForm}
      submitLabel="Sign in"
      footer={
        <ResendCodeButton authForm={authForm} onResend={() => requests.requestSignInCode(email)} />
      }
    >
      <CodeField isLast onComplete={authForm.submit} />
    </AuthStep>
  );
}
