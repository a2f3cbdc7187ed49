// Control characters, and characters that a file system or a file URI gives a meaning to.
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|%#^`[\]{}]/g;

// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a file name that is valid on phones and computers. `baseName` may be any user text. */
export function createFileName(baseName, extension) {
  const printableName = baseName.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const truncatedName = Array.from(printableName).slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${truncatedName.replace(/^[. ]+|[. ]+$/g, '') || 'Jarful'}.${extension}`;
}
