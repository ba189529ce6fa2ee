import { useState } from 'react';

import { ChipsField, DateField } from '../../../components';
import { Button, Sheet, Stack } from '../../../design-system';
import { getToday, joinParts } from '../../../utils/format';
import { formatMoney } from '../../../utils/moneyFormat';
import { useLostReasonOptions } from '../hooks/useLostReasonOptions';
import { toInstantOnDate } from '../rules/dates';

function describeClosingSale(sale) {
  return joinParts(sale.title, formatMoney(sale.amount, sale.currency));
}

/** Calls `onConfirm` with `{closedAt}`. */
export function WonSheet({ sale, title = 'Mark as won', onConfirm, onClose }) {
  const [date, setDate] = useState(getToday);

  return (
    <Sheet
      visible
      title={title}
      subtitle={describeClosingSale(sale)}
      onClose={onClose}
      footer={
        <Button
          title="Mark as won"
          icon="trophy-outline"
          onPress={() => onConfirm({ closedAt: toInstantOnDate(date) })}
        />
      }
    >
      <DateField label="Won on" value={date} maximumDate={getToday()} onChange={setDate} />
    </Sheet>
  );
}

/** Calls `onConfirm` with `{closedAt, lostReason}`. */
export function LostSheet({ sale, onConfirm, onClose }) {
  const reasonOptions = useLostReasonOptions();
  const [date, setDate] = useState(getToday);
  const [lostReason, setLostReason] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function confirmLoss() {
    setIsSubmitted(true);
    if (lostReason !== null) {
      onConfirm({ closedAt: toInstantOnDate(date), lostReason });
    }
  }

  return (
    <Sheet
      visible
      title="Mark as lost"
      subtitle={describeClosingSale(sale)}
      onClose={onClose}
      footer={<Button title="Mark as lost" variant="danger" onPress={confirmLoss} />}
    >
      <Stack>
        <ChipsField
          label="Why was it lost?"
          options={reasonOptions}
          value={lostReason}
          error={isSubmitted && lostReason === null ? 'Choose a reason.' : undefined}
          onChange={setLostReason}
        />
        <DateField label="Lost on" value={date} maximumDate={getToday()} onChange={setDate} />
      </Stack>
    </Sheet>
  );
}
