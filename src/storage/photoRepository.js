import { deleteRecord, getRecord, insertRecord, selectRecords, updateRecord } from './rows';

export const PHOTO_TABLE = { name: 'photo', columns: ['id', 'batchId', 'fileUri', 'createdAt'] };

export function insertPhoto(connection, photo) {
  return insertRecord(connection, PHOTO_TABLE, photo);
}

export function getPhoto(connection, photoId) {
  return getRecord(connection, PHOTO_TABLE, photoId);
}

/** Returns the batch's photos, oldest first. */
export function listPhotos(connection, batchId) {
  const sql = 'SELECT * FROM photo WHERE batchId = ? ORDER BY createdAt, rowid';
  return selectRecords(connection, PHOTO_TABLE, sql, [batchId]);
}

/** Returns the photos of all batches, newest first. */
export function listAllPhotos(connection) {
  const sql = 'SELECT * FROM photo ORDER BY createdAt DESC, rowid DESC';
  return selectRecords(connection, PHOTO_TABLE, sql);
}

export function updatePhoto(connection, photoId, changes) {
  return updateRecord(connection, PHOTO_TABLE, photoId, changes);
}

export function deletePhotoRow(connection, photoId) {
  return deleteRecord(connection, PHOTO_TABLE, photoId);
}
