import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import {
  Banner,
  Button,
  Card,
  createThemedStyles,
  Header,
  IconTile,
  Screen,
  Stack,
  Text,
  useBottomInset,
} from '../../../design-system';

/** Keeps the button below the focused field above the keyboard. */
export const KEYBOARD_CLEARANCE = 120;

/** A screen after Sign-in with one short form. `authForm` is the result of useAuthForm. */
export function AuthStep({ icon, title, message, authForm, submitLabel, footer, children }) {
  const styles = useStyles();
  const marginBottom = useBottomInset();
  const { form, submit, pendingRequest, errorMessage } = authForm;

  return (
    <Screen>
      <Header />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Stack gap="sm" style={styles.introduction}>
          <IconTile icon={icon} tone="primary" size={56} style={styles.icon} />
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Stack>
        <Card style={[styles.card, { marginBottom }]}>
          <FormProvider {...form}>{children}</FormProvider>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button title={submitLabel} loading={pendingRequest === 'submit'} onPress={submit} />
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Card>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.xl, padding: spacing.screen },
  introduction: { paddingHorizontal: spacing.xs },
  icon: { marginBottom: spacing.sm },
  card: { gap: spacing.lg, padding: 20 },
  footer: { marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
