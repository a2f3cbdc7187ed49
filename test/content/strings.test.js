import { readStrings } from '../../scripts/translations/localeFiles';
import { glossaryTerms } from '../../src/content';
import { contentTexts } from './contentTexts';

const CONTENT_KEY =
  /^(recipes|steps|cautions|ingredients|checks|syrups|glossary|troubleshooting)\./;

const stringsByKey = new Map(
  Object.entries(readStrings('en')).filter(([key]) => CONTENT_KEY.test(key)),
);

function findKeys(predicate) {
  return [...stringsByKey].filter(([key, string]) => predicate(string, key)).map(([key]) => key);
}

function getCaptures(string, pattern) {
  return [...string.matchAll(pattern)].map((match) => match[1]);
}

test('every key that the content uses has an English string', () => {
  expect(contentTexts.filter((text) => !stringsByKey.has(text.key))).toEqual([]);
});

test('every English string is used by the content', () => {
  const usedKeys = new Set(contentTexts.map((text) => text.key));
  expect(findKeys((string, key) => !usedKeys.has(key))).toEqual([]);
});

test('every text has exactly the values that its placeholders name', () => {
  const mismatchedTexts = contentTexts.filter(({ key, values = {} }) => {
    const placeholders = getCaptures(stringsByKey.get(key), /{{(\w+)}}/g);
    return placeholders.sort().join() !== Object.keys(values).sort().join();
  });
  expect(mismatchedTexts).toEqual([]);
});

test('no string contains a digit or a fraction character', () => {
  expect(findKeys((string) => /\p{Number}/u.test(string))).toEqual([]);
});

test('every tag is a glossary term id', () => {
  const termIds = glossaryTerms.map((term) => term.id);
  const hasUnknownTag = (string) =>
    getCaptures(string, /<\/?(\w+)>/g).some((tag) => !termIds.includes(tag));
  expect(findKeys(hasUnknownTag)).toEqual([]);
});

test('every tag is closed', () => {
  const removeClosedTags = (string) => string.replace(/<(\w+)>[^<>]+<\/\1>/g, '');
  expect(findKeys((string) => /[<>]/.test(removeClosedTags(string)))).toEqual([]);
});

test('no two keys have the same string', () => {
  const strings = [...stringsByKey.values()];
  expect(strings.filter((string, index) => strings.indexOf(string) !== index)).toEqual([]);
});
