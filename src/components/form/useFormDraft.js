import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useDraft } from '../../sync';
import { pickChangedFields } from '../../utils/pickChangedFields';

const SAVE_DELAY_MS = 400;

function logDraftError(error) {
  console.error('storing a form draft failed', error);
}

/**
 * Stores the changed fields of `form` under `draftKey`, and puts them back when the same form
 * opens again. `discardDraft` removes the draft and stops storing.
 */
export function useFormDraft(form, draftKey) {
  const { draft, saveDraft, clearDraft } = useDraft(draftKey);
  const [isRestored, setIsRestored] = useState(false);
  const isDiscarded = useRef(false);

  useEffect(() => {
    if (draft) {
      form.reset({ ...form.getValues(), ...draft }, { keepDefaultValues: true });
      setIsRestored(true);
    }
  }, [draft, form]);

  useEffect(() => {
    let timeout = null;

    function storeDraft() {
      clearTimeout(timeout);
      timeout = null;
      if (!isDiscarded.current) {
        const changedValues = pickChangedFields(form.formState.defaultValues, form.getValues());
        const hasChanges = Object.keys(changedValues).length > 0;
        saveDraft(hasChanges ? changedValues : null).catch(logDraftError);
      }
    }

    function flushDraft() {
      if (timeout) {
        storeDraft();
      }
    }

    const formSubscription = form.watch(() => {
      clearTimeout(timeout);
      timeout = setTimeout(storeDraft, SAVE_DELAY_MS);
    });
    // The system may end a backgrounded app before the timeout runs.
    const appStateSubscription = AppState.addEventListener('change', flushDraft);
    return () => {
      flushDraft();
      formSubscription.unsubscribe();
      appStateSubscription.remove();
    };
  }, [form, saveDraft]);

  return {
    isRestored,
    resetForm() {
      form.reset();
      setIsRestored(false);
    },
    discardDraft() {
      isDiscarded.current = true;
      return clearDraft().catch(logDraftError);
    },
  };
}
