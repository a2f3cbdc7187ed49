import { deleteDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME, openDatabase } from '../src/storage/database';
import { getOptions, setOptions } from './options';
import { createBrowserPlatform } from './platform';
import { deleteStoredFiles } from './platform/files';
import { loadSampleData } from './sampleData';

async function deleteAllData() {
  localStorage.clear();
  await deleteStoredFiles();
  await deleteDatabaseAsync(DATABASE_NAME);
}

/**
 * Prepares the data and returns the platform object. `dataMode` 'empty' deletes all data, 'sample'
 * replaces it with the sample data, and any other value keeps it.
 */
export async function preparePlatform(dataMode) {
  if (dataMode === 'empty' || dataMode === 'sample') await deleteAllData();
  const platform = await createBrowserPlatform();
  if (dataMode === 'sample') {
    const database = await openDatabase(platform.sqlite);
    await loadSampleData({ database, platform });
    await database.close();
  }

  // The toolbar and the browser tests control the simulated phone through this global.
  window.jarfulDev = {
    platform,
    setOptions,
    advanceClock: (durationMs) =>
      setOptions({ clockOffsetMs: getOptions().clockOffsetMs + durationMs }),
  };
  return platform;
}
