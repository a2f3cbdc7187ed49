const { createHash } = require('node:crypto');
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

// For each key, the hash of the English text from which it was translated.
const HASHES_PATH = path.join(__dirname, 'sourceHashes.json');

const hashText = (text) => createHash('sha256').update(text).digest('hex').slice(0, 10);

const readSourceHashes = () => JSON.parse(readFileSync(HASHES_PATH, 'utf8'));

/** Returns the keys whose English text is new, or changed after it was translated. */
function listStaleKeys(english) {
  const sourceHashes = readSourceHashes();
  return Object.keys(english).filter((key) => sourceHashes[key] !== hashText(english[key]));
}

/** Records `translatedKeys` as current, and drops the keys that `english` no longer has. */
function recordTranslatedKeys(english, translatedKeys) {
  const sourceHashes = readSourceHashes();
  const entries = Object.keys(english).map((key) => [
    key,
    translatedKeys.includes(key) ? hashText(english[key]) : sourceHashes[key],
  ]);
  writeFileSync(HASHES_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

module.exports = { listStaleKeys, recordTranslatedKeys };
