export const MAX_ALTITUDE_FT = 10_000;
export const MAX_ALTITUDE_M = 3048;

export const MIN_JAR_COUNT = 1;
export const MAX_JAR_COUNT = 30;

export const MAX_BATCH_NAME_LENGTH = 60;
export const MAX_LOT_LENGTH = 20;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_LOCATION_LENGTH = 40;

export const MAX_PHOTO_COUNT = 6;
export const MAX_PHOTO_SIZE_PX = 1600;

export const MIN_SHELF_LIFE_MONTHS = 1;
export const MAX_SHELF_LIFE_MONTHS = 24;

export const MAX_BACKUP_BYTES = 500_000_000;
export const MAX_BATCH_FILE_BYTES = 20_000_000;

/** Counts code points, as SQLite's length() does in the CHECK constraints. */
export function countCharacters(text) {
  return Array.from(text).length;
}
