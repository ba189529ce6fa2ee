import { getCountryName } from '../../utils/countries';
import { formatDate, formatDateTime, formatDuration } from '../../utils/format';

const FORMATTERS = {
  date: formatDate,
  instant: (value) => formatDateTime(value),
  minutes: formatDuration,
  country: getCountryName,
};

export function isEmptyValue(value) {
  if (value && typeof value === 'object') {
    return Object.keys(value).length === 0;
  }
  return (value ?? '') === '';
}

/**
 * Returns a non-empty value in the user's words.
 *
 * @param {import('../../sync/entities').FieldDefinition} field
 */
export function formatFieldValue(field, value, record) {
  if (field.format) {
    return field.format(value, record);
  }
  if (field.type) {
    return FORMATTERS[field.type](value);
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return [value].flat().join(', ');
}
