import { Chip, ChipRow } from '../../../design-system';
import { useAllRecords, useCurrentUser, useRecord } from '../../../sync';
import { countActiveCriteria, EMPTY_FILTER } from '../listOptions';

export function FilterChips({ filter, onChange }) {
  const user = useCurrentUser();
  const labels = useAllRecords('labels');
  const isMine = filter.ownerId === user.id;
  const { data: otherOwner } = useRecord('users', isMine ? null : filter.ownerId);
  const { data: concern } = useRecord('organizations', filter.concernId);

  function toggleLabel(labelId) {
    const labelIds = filter.labelIds.includes(labelId)
      ? filter.labelIds.filter((id) => id !== labelId)
      : [...filter.labelIds, labelId];
    onChange({ ...filter, labelIds });
  }

  return (
    <ChipRow>
      <Chip
        label="All"
        selected={countActiveCriteria(filter) === 0}
        onPress={() => onChange(EMPTY_FILTER)}
      />
      {concern ? (
        <Chip
          label={concern.name}
          selected
          trailingIcon="close"
          onPress={() => onChange({ ...filter, concernId: null })}
        />
      ) : null}
      {otherOwner ? (
        <Chip
          label={otherOwner.name}
          selected
          trailingIcon="close"
          onPress={() => onChange({ ...filter, ownerId: null })}
        />
      ) : null}
      <Chip
        label="Mine"
        selected={isMine}
        onPress={() => onChange({ ...filter, ownerId: isMine ? null : user.id })}
      />
      {labels.map((label) => (
        <Chip
          key={label.id}
          label={label.name}
          selected={filter.labelIds.includes(label.id)}
          onPress={() => toggleLabel(label.id)}
        />
      ))}
    </ChipRow>
  );
}
