import {
  CHECK_NAMES,
  listExpectedKeys,
  listFailingKeys,
} from '../../scripts/translations/localeChecks';
import { listLocaleTags, readStrings } from '../../scripts/translations/localeFiles';
import { listStaleKeys } from '../../scripts/translations/sourceHashes';
import { recipes } from '../../src/content';
import { countCharacters, MAX_BATCH_NAME_LENGTH } from '../../src/domain/limits';
import i18n, { activateLanguage } from '../../src/i18n';
import { LANGUAGES } from '../../src/i18n/languages';

const english = readStrings('en');
const languageTags = LANGUAGES.map(({ tag }) => tag);

test('every locale file is offered as a language', () => {
  expect([...languageTags].sort()).toEqual(listLocaleTags().sort());
});

test('no English text changed after it was translated', () => {
  expect(listStaleKeys(english)).toEqual([]);
});

describe.each(languageTags.filter((tag) => tag !== 'en'))('%s', (tag) => {
  const strings = readStrings(tag);

  test('has the English keys, in every plural form that it needs', () => {
    expect(Object.keys(strings).sort()).toEqual(listExpectedKeys(english, tag).sort());
  });

  test.each(CHECK_NAMES)('%s', (checkName) => {
    expect(listFailingKeys(checkName, strings, english)).toEqual([]);
  });

  test('gives each glossary term a different name', () => {
    const names = Object.keys(strings)
      .filter((key) => /^glossary\..*\.name$/.test(key))
      .map((key) => strings[key]);

    expect([...new Set(names)]).toEqual(names);
  });

  // A session stores the translated recipe name, and the database refuses a longer one.
  test('has no recipe name that is too long for a batch', () => {
    const names = recipes.map((recipe) => strings[recipe.name]);
    expect(names.filter((name) => countCharacters(name) > MAX_BATCH_NAME_LENGTH)).toEqual([]);
  });

  test('is the text that the app shows once it is activated', () => {
    activateLanguage(tag);

    expect(i18n.t('calculator.lowAcidLock')).toBe(strings['calculator.lowAcidLock']);
  });
});
