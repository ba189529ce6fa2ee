import { Chip, ChipGroup, Field } from '../../../design-system';
import { formatDateTime } from '../../../utils/format';
import { FOLLOW_UP_OPTIONS, getFollowUpStart } from '../schedule';

/** Chooses the number of days until a follow-up. Pressing the chosen chip again passes null. */
export function FollowUpChips({ label, dayCount, onChange }) {
  return (
    <Field label={label} hint={dayCount ? formatDateTime(getFollowUpStart(dayCount)) : undefined}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {FOLLOW_UP_OPTIONS.map((option) => (
          <Chip
            key={option.dayCount}
            role="radio"
            label={option.label}
            selected={option.dayCount === dayCount}
            onPress={() => onChange(option.dayCount === dayCount ? null : option.dayCount)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
