import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { getErrorMessage } from '../../api';
import {
  Banner,
  Button,
  createThemedStyles,
  Header,
  IconButton,
  Screen,
  ScreenFooter,
  Text,
  useBottomInset,
  useHaptics,
} from '../../design-system';
import { DiscardSheet } from './DiscardSheet';
import { useFormDraft } from './useFormDraft';

// Keeps the focused field and its error above the footer, which rides on the keyboard.
const FOCUSED_FIELD_CLEARANCE = 124;

/**
 * An editor with Save above the keyboard. It asks before discarding changes and keeps a draft.
 *
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {(values: object) => Promise<*>} props.onSubmit Resolve to false to stay on the form. A
 *   thrown error is shown, with its `fieldErrors` under their fields.
 * @param {(result: *) => void} [props.onSaved] Goes back by default.
 * @param {() => Promise<boolean>} [props.onDelete] Adds a delete button; false stays on the form.
 * @param {string} [props.draftKey] Defaults to the route's name and parameters.
 * @param {boolean} [props.keepsDraft] Pass false for a form that holds a secret.
 */
export function FormScreen({ keepsDraft = true, ...props }) {
  return keepsDraft ? <FormScreenWithDraft {...props} /> : <FormScreenLayout {...props} />;
}

function FormScreenWithDraft({ draftKey, ...props }) {
  const route = useRoute();
  // `newId` differs each time that useCreateAndSelect opens the same form.
  const params = { ...route.params, newId: undefined };
  const draft = useFormDraft(props.form, draftKey ?? `${route.name}:${JSON.stringify(params)}`);
  return <FormScreenLayout draft={draft} {...props} />;
}

function FormScreenLayout({
  title,
  subtitle,
  form,
  draft,
  submitLabel = 'Save',
  submitIcon,
  submitVariant = 'primary',
  submitDisabled = false,
  deleteLabel = 'Delete',
  actions,
  footer,
  onSubmit,
  onSaved,
  onDelete,
  children,
}) {
  const navigation = useNavigation();
  const haptics = useHaptics();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { errors, isDirty, isSubmitting, submitCount } = useFormState({ control: form.control });
  const [submitError, setSubmitError] = useState(null);
  const [blockedAction, setBlockedAction] = useState(null);
  const isFinishing = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isFinishing.current) {
      draft?.discardDraft();
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  /** Runs a save or delete once at a time, and leaves the form when it succeeds. */
  async function finishWith(operation, leaveForm) {
    if (isFinishing.current) {
      return;
    }
    isFinishing.current = true;
    setSubmitError(null);
    try {
      const result = await operation();
      if (result === false) {
        isFinishing.current = false;
        return;
      }
      await draft?.discardDraft();
      haptics.trigger('success');
      leaveForm(result);
    } catch (error) {
      isFinishing.current = false;
      showSubmitError(error);
    }
  }

  function showSubmitError(error) {
    haptics.trigger('error');
    const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    fieldErrors.forEach(([name, message]) => form.setError(name, { message }));
    if (fieldErrors.length === 0) {
      setSubmitError(getErrorMessage(error));
    }
  }

  function goBackIfFocused() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const submitForm = form.handleSubmit(
    (values) => finishWith(() => onSubmit(values), onSaved ?? goBackIfFocused),
    () => haptics.trigger('error'),
  );

  async function discardChanges() {
    setBlockedAction(null);
    await draft?.discardDraft();
    navigation.dispatch(blockedAction);
  }

  return (
    <FormProvider {...form}>
      <Screen>
        <Header
          title={title}
          subtitle={subtitle}
          actions={
            <>
              {actions}
              {onDelete ? (
                <IconButton
                  icon="trash-can-outline"
                  label={deleteLabel}
                  onPress={() => finishWith(onDelete, goBackIfFocused)}
                />
              ) : null}
            </>
          }
        />
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {draft?.isRestored ? (
            <Banner
              icon="history"
              message="Your unsaved changes are back."
              actionLabel="Start over"
              onAction={draft.resetForm}
            />
          ) : null}
          {children}
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter>
            {submitError ? <Banner tone="danger" message={submitError} /> : null}
            {submitCount > 0 && Object.keys(errors).length > 0 ? (
              <Text variant="caption" color="danger" align="center">
                Check the marked fields first.
              </Text>
            ) : null}
            <Button
              title={submitLabel}
              icon={submitIcon}
              variant={submitVariant}
              loading={isSubmitting}
              disabled={submitDisabled}
              onPress={submitForm}
            />
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
        <DiscardSheet
          visible={blockedAction !== null}
          onConfirm={discardChanges}
          onClose={() => setBlockedAction(null)}
        />
      </Screen>
    </FormProvider>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  scrollView: { flex: 1 },
  content: {
    gap: 14,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
}));
