import { addBusinessDays } from 'date-fns';
import { useState } from 'react';

import { ActionRow, ActionSheet } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { formatWeekdayDate, getToday, parseDate, toDateString } from '../../../utils/format';
import { useSaleActions } from '../hooks/useSaleActions';
import { shiftDate } from '../rules/dates';

/** Sets the follow-up date of `sale` from a few usual choices or the calendar. Open while mounted. */
export function FollowUpSheet({ sale, onClose }) {
  const { DatePicker } = usePlatform();
  const { setFollowUpDate } = useSaleActions();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const today = getToday();
  const choices = [
    { label: 'Next working day', date: toDateString(addBusinessDays(parseDate(today), 1)) },
    { label: 'In a week', date: shiftDate(today, 7) },
    { label: 'In two weeks', date: shiftDate(today, 14) },
  ];

  function chooseDate(date) {
    onClose();
    setFollowUpDate(sale, date);
  }

  if (isPickingDate) {
    return (
      <DatePicker
        mode="date"
        title="Follow up on"
        value={parseDate(sale.followUpDate > today ? sale.followUpDate : today)}
        minimumDate={parseDate(today)}
        onConfirm={(date) => chooseDate(toDateString(date))}
        onCancel={onClose}
      />
    );
  }
  return (
    <ActionSheet visible title="Follow up" subtitle={sale.title} onClose={onClose}>
      {choices.map(({ label, date }) => (
        <ActionRow
          key={label}
          icon="calendar-arrow-right"
          label={label}
          trailing={formatWeekdayDate(date)}
          onPress={() => chooseDate(date)}
        />
      ))}
      <ActionRow
        icon="calendar-blank-outline"
        label="Pick a date"
        onPress={() => setIsPickingDate(true)}
      />
      {sale.followUpDate ? (
        <ActionRow
          icon="calendar-remove-outline"
          tone="neutral"
          label="No follow-up"
          onPress={() => chooseDate(null)}
        />
      ) : null}
    </ActionSheet>
  );
}
