import { openDatabase } from '../storage/database';
import { NewerSchemaError } from '../storage/migrations';

/** Resolves with `{ database }`, or `{ errorCode: 'newerVersion' | 'unreadable' }`. */
export async function openAppDatabase(platform) {
  try {
    return { database: await openDatabase(platform.sqlite) };
  } catch (error) {
    return { errorCode: error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable' };
  }
}
