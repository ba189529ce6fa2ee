import { foldText } from '../utils/foldText';

// What the unicode61 tokenizer separates words on: ASCII and typographic punctuation and symbols.
const WORD_SEPARATOR = /[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/;

/**
 * Returns the MATCH value that finds rows with a word that starts with each word of `text`, or
 * null when `text` has no word.
 */
export function createWordQuery(text) {
  const words = foldText(text).split(WORD_SEPARATOR).filter(Boolean);
  return words.length === 0 ? null : words.map((word) => `"${word}"*`).join(' ');
}
