// Hermes lacks these constructors. Deleting them makes a missing polyfill fail in Node too.
const MISSING_CONSTRUCTORS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of MISSING_CONSTRUCTORS) {
  delete Intl[name];
}
