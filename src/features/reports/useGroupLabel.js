import { useRecordsByIds } from '../../sync';
import { formatMonthYear } from '../../utils/format';
import { formatDecimal } from '../../utils/moneyFormat';
import { useChoiceOptions } from '../queries';

const ORGANIZATION_TYPES = ['organization', 'concern'];

/** Returns `getLabel(key)` for the groups `keys` of `field`, an entry of the query catalogue. */
export function useGroupLabel(field, keys) {
  const optionsBySource = useChoiceOptions();
  const isOrganization = ORGANIZATION_TYPES.includes(field.type);
  const organizations = useRecordsByIds(
    'organizations',
    isOrganization ? keys.filter(Boolean) : [],
  );

  return function getLabel(key) {
    if (key === '') {
      return 'None';
    }
    if (isOrganization) {
      return organizations.find(({ id }) => id === key)?.name ?? 'An organization';
    }
    if (field.source) {
      return optionsBySource[field.source].find(({ value }) => value === key)?.label ?? 'Removed';
    }
    switch (field.type) {
      case 'boolean':
        return key === 'true' ? 'Yes' : 'No';
      case 'date':
        return formatMonthYear(`${key}-01`);
      case 'number':
        return formatDecimal(key);
      default:
        return key;
    }
  };
}
