import { useWatch } from 'react-hook-form';

import { FormSelectField } from '../../../components';
import { formatDuration } from '../../../utils/format';

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 240, 480];

export function DurationField() {
  const durationMin = useWatch({ name: 'durationMin' });
  // An imported activity can have any duration.
  const durations = [...new Set([...DURATIONS_MIN, durationMin])].sort(
    (left, right) => left - right,
  );

  return (
    <FormSelectField
      name="durationMin"
      label="Duration"
      icon="timer-outline"
      options={durations.map((value) => ({ value, label: formatDuration(value) }))}
    />
  );
}
