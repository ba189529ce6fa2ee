import { getInitials } from './Avatar';

test.each([
  ['Lotte de Wit', 'LW'],
  ['Blanco & Roig', 'BR'],
  ['Åberg', 'Å'],
  ['🙂 (Élan)', 'É'],
  ['', '?'],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
