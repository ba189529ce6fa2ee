import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '../../../components';
import {
  Banner,
  Button,
  Card,
  createThemedStyles,
  Inline,
  Stack,
  Text,
  useBottomInset,
  useDisclosure,
} from '../../../design-system';
import { useSession } from '../../../sync';
import { EmailField } from '../components/EmailField';
import { ServerLine, ServerSheet } from '../components/ServerLine';
import { SessionNotices } from '../components/SessionNotices';
import { SignInLayout } from '../components/SignInLayout';
import { signInSchema } from '../schema';
import { useAuthForm } from '../useAuthForm';
import { useAuthRequests } from '../useAuthRequests';

export function SignInScreen({ navigation }) {
  const styles = useStyles();
  const marginBottom = useBottomInset();
  const { serverUrl, user } = useSession();
  const requests = useAuthRequests();
  const serverSheet = useDisclosure();
  const { form, submit, runRequest, pendingRequest, errorMessage } = useAuthForm({
    schema: signInSchema,
    defaultValues: { email: user?.email ?? '', password: '' },
    onSubmit: requests.signInWithPassword,
  });
  const getEmail = () => form.getValues('email').trim();

  // A build without a default server asks for one at the first action.
  const requireServer = (action) => (serverUrl ? action : serverSheet.open);

  async function requestCode() {
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true })) {
      await runRequest('code', async () => {
        await requests.requestSignInCode(getEmail());
        navigation.navigate('SignInCode', { email: getEmail() });
      });
    }
  }

  return (
    <SignInLayout>
      <View style={[styles.content, { marginBottom }]}>
        <SessionNotices />
        <Card style={styles.card}>
          <Text role="heading" variant="heading">
            Sign in
          </Text>
          <FormProvider {...form}>
            <EmailField />
            <FormTextField
              name="password"
              label="Password"
              type="password"
              icon="lock-outline"
              autoComplete="current-password"
              enterKeyHint="go"
              isLast
              onSubmitEditing={requireServer(submit)}
            />
          </FormProvider>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Stack gap="sm" style={styles.actions}>
            <Button
              title="Sign in"
              loading={pendingRequest === 'submit'}
              onPress={requireServer(submit)}
            />
            <Button
              title="E-mail me a code"
              variant="secondary"
              loading={pendingRequest === 'code'}
              onPress={requireServer(requestCode)}
            />
            <Inline gap="xxs" justify="center" wrap>
              <Button
                title="Forgot password?"
                variant="text"
                size="small"
                onPress={requireServer(() =>
                  navigation.navigate('ForgotPassword', { email: getEmail() }),
                )}
              />
              <Button
                title="I have an invitation"
                variant="text"
                size="small"
                onPress={requireServer(() => navigation.navigate('Invitation'))}
              />
            </Inline>
          </Stack>
        </Card>
        <ServerLine />
      </View>
      <ServerSheet visible={serverSheet.isOpen} onClose={serverSheet.close} />
    </SignInLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.sm, padding: spacing.screen, paddingTop: 20 },
  card: { gap: spacing.md, padding: 20, paddingBottom: spacing.sm },
  actions: { marginTop: spacing.sm },
}));
