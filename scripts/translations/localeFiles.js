const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const LOCALES_DIRECTORY = path.join(__dirname, '../../src/i18n/locales');

function flattenStrings(tree, keyPrefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenStrings(value, `${keyPrefix}${name}.`),
  );
}

/** Returns the strings of the language `tag` by dotted key. */
function readStrings(tag) {
  const tree = JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, `${tag}.json`), 'utf8'));
  return Object.fromEntries(flattenStrings(tree));
}

function listLocaleTags() {
  return readdirSync(LOCALES_DIRECTORY).map((fileName) => path.basename(fileName, '.json'));
}

module.exports = { listLocaleTags, readStrings };
