import { View } from 'react-native';

import { OptionRow, RowGroup } from '../../../design-system';
import { ROLE_OPTIONS } from '../../../utils/roles';

export function RoleOptions({ value, disabled = false, onChange }) {
  return (
    <View role="radiogroup" aria-label="Role">
      <RowGroup>
        {ROLE_OPTIONS.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            subtitleLines={3}
            checked={option.value === value}
            disabled={disabled}
            onPress={() => option.value !== value && onChange(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
