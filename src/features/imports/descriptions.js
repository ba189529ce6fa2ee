import { getCountryName } from '../../utils/countries';
import { capitalize, formatDate, formatNumber } from '../../utils/format';
import { formatMoney } from '../../utils/moneyFormat';

// A row's title shows the first four, the amount shows the currency, and ids mean nothing to users.
const UNLISTED_FIELD_KEYS = ['firstName', 'lastName', 'name', 'title', 'currency', 'id', 'version'];

const FORMATTERS_BY_KIND = {
  country: getCountryName,
  date: formatDate,
  boolean: (value) => (value === 'true' ? 'Yes' : 'No'),
  percent: (value) => `${value}%`,
  stage: capitalize,
  amount: (value, values) => (values.currency ? formatMoney(value, values.currency) : value),
};

const REQUIRED_FIELDS = {
  contact: [{ label: 'a last name', keys: ['lastName', 'fullName'] }],
  org: [{ label: 'a name', keys: ['name'] }],
  sale: [
    { label: 'a title', keys: ['title'] },
    { label: 'an organization', keys: ['organization'] },
    { label: 'an amount', keys: ['amount'] },
  ],
};

/** Returns "1 created, 1 updated", and the skipped count when there is one. */
export function describeCounts({ created, updated, skipped }) {
  const summary = `${formatNumber(created)} created, ${formatNumber(updated)} updated`;
  return skipped > 0 ? `${summary}, ${formatNumber(skipped)} skipped` : summary;
}

export function getRowTitle({ row, values }) {
  const personName = [values.firstName, values.lastName].filter(Boolean).join(' ');
  return personName || values.name || values.title || values.email || `Row ${row}`;
}

/** Returns `{label, text}` for each value of a preview row, in the order of `fields`. */
export function listRowValues({ values }, fields) {
  return fields
    .filter(({ key }) => values[key] && !UNLISTED_FIELD_KEYS.includes(key))
    .map(({ key, label, kind }) => ({
      label,
      text: FORMATTERS_BY_KIND[kind]?.(values[key], values) ?? values[key],
    }));
}

/** Returns what a new record needs and no column provides, such as "a last name", or null. */
export function findMissingField(entity, mapping) {
  const mappedKeys = Object.values(mapping);
  const missingField = REQUIRED_FIELDS[entity].find(
    ({ keys }) => !keys.some((key) => mappedKeys.includes(key)),
  );
  return missingField?.label ?? null;
}

/** Returns the two readings of the ambiguous value of a question, as options. */
export function listAnswerOptions({ option, value }) {
  if (option === 'dateOrder') {
    const [first, second] = value.match(/\d+/g).map(Number);
    const formatDayMonth = (day, month) =>
      new Date(2000, month - 1, day).toLocaleDateString(undefined, {
        day: 'numeric',
        month: 'long',
      });
    return [
      {
        value: 'dayFirst',
        label: formatDayMonth(first, second),
        description: 'The day comes first',
      },
      {
        value: 'monthFirst',
        label: formatDayMonth(second, first),
        description: 'The month comes first',
      },
    ];
  }
  const [, whole, separator, fraction] = value.match(/(\d+)([.,])(\d+)/);
  const [decimalValue, groupingValue] = separator === '.' ? ['point', 'comma'] : ['comma', 'point'];
  return [
    {
      value: groupingValue,
      label: whole + fraction,
      description: `The ${decimalValue} separates thousands`,
    },
    {
      value: decimalValue,
      label: `At least ${whole}, under ${Number(whole) + 1}`,
      description: `The ${decimalValue} starts the decimals`,
    },
  ];
}
