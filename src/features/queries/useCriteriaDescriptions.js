import { useRecordsByIds } from '../../sync';
import { formatCount, formatDate } from '../../utils/format';
import { formatDecimal } from '../../utils/moneyFormat';
import { FIELDS_BY_ENTITY, PERIOD_OPTIONS } from './catalogue';
import { findOperator } from './criteria';
import { useChoiceOptions } from './useChoiceOptions';

const findLabel = (options, value) =>
  options.find((option) => option.value === value)?.label ?? 'a deleted item';

const FORMATTERS_BY_INPUT = {
  none: () => '',
  text: (value) => `“${value}”`,
  textList: (value) => value,
  choices: (value, options) => findLabel(options, value),
  organizations: (value, options) => findLabel(options, value),
  number: (value) => formatDecimal(String(value)),
  numberRange: (value) => formatDecimal(String(value)),
  days: (value) => formatCount(Number(value), 'day'),
  period: (value) => findLabel(PERIOD_OPTIONS, value).toLowerCase(),
  date: (value) => formatDate(value),
  dateRange: (value) => formatDate(value),
};

function describeCriterion(entity, criterion, optionsBySource) {
  const operator = findOperator(entity, criterion);
  if (!operator) {
    return 'Another condition';
  }
  const field = FIELDS_BY_ENTITY[entity][criterion.field];
  if (operator.input === 'boolean') {
    return `${field.label}: ${String(criterion.value) === 'true' ? 'yes' : 'no'}`;
  }
  const options = optionsBySource[field.source ?? 'organizations'];
  const texts = [criterion.value]
    .flat()
    .map((value) => FORMATTERS_BY_INPUT[operator.input](value, options));
  const singularLabels = {
    'is one of': 'is',
    'is none of': 'is not',
    'include any of': 'include',
    'include all of': 'include',
  };
  const operatorLabel = (texts.length === 1 && singularLabels[operator.label]) || operator.label;
  return `${field.label} ${operatorLabel} ${texts.join(operator.input.endsWith('Range') ? ' and ' : ', ')}`.trim();
}

/** Returns each criterion of `query` as a phrase, such as "City is “Delft”". */
export function useCriteriaDescriptions({ entity, criteria }) {
  const organizationIds = criteria
    .filter((criterion) => findOperator(entity, criterion)?.input === 'organizations')
    .flatMap((criterion) => criterion.value);
  const organizations = useRecordsByIds('organizations', organizationIds);
  const optionsBySource = {
    ...useChoiceOptions(),
    organizations: organizations.map(({ id, name }) => ({ value: id, label: name })),
  };
  return criteria.map((criterion) => describeCriterion(entity, criterion, optionsBySource));
}
