import { openDatabase } from '../../src/storage/database';
import { saveSettings } from '../../src/storage/settingsRepository';
import { createFakePlatform } from '../fakes/platform';
import { buildSettings } from './records';

/** Resolves with `{ database, platform }`. Pass the same `platform` again to simulate a restart. */
export async function createServiceContext({ platform = createFakePlatform() } = {}) {
  return { database: await openDatabase(platform.sqlite), platform };
}

/** Creates a service context whose database holds `buildSettings(settings)`. */
export async function createOnboardedContext(settings) {
  const serviceContext = await createServiceContext();
  await serviceContext.database.write((connection) =>
    saveSettings(connection, buildSettings(settings)),
  );
  return serviceContext;
}
