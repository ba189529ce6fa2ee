import { useRef, useState } from 'react';

import { getErrorMessage } from '../../api';
import { useEditorForm } from '../../components';
import { useHaptics } from '../../design-system';

/**
 * Returns a form with `runRequest(name, sendRequest)`, which runs one request at a time and shows
 * its failure under the field that it names, or else as `errorMessage`. `submit` validates the form
 * and runs `onSubmit` under the name "submit".
 */
export function useAuthForm({ schema, defaultValues, onSubmit }) {
  const form = useEditorForm({ schema, defaultValues });
  const haptics = useHaptics();
  const [pendingRequest, setPendingRequest] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const isRunning = useRef(false);

  function showError(error) {
    haptics.trigger('error');
    const messagesByField =
      error.code === 'invalid_code' ? { code: error.message } : (error.fieldErrors ?? {});
    const fieldNames = Object.keys(messagesByField).filter((name) => name in defaultValues);
    fieldNames.forEach((name) => form.setError(name, { message: messagesByField[name] }));
    setErrorMessage(fieldNames.length > 0 ? null : getErrorMessage(error));
  }

  async function runRequest(name, sendRequest) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setPendingRequest(name);
    setErrorMessage(null);
    try {
      await sendRequest();
    } catch (error) {
      showError(error);
    }
    isRunning.current = false;
    setPendingRequest(null);
  }

  const submit = form.handleSubmit((values) => runRequest('submit', () => onSubmit(values)));
  return { form, submit, runRequest, pendingRequest, errorMessage };
}
