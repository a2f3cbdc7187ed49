import { normalizeDigits } from './digits';

// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks, zero-width characters.
const IGNORED_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\u200b-\u200f]/g;

// Variants that Unicode decomposition leaves unchanged.
const BASE_CHARACTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  ي: 'ی',
  ك: 'ک',
  '’': "'",
  '‘': "'",
};
const VARIANT_CHARACTERS = new RegExp(`[${Object.keys(BASE_CHARACTERS).join('')}]`, 'g');

/** Folds case, accents, digit scripts and white space, so that equal words compare equal. */
export function normalizeSearchText(text) {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(VARIANT_CHARACTERS, (character) => BASE_CHARACTERS[character])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the normalized words of `query`. A match must contain all of them. */
export function getSearchTerms(query) {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

export function matchesSearchQuery(text, query) {
  const normalizedText = normalizeSearchText(text);
  return getSearchTerms(query).every((term) => normalizedText.includes(term));
}
