import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner, Button, Chip, ChipGroup, Inline, Sheet, showToast } from '../../../design-system';
import { useRecordWriter } from '../../../sync';
import { formatDateTime } from '../../../utils/format';
import { ACTIVITY_TYPES } from '../activityTypes';
import { buildFollowUp } from '../buildFollowUp';
import { useActivity } from '../queries';
import { NOT_DONE, withErrorToast } from '../useActivityActions';
import { FollowUpChips } from './FollowUpChips';

const NEXT_STEP_TYPES = ['call', 'meeting', 'email', 'task'];
const DEFAULT_DAY_COUNT = 7;

/** Offers to plan what follows an activity that has just been marked done. */
export function NextStepSheet({ prompt, onClose }) {
  const navigation = useNavigation();
  const { createRecord, updateRecord } = useRecordWriter();
  const { data: activity } = useActivity(prompt.id);
  const [type, setType] = useState('call');
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [isSaving, setIsSaving] = useState(false);

  if (!activity) {
    return null;
  }
  const relationName = activity.contactName ?? activity.organizationName;
  const buildValues = () => buildFollowUp(activity, { type, dayCount, relationName });

  const undoDone = withErrorToast(async () => {
    await updateRecord('activities', activity, NOT_DONE);
    await onClose();
  });

  const createNextStep = withErrorToast(async () => {
    const nextStep = await createRecord('activities', buildValues());
    await onClose();
    showToast({ message: `Planned: ${formatDateTime(nextStep.startAt)}` });
  });

  async function handlePlan() {
    setIsSaving(true);
    await createNextStep();
    setIsSaving(false);
  }

  function openEditor() {
    onClose();
    navigation.navigate('ActivityEditor', { initialValues: buildValues() });
  }

  return (
    <Sheet
      visible
      title="What’s the next step?"
      subtitle={relationName ? `Nothing else is planned with ${relationName}.` : undefined}
      onClose={onClose}
      footer={
        <>
          <Button title="Plan next step" loading={isSaving} onPress={handlePlan} />
          <Inline justify="space-between">
            <Button title="Not now" variant="neutral" onPress={onClose} />
            <Button title="Add details" variant="text" onPress={openEditor} />
          </Inline>
        </>
      }
    >
      <Banner
        tone="success"
        message={`Done: ${activity.subject}`}
        actionLabel="Undo"
        onAction={undoDone}
      />
      <ChipGroup role="radiogroup" aria-label="Type">
        {NEXT_STEP_TYPES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={ACTIVITY_TYPES[option].label}
            selected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </ChipGroup>
      <FollowUpChips
        label="When"
        dayCount={dayCount}
        onChange={(nextDayCount) => setDayCount(nextDayCount ?? dayCount)}
      />
    </Sheet>
  );
}
