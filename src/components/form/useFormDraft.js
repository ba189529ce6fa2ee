import { useContext, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useDraft } from '../../sync';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { BaseVersionContext } from './BaseVersionContext';

const SAVE_DELAY_MS = 400;

function logDraftError(error) {
  console.error('storing a form draft failed', error);
}

/**
 * Stores the changed fields of `form` under `draftKey`, with the `updatedAt` of the record that they
 * were typed against, and puts both back when the same form opens again. `discardDraft` removes the
 * draft and stops storing.
 */
export function useFormDraft(form, draftKey) {
  const { draft, saveDraft, clearDraft } = useDraft(draftKey);
  const [isRestored, setIsRestored] = useState(false);
  const isDiscarded = useRef(false);
  const baseVersion = useContext(BaseVersionContext);
  const baseUpdatedAt = useRef(baseVersion?.openedUpdatedAt);

  useEffect(() => {
    if (draft) {
      baseUpdatedAt.current = draft.baseUpdatedAt;
      baseVersion?.setBaseUpdatedAt(draft.baseUpdatedAt);
      form.reset({ ...form.getValues(), ...draft.values }, { keepDefaultValues: true });
      setIsRestored(true);
    }
  }, [baseVersion, draft, form]);

  useEffect(() => {
    let timeout = null;

    function storeDraft() {
      clearTimeout(timeout);
      timeout = null;
      if (!isDiscarded.current) {
        const values = pickChangedFields(form.formState.defaultValues, form.getValues());
        const nextDraft = { values, baseUpdatedAt: baseUpdatedAt.current };
        saveDraft(Object.keys(values).length > 0 ? nextDraft : null).catch(logDraftError);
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
      baseUpdatedAt.current = baseVersion?.openedUpdatedAt;
      baseVersion?.setBaseUpdatedAt(baseVersion.openedUpdatedAt);
      form.reset();
      setIsRestored(false);
    },
    discardDraft() {
      isDiscarded.current = true;
      return clearDraft().catch(logDraftError);
    },
  };
}
