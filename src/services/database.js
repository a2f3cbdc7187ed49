import { openDatabase } from '../storage/database';
import { NewerSchemaError } from '../storage/migrations';
import { getSettings } from '../storage/settingsRepository';
import { retainPhotoFiles } from './orphanedPhotos';

/** Resolves with `{ database }`, or `{ errorCode: 'newerVersion' | 'unreadable' }`. */
export async function openAppDatabase(platform) {
  let database;
  try {
    database = await openDatabase(platform.sqlite);
    // Photo files beside a database without settings belong to a database file that was lost.
    if ((await database.read(getSettings)) === null) await retainPhotoFiles(platform, 'lost');
    return { database };
  } catch (error) {
    await Promise.allSettled([database?.close()]);
    return { errorCode: error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable' };
  }
}
