import { FormProvider } from 'react-hook-form';

import { showErrorToast, useEditorForm } from '../../../components';
import { Button, Sheet, Stack } from '../../../design-system';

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

  async function finishWith(operation) {
    try {
      await operation();
      onClose();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      footer={
        <>
          <Button
            title={submitLabel}
            loading={form.formState.isSubmitting}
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
