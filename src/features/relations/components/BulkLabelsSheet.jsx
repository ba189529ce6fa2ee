import { useState } from 'react';

import { Button, EmptyState, Icon, OptionRow, Sheet } from '../../../design-system';
import { useAllRecords } from '../../../sync';
import { formatNumber } from '../../../utils/format';

// With more labels, Apply would scroll out of sight on a small phone.
const MAX_SHORT_SHEET_LABELS = 5;

/** Calls `onApply({addLabels, removeLabels})`. A label that is not tapped stays as it is. */
export function BulkLabelsSheet({ subtitle, records, onApply, onClose }) {
  const labels = useAllRecords('labels');
  const [choicesByLabelId, setChoicesByLabelId] = useState({});
  const chosenIds = Object.keys(choicesByLabelId);

  function applyChoices() {
    onClose();
    onApply({
      addLabels: chosenIds.filter((labelId) => choicesByLabelId[labelId]),
      removeLabels: chosenIds.filter((labelId) => !choicesByLabelId[labelId]),
    });
  }

  function renderLabel(label) {
    const labelledCount = records.filter((record) => record.labels.includes(label.id)).length;
    const choice = choicesByLabelId[label.id];
    const isChecked = choice ?? labelledCount === records.length;
    const mixedProps = choice === undefined &&
      labelledCount > 0 &&
      !isChecked && {
        'aria-checked': 'mixed',
        subtitle: `On ${formatNumber(labelledCount)} of ${formatNumber(records.length)}`,
        trailing: <Icon name="minus-box" size={24} color="primary" />,
      };
    return (
      <OptionRow
        key={label.id}
        role="checkbox"
        icon="tag-outline"
        tone={label.color}
        title={label.name}
        checked={isChecked}
        onPress={() => setChoicesByLabelId({ ...choicesByLabelId, [label.id]: !isChecked })}
        {...mixedProps}
      />
    );
  }

  return (
    <Sheet
      visible
      tall={labels.length > MAX_SHORT_SHEET_LABELS}
      title="Labels"
      subtitle={subtitle}
      padded={false}
      onClose={onClose}
      footer={
        labels.length > 0 ? (
          <Button title="Apply" disabled={chosenIds.length === 0} onPress={applyChoices} />
        ) : null
      }
    >
      {labels.map(renderLabel)}
      {labels.length === 0 ? (
        <EmptyState
          compact
          icon="tag-outline"
          title="No labels yet"
          message="An administrator adds them under More, Admin."
        />
      ) : null}
    </Sheet>
  );
}
