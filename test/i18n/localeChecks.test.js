import { listExpectedKeys, listFailingKeys } from '../../scripts/translations/localeChecks';
import { readStrings } from '../../scripts/translations/localeFiles';
import { listStaleKeys } from '../../scripts/translations/sourceHashes';

const english = { step: 'Boil the <lid>lid</lid> for {{time}}. Never taste the food.' };

test.each([
  ['has the English placeholders', '<lid>Deckel</lid> kochen. Nie probieren.'],
  ['has the English glossary tags', '</lid>Deckel<lid> {{time}} kochen. Nie probieren.'],
  ['has no number that English lacks', '<lid>Deckel</lid> ٢ × {{time}} kochen. Nie probieren.'],
  ['has no sentence left in English', '<lid>Deckel</lid> {{time}} kochen. Never taste the food.'],
  ['has no empty string', ' '],
])('the check "%s" rejects "%s"', (checkName, step) => {
  expect(listFailingKeys(checkName, { step }, english)).toEqual(['step']);
});

test('expects four plural forms in Polish', () => {
  expect(listExpectedKeys({ jar_one: '', jar_other: '' }, 'pl')).toEqual([
    'jar_one',
    'jar_few',
    'jar_many',
    'jar_other',
  ]);
});

test('names a key whose English text changed after it was translated', () => {
  const editedEnglish = { ...readStrings('en'), 'calculator.lowAcidLock': 'Edited text' };

  expect(listStaleKeys(editedEnglish)).toContain('calculator.lowAcidLock');
});
