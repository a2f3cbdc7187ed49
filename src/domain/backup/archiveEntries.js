import { InvalidBackupError, MANIFEST_ENTRY_NAME } from './backupFormat';

// Some Windows tools separate directories with a backslash.
function toPathSegments(entryName) {
  return entryName.split(/[/\\]/);
}

function isOutsideArchive(entryName) {
  return /^([/\\]|[a-z]:)/i.test(entryName) || toPathSegments(entryName).includes('..');
}

/**
 * Maps `[entryName, entry]` pairs by their name relative to the manifest's directory, so that a
 * backup zipped again inside a directory reads like the original. Entries are only looked up by an
 * expected name, so additions such as __MACOSX and Thumbs.db have no effect.
 */
export function indexArchiveEntries(namedEntries) {
  if (namedEntries.some(([entryName]) => isOutsideArchive(entryName))) {
    throw new InvalidBackupError('unsafeEntry');
  }

  const manifestPaths = namedEntries
    .map(([entryName]) => toPathSegments(entryName))
    .filter((segments) => segments.at(-1) === MANIFEST_ENTRY_NAME);
  if (manifestPaths.length !== 1) throw new InvalidBackupError('notBackup');
  const rootPrefix = manifestPaths[0].join('/').slice(0, -MANIFEST_ENTRY_NAME.length);

  const entriesByName = new Map();
  for (const [entryName, entry] of namedEntries) {
    const path = toPathSegments(entryName).join('/');
    if (path.startsWith(rootPrefix)) entriesByName.set(path.slice(rootPrefix.length), entry);
  }
  return entriesByName;
}
