import { useLabelOptions } from '../../components';
import { useAllRecords } from '../../sync';
import { COUNTRY_OPTIONS } from '../../utils/countries';
import { CURRENCY_OPTIONS } from '../../utils/currencies';
import { STAGE_DETAILS } from '../sales';

const STAGE_OPTIONS = Object.entries(STAGE_DETAILS).map(([value, { label, icon, tone }]) => ({
  value,
  label,
  icon,
  tone,
}));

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
