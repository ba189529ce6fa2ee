import { Icon } from './Icon';
import { ListRow } from './ListRow';

const MARK_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

/** @param {{role?: 'radio' | 'checkbox', checked: boolean}} props */
export function SelectionMark({ role = 'radio', checked }) {
  return (
    <Icon
      name={MARK_ICONS[role][checked ? 'checked' : 'unchecked']}
      size={24}
      color={checked ? 'primary' : 'textTertiary'}
    />
  );
}

/** A ListRow that is a radio button or, with `role="checkbox"`, a checkbox. */
export function OptionRow({ role = 'radio', checked, ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={checked}
      subtitleLines={2}
      trailing={<SelectionMark role={role} checked={checked} />}
      {...rowProps}
    />
  );
}
