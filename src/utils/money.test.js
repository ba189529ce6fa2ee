import Big from 'big.js';
import * as fc from 'fast-check';
import sharedCases from '../../server/internal/money/testdata/totals.json';
import { calculateTotals, convertMoney, sumMoney } from './money';

const createDecimalArbitrary = (maximum, divisor) =>
  fc.nat(maximum).map((value) => Big(value).div(divisor).toFixed());

const lineArbitrary = fc.record({
  quantity: createDecimalArbitrary(1e6, 1e3),
  unitPrice: createDecimalArbitrary(1e9, 1e4),
  discountPercent: createDecimalArbitrary(1e4, 1e2),
  taxRate: fc.constantFrom('0', '5.5', '9', '21'),
});

test.each(sharedCases)('calculateTotals $name', (expected) => {
  const actual = calculateTotals(expected.lines, expected.currency);

  expect(actual.subtotal).toBe(expected.subtotal);
  expect(actual.taxes.map((tax) => tax.amount)).toEqual(expected.taxes);
  expect(actual.total).toBe(expected.total);
});

test('totals do not depend on line order', () => {
  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      expect(calculateTotals([...lines].reverse(), 'EUR')).toEqual(calculateTotals(lines, 'EUR'));
    }),
    { seed: 1 },
  );
});

test('sumMoney equals the integer sum of the cents', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1e9)), (centAmounts) => {
      const amounts = centAmounts.map((cents) => Big(cents).div(100).toFixed(2));
      const expected = centAmounts.reduce((sum, cents) => sum + cents, 0);

      expect(Big(sumMoney(amounts, 'EUR')).times(100).toNumber()).toBe(expected);
    }),
    { seed: 1 },
  );
});

test('convertMoney rounds to the minor unit of the target currency', () => {
  expect(convertMoney('100001', '0.006', 'EUR')).toBe('600.01');
});
