import { foldText } from './foldText';

test.each([
  ['  Åberg   Chloé ', 'aberg chloe'],
  ['Żółć Straße', 'zolc strasse'],
  ['Ĳzerman O’Dell', "ijzerman o'dell"],
  ['김민준', '김민준'],
])('folds "%s" to "%s"', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
