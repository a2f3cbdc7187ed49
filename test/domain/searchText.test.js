import { matchesSearchQuery } from '../../src/domain/searchText';

test.each([
  ['case', 'Green beans', 'GREEN'],
  ['accents', 'Purée de pêches', 'puree peches'],
  ['word order', 'Green beans', 'beans green'],
  ['extra spaces', 'Green beans', '  green \u00a0 beans '],
  ['the Turkish dotless i', 'Mısır', 'MISIR'],
  ['the German sharp s', 'Soße', 'sosse'],
  ['a typographic apostrophe', "Mom's jam", 'mom’s'],
  ['the digit script', 'Lot 27', '٢٧'],
])('ignores %s', (_, text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(true);
});

test('requires every word of the query', () => {
  expect(matchesSearchQuery('Green beans', 'green peas')).toBe(false);
});
