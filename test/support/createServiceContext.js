import { openDatabase } from '../../src/storage/database';
import { createFakePlatform } from '../fakes/platform';

/** Resolves with `{ database, platform }`. Pass the same `platform` again to simulate a restart. */
export async function createServiceContext({ platform = createFakePlatform() } = {}) {
  return { database: await openDatabase(platform.sqlite), platform };
}
