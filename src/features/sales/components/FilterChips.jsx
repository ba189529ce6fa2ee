import { Chip, IconTile, SelectSheet, useDisclosure } from '../../../design-system';
import { useConcernOptions } from '../../relations';
import { useSellerOptions } from '../hooks/useSellerOptions';

/** A chip that shows the chosen one of `options` and opens a sheet to change it. */
export function OptionChip({ title, label, options, value, onChange, ...chipProps }) {
  const sheet = useDisclosure();
  const chipLabel = label ?? options.find((option) => option.value === value)?.label ?? title;

  return (
    <>
      <Chip
        label={chipLabel}
        aria-label={`${title}: ${chipLabel}`}
        trailingIcon="chevron-down"
        onPress={sheet.open}
        {...chipProps}
      />
      <SelectSheet
        visible={sheet.isOpen}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={sheet.close}
      />
    </>
  );
}

const TEAM_OPTION = {
  value: null,
  label: 'Team',
  leading: <IconTile icon="account-group-outline" shape="circle" />,
};

/** `ownerId` is null for the whole team. */
export function OwnerChip({ ownerId, onChange }) {
  return (
    <OptionChip
      title="Owner"
      options={[TEAM_OPTION, ...useSellerOptions(ownerId)]}
      value={ownerId}
      selected={ownerId !== null}
      onChange={onChange}
    />
  );
}

const ALL_CONCERNS_OPTION = { value: null, label: 'All customers' };

/** `concernId` is null for all customers. A workspace without concerns has no chip. */
export function ConcernChip({ concernId, onChange }) {
  const { data: options = [] } = useConcernOptions();

  return options.length > 0 || concernId ? (
    <OptionChip
      title="Concern"
      options={[ALL_CONCERNS_OPTION, ...options]}
      value={concernId}
      selected={concernId !== null}
      onChange={onChange}
    />
  ) : null;
}
