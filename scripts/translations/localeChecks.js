// Node's own rules could differ from those that the app uses on a phone.
const PluralRules = require('intl-pluralrules/plural-rules');

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDERS = /\{\{.*?\}\}/g;
const TAGS = /<\/?\w+>/g;
const TAGGED_TEXT = /<(\w+)>[^<>]+<\/\1>/g;
const NUMBERS = /\p{Nd}+/gu;
const MIN_SENTENCE_WORD_COUNT = 3;

const listMatches = (text, pattern) => (text.match(pattern) ?? []).sort().join();
const removeMarkup = (text) => text.replace(PLACEHOLDERS, '').replace(TAGS, '');

function getEnglishText(english, key) {
  return english[key] ?? english[key.replace(PLURAL_SUFFIX, '_other')];
}

/** Returns the English keys, with each plural key in every form that the language `tag` needs. */
function listExpectedKeys(english, tag) {
  const { pluralCategories } = new PluralRules(tag).resolvedOptions();
  return Object.keys(english).flatMap((key) => {
    if (key.endsWith('_other')) {
      return pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`));
    }
    return PLURAL_SUFFIX.test(key) ? [] : [key];
  });
}

function listSentences(text) {
  return removeMarkup(text)
    .split(/[.?!:]/)
    .map((sentence) => sentence.trim())
    .filter(
      (sentence) => (sentence.match(/[a-z’'-]{2,}/gi) ?? []).length >= MIN_SENTENCE_WORD_COUNT,
    );
}

/** Each check returns whether `text` is an acceptable translation of `englishText`. */
const STRING_CHECKS = {
  'has the English placeholders': (text, englishText) =>
    listMatches(text, PLACEHOLDERS) === listMatches(englishText, PLACEHOLDERS),
  'has the English glossary tags': (text, englishText) =>
    listMatches(text, TAGS) === listMatches(englishText, TAGS) &&
    !text.replace(TAGGED_TEXT, '').includes('<'),
  'has no number that English lacks': (text, englishText) =>
    listMatches(text, NUMBERS) === listMatches(englishText, NUMBERS),
  'has no sentence left in English': (text, englishText) =>
    listSentences(englishText).every((sentence) => !removeMarkup(text).includes(sentence)),
  'has no empty string': (text) => text.trim() !== '',
};

/** Returns the keys of `strings` that fail the check named `checkName`. */
function listFailingKeys(checkName, strings, english) {
  return Object.keys(strings).filter(
    (key) => !STRING_CHECKS[checkName](strings[key], getEnglishText(english, key)),
  );
}

module.exports = { CHECK_NAMES: Object.keys(STRING_CHECKS), listExpectedKeys, listFailingKeys };
