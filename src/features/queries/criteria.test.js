import { changeOperator, toCriterion, toDraft } from './criteria';

test.each([
  ['city', 'in', 'Delft, Gouda,', ['Delft', 'Gouda']],
  ['city', 'isEmpty', null, null],
  ['lastActivityAt', 'inLastDays', '0', 0],
  ['optOut', 'equals', false, false],
])('converts the draft of %s %s', (field, op, value, expected) => {
  expect(toCriterion('contact', { field, op, value })).toEqual({ field, op, value: expected });
});

test.each([
  ['title', 'contains', ' '],
  ['stage', 'in', []],
  ['amount', 'between', ['10', 'many']],
  ['closedAt', 'between', ['2027-01-01', null]],
  ['closedAt', 'inLastDays', '1.5'],
])('treats %s %s %j as incomplete', (field, op, value) => {
  expect(toCriterion('sale', { field, op, value })).toBeNull();
});

test('edits "equals" on a choice as a list of one', () => {
  expect(toDraft('sale', { field: 'stage', op: 'equals', value: 'won' })).toEqual({
    field: 'stage',
    op: 'in',
    value: ['won'],
  });
});

test('keeps a criterion on a field that this version does not know', () => {
  const criterion = { field: 'nickname', op: 'equals', value: 'Bo' };
  expect(toCriterion('contact', toDraft('contact', criterion))).toEqual(criterion);
});

test('keeps typed text when the operator changes', () => {
  expect(
    changeOperator('contact', { field: 'city', op: 'contains', value: 'Ede' }, 'in').value,
  ).toBe('Ede');
});

test('resets the value when the new operator has another control', () => {
  const draft = { field: 'createdAt', op: 'inPeriod', value: 'today' };
  expect(changeOperator('contact', draft, 'before').value).toBeNull();
});
