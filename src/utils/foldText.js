// Letters that Unicode normalization does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ĳ: 'ij',
  ς: 'σ',
  '’': "'",
};

/**
 * Returns `text` in lower case, without accents and with collapsed white space. It must agree with
 * the server's textnorm.Fold, because pending records are sorted among pulled ones.
 */
export function foldText(text) {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðþıĳς’]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .normalize('NFC');
}
