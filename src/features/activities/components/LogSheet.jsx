import { useState } from 'react';

import { Button, Sheet, showToast, TextField } from '../../../design-system';
import { useRecordWriter } from '../../../sync';
import { buildFollowUp } from '../buildFollowUp';
import { MAXIMUM_NOTES_LENGTH } from '../schema';
import { withErrorToast } from '../useActivityActions';
import { useActivityPrompt } from '../useActivityPrompt';
import { FollowUpChips } from './FollowUpChips';

/** Logs a call or a message that was started from the app, with an optional follow-up. */
export function LogSheet({ prompt, onClose }) {
  const { id, values, relationName } = prompt;
  const { setPrompt } = useActivityPrompt();
  const { createRecord } = useRecordWriter();
  const [notes, setNotes] = useState(values.notes);
  const [dayCount, setDayCount] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const isCall = values.type === 'call';
  const noun = isCall ? 'call' : 'message';

  const saveActivities = withErrorToast(async () => {
    const doneAt = new Date().toISOString();
    await createRecord('activities', { ...values, id, notes: notes.trim(), done: true, doneAt });
    await onClose();
    if (dayCount) {
      const type = isCall ? 'call' : 'task';
      await createRecord('activities', buildFollowUp(values, { type, dayCount, relationName }));
    }
    const message = isCall ? 'Call logged' : 'Message logged';
    showToast({ message: dayCount ? `${message} and follow-up planned` : message });
  });

  function discardLog() {
    onClose();
    if (notes !== values.notes) {
      showToast({
        tone: 'info',
        message: 'Notes discarded',
        onUndo: () => setPrompt({ ...prompt, values: { ...values, notes } }),
      });
    }
  }

  async function handleSave() {
    setIsSaving(true);
    await saveActivities();
    setIsSaving(false);
  }

  return (
    <Sheet
      visible
      title={`Log this ${noun}?`}
      subtitle={values.subject}
      onClose={discardLog}
      footer={
        <>
          <Button
            title={dayCount ? `Log ${noun} and plan follow-up` : `Log ${noun}`}
            loading={isSaving}
            onPress={handleSave}
          />
          <Button title="Don’t log" variant="neutral" onPress={discardLog} />
        </>
      }
    >
      <TextField
        label="Notes"
        placeholder={isCall ? 'What did you agree?' : 'What was it about?'}
        multiline
        maxLength={MAXIMUM_NOTES_LENGTH}
        value={notes}
        onChangeText={setNotes}
      />
      <FollowUpChips label="Follow up" dayCount={dayCount} onChange={setDayCount} />
    </Sheet>
  );
}
