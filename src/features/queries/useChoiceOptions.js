import { useLabelOptions } from '../../components';
import { useAllRecords } from '../../sync';
import { COUNTRY_OPTIONS } from '../../utils/countries';
import { CURRENCY_OPTIONS } from '../../utils/currencies';
import { STAGE_OPTIONS } from '../sales';

/** Returns the options of each `source` in the field catalogue. */
export function useChoiceOptions() {
  return {
    labels: useLabelOptions(),
    // A former colleague can still be the owner of closed work.
    users: useAllRecords('users').map(({ id, name }) => ({ value: id, label: name })),
    countries: COUNTRY_OPTIONS,
    currencies: CURRENCY_OPTIONS,
    stages: STAGE_OPTIONS,
  };
}
