import { FormProvider } from 'react-hook-form';

import { DiscardSheet, showErrorToast, useEditorForm } from '../../../components';
import { Button, Sheet, Stack, useDisclosure } from '../../../design-system';

/** A short form in a sheet that is open while mounted, and closes once `onSubmit` has resolved. */
export function FormSheet({
  schema,
  defaultValues,
  submitLabel = 'Save',
  onSubmit,
  onRemove,
  onClose,
  children,
  ...sheetProps
}) {
  const form = useEditorForm({ schema, defaultValues });
  const { isDirty, isSubmitting } = form.formState;
  const discardSheet = useDisclosure();

  async function finishWith(operation) {
    try {
      await operation();
      onClose();
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (discardSheet.isOpen) {
    return <DiscardSheet visible onConfirm={onClose} onClose={discardSheet.close} />;
  }
  return (
    <Sheet
      visible
      onClose={isDirty ? discardSheet.open : onClose}
      footer={
        <>
          <Button
            title={submitLabel}
            loading={isSubmitting}
            onPress={form.handleSubmit((values) => finishWith(() => onSubmit(values)))}
          />
          {onRemove ? (
            <Button title="Remove" variant="dangerSecondary" onPress={() => finishWith(onRemove)} />
          ) : null}
        </>
      }
      {...sheetProps}
    >
      <FormProvider {...form}>
        <Stack>{children}</Stack>
      </FormProvider>
    </Sheet>
  );
}
