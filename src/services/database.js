import { openDatabase } from '../storage/database';
import { NewerSchemaError } from '../storage/migrations';
import { getSettings } from '../storage/settingsRepository';
import { retainPhotoFiles } from './orphanedPhotos';

/**
 * Resolves with `{ database, storedSettings }`, or `{ errorCode: 'newerVersion' | 'unreadable' }`.
 * `storedSettings` is null before onboarding.
 */
export async function openAppDatabase(platform) {
  let database;
  try {
    database = await openDatabase(platform.sqlite);
    const storedSettings = await database.read(getSettings);
    // Photo files beside a database without settings belong to a database file that was lost.
    if (storedSettings === null) await retainPhotoFiles(platform, 'lost');
    return { database, storedSettings };
  } catch (error) {
    await Promise.allSettled([database?.close()]);
    return { errorCode: error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable' };
  }
}
