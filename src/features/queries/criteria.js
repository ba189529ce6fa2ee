import { formatDecimalInput, parseDecimalInput } from '../../utils/moneyFormat';
import { FIELDS_BY_ENTITY, OPERATORS_BY_TYPE } from './catalogue';

const MAX_DAY_COUNT = 36500;

const toList = (value) => [value].flat();
const requireAll = (values) => (values.length > 0 && values.every(Boolean) ? values : undefined);
const parseNumber = (text) => parseDecimalInput(text) || undefined;
const formatNumberInput = (value) => formatDecimalInput(String(value));

/**
 * Per input: the `initial` value of its control, `toDraft` from a stored value to the control's,
 * and `toValue` back, which is undefined while the control is incomplete.
 */
const INPUTS = {
  none: { initial: null, toValue: () => null },
  text: { initial: '', toDraft: String, toValue: (text) => text.trim() || undefined },
  textList: {
    initial: '',
    toDraft: (value) => toList(value).join(', '),
    toValue: (text) =>
      requireAll(
        text
          .split(',')
          .map((part) => part.trim())
          .filter(Boolean),
      ),
  },
  choices: { initial: [], toDraft: toList, toValue: requireAll },
  organizations: { initial: [], toDraft: toList, toValue: requireAll },
  number: { initial: '', toDraft: formatNumberInput, toValue: parseNumber },
  numberRange: {
    initial: ['', ''],
    toDraft: (values) => values.map(formatNumberInput),
    toValue: (texts) => requireAll(texts.map(parseNumber)),
  },
  days: {
    initial: '30',
    toDraft: String,
    toValue: (text) =>
      /^\d+$/.test(text.trim()) && Number(text) <= MAX_DAY_COUNT ? Number(text) : undefined,
  },
  boolean: {
    initial: true,
    toDraft: (value) => String(value) === 'true',
    toValue: (value) => value,
  },
  period: { initial: 'thisMonth', toValue: (value) => value },
  date: { initial: null, toValue: (value) => value ?? undefined },
  dateRange: { initial: [null, null], toValue: requireAll },
};

// The API also takes "equals" and its like where the builder offers only the list form.
const LIST_OPERATORS = { equals: 'in', contains: 'in', notEquals: 'notIn', notContains: 'notIn' };

export function listOperators(entity, fieldName) {
  return OPERATORS_BY_TYPE[FIELDS_BY_ENTITY[entity][fieldName]?.type] ?? [];
}

/** Returns the operator of `criterion`, or undefined if this version of the app has no such one. */
export function findOperator(entity, { field, op }) {
  const operators = listOperators(entity, field);
  return (
    operators.find((operator) => operator.op === op) ??
    operators.find((operator) => operator.op === LIST_OPERATORS[op])
  );
}

export function createDraft(entity, field) {
  const [{ op, input }] = listOperators(entity, field);
  return { field, op, value: INPUTS[input].initial };
}

/** Keeps the value when the new operator is edited with the same control, or with text. */
export function changeOperator(entity, draft, op) {
  const [previousInput, input] = [draft.op, op].map(
    (each) => findOperator(entity, { ...draft, op: each }).input,
  );
  const keepsValue =
    previousInput === input || [previousInput, input].every((name) => name.startsWith('text'));
  return { ...draft, op, value: keepsValue ? draft.value : INPUTS[input].initial };
}

/** Returns a stored criterion as the builder edits it. An unknown one stays as it is. */
export function toDraft(entity, criterion) {
  const operator = findOperator(entity, criterion);
  if (!operator) {
    return criterion;
  }
  const value = INPUTS[operator.input].toDraft?.(criterion.value) ?? criterion.value ?? null;
  return { field: criterion.field, op: operator.op, value };
}

/** Returns the criterion of `draft`, or null while it is incomplete. */
export function toCriterion(entity, draft) {
  const operator = findOperator(entity, draft);
  const value = operator ? INPUTS[operator.input].toValue(draft.value) : draft.value;
  return value === undefined ? null : { ...draft, value };
}
