// Usage: npm run translations [-- key ...]
// Records the given keys as translated, then lists the keys that are still stale.
const { readStrings } = require('./localeFiles');
const { listStaleKeys, recordTranslatedKeys } = require('./sourceHashes');

const english = readStrings('en');
recordTranslatedKeys(english, process.argv.slice(2));

const staleKeys = listStaleKeys(english);
console.log([`Stale keys: ${staleKeys.length}`, ...staleKeys].join('\n'));
process.exitCode = staleKeys.length === 0 ? 0 : 1;
