import { addDays, max } from 'date-fns';
import { useState } from 'react';

import { ActionSheet } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { formatDateTime, parseDate } from '../../../utils/format';
import { joinDetails } from '../formatActivity';
import { combineDayAndMinute, getMinuteOfDay, isOverdue } from '../schedule';
import { useActivityActions } from '../useActivityActions';

function listPresets(activity) {
  const now = new Date();
  const fromDay = max([now, parseDate(activity.startAt)]);
  const getStart = (dayCount) =>
    combineDayAndMinute(addDays(fromDay, dayCount), getMinuteOfDay(activity.startAt));
  const presets = isOverdue(activity)
    ? [
        { label: 'Today', icon: 'calendar-today-outline', start: getStart(0) },
        { label: 'Tomorrow', icon: 'calendar-arrow-right', start: getStart(1) },
      ]
    : [{ label: 'A day later', icon: 'calendar-arrow-right', start: getStart(1) }];
  const weekLabel = isOverdue(activity) ? 'Next week' : 'A week later';
  return [...presets, { label: weekLabel, icon: 'calendar-week-outline', start: getStart(7) }];
}

/** Moves an activity without dragging. It stays mounted, so that its pickers outlive the sheet. */
export function RescheduleSheet({ activity, visible, onClose }) {
  const { DatePicker } = usePlatform();
  const { reschedule } = useActivityActions();
  const [picker, setPicker] = useState(null);

  function confirmPicker(value) {
    if (picker.mode === 'date') {
      setPicker({ mode: 'time', value });
    } else {
      setPicker(null);
      reschedule(activity, value);
    }
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        onClose={onClose}
        title="Reschedule"
        subtitle={joinDetails(activity.subject, formatDateTime(activity.startAt))}
        actions={[
          ...listPresets(activity).map(({ start, ...preset }) => ({
            ...preset,
            description: formatDateTime(start),
            onPress: () => reschedule(activity, start),
          })),
          {
            label: 'Choose a date and time',
            icon: 'calendar-clock-outline',
            onPress: () => setPicker({ mode: 'date', value: parseDate(activity.startAt) }),
          },
        ]}
      />
      {picker ? (
        <DatePicker
          key={picker.mode}
          {...picker}
          title={picker.mode === 'date' ? 'New date' : 'New time'}
          onConfirm={confirmPicker}
          onCancel={() => setPicker(null)}
        />
      ) : null}
    </>
  );
}
