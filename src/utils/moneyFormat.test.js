import {
  formatCompactMoney,
  formatDecimalInput,
  formatMoney,
  parseDecimalInput,
} from './moneyFormat';

test.each([
  ['48000.00', 'EUR', '€48,000'],
  ['25.5', 'EUR', '€25.50'],
  ['0.0125', 'EUR', '€0.0125'],
  ['100000', 'JPY', '¥100,000'],
])('formatMoney formats %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency, { locale: 'en-US' })).toBe(expected);
});

test.each([
  ['950.40', 'en-US', '€950'],
  ['7400', 'en-US', '€7.4k'],
  ['204300', 'en-US', '€204k'],
  ['999600', 'en-US', '€1M'],
  ['-17000', 'en-US', '-€17k'],
  ['7400', 'de-DE', '7,4k\u00a0€'],
])('formatCompactMoney formats %s in %s as %s', (amount, locale, expected) => {
  expect(formatCompactMoney(amount, 'EUR', { locale })).toBe(expected);
});

test.each([
  ['1,250', 'en-US', '1250'],
  ['1,250', 'nl-NL', '1.25'],
  ['1.250,75', 'en-US', '1250.75'],
  ['12,5', 'en-US', '12.5'],
  ['0.006', 'nl-NL', '0.006'],
  ['.5', 'en-US', '0.5'],
  ['10 000', 'fr-FR', '10000'],
  ['', 'en-US', null],
  ['-5', 'en-US', null],
  ['1.2.3', 'en-US', null],
])('parseDecimalInput reads "%s" in %s as %s', (text, locale, expected) => {
  expect(parseDecimalInput(text, { locale })).toBe(expected);
});

test('formatDecimalInput uses the separator of the locale', () => {
  expect(formatDecimalInput('1250.50', { locale: 'nl-NL' })).toBe('1250,5');
});
