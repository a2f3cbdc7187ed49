// jszip has no public way to get an entry's size before it expands the entry, so this module reads
// the sizes from the zip's central directory. Numbers are byte offsets within a record.
const END_RECORD = { signature: 0x06054b50, length: 22, directorySize: 12, directoryOffset: 16 };
const ENTRY = { length: 46, expandedSize: 24, nameLength: 28, extraLength: 30, commentLength: 32 };
const MAX_COMMENT_LENGTH = 0xffff;

function findCentralDirectory(view) {
  const lastOffset = view.byteLength - END_RECORD.length;
  const firstOffset = Math.max(0, lastOffset - MAX_COMMENT_LENGTH);
  for (let offset = lastOffset; offset >= firstOffset; offset -= 1) {
    if (view.getUint32(offset, true) !== END_RECORD.signature) continue;
    const start = view.getUint32(offset + END_RECORD.directoryOffset, true);
    const end = start + view.getUint32(offset + END_RECORD.directorySize, true);
    if (end <= offset) return { start, end };
  }
  return null;
}

/** Returns the declared size of all entries, or null if the end of the zip is missing. */
export function getExpandedSizeBytes(zipBytes) {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const directory = findCentralDirectory(view);
  if (!directory) return null;

  let expandedSizeBytes = 0;
  let offset = directory.start;
  while (offset + ENTRY.length <= directory.end) {
    expandedSizeBytes += view.getUint32(offset + ENTRY.expandedSize, true);
    offset +=
      ENTRY.length +
      view.getUint16(offset + ENTRY.nameLength, true) +
      view.getUint16(offset + ENTRY.extraLength, true) +
      view.getUint16(offset + ENTRY.commentLength, true);
  }
  return expandedSizeBytes;
}
