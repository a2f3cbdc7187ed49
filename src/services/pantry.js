import { getLatestSoonDate } from '../domain/bestBy';
import { PAGE_SIZE } from '../domain/paging';
import { createPantryItem } from '../domain/pantryItem';
import { getBatch } from '../storage/batchRepository';
import {
  adjustJarsLeft,
  deletePantryItem,
  getPantryItem,
  getPantryItemByBatchId,
  insertPantryItem,
  updatePantryItem,
} from '../storage/pantryItemRepository';
import { countJarsLeft, getPantryPage, listLocations } from '../storage/pantryQueries';
import { getSettings } from '../storage/settingsRepository';

export const PANTRY_FILTERS = ['onShelf', 'useSoon', 'empty'];

const MAX_SUGGESTED_LOCATIONS = 8;

/**
 * Resolves with the first `limit` items that match `filter` and `query`. `matchingJarCount` sums
 * the matches of all pages, and `jarsLeftCount` the whole pantry.
 */
export function loadPantryPage(
  { database, platform },
  { filter = 'onShelf', query = '', limit = PAGE_SIZE } = {},
) {
  const criteria = { filter, query, latestSoonDate: getLatestSoonDate(platform.clock.getNowMs()) };
  return database.read(async (connection) => {
    const page = await getPantryPage(connection, { ...criteria, limit });
    return {
      pantryItems: page.records,
      hasMore: page.hasMore,
      matchingJarCount: await countJarsLeft(connection, criteria),
      jarsLeftCount: await countJarsLeft(connection),
    };
  });
}

export function loadLocations({ database }) {
  return database.read((connection) => listLocations(connection, MAX_SUGGESTED_LOCATIONS));
}

/** Resolves with null once the item is deleted. */
export function loadPantryItem({ database }, { pantryItemId }) {
  return database.read((connection) => getPantryItem(connection, pantryItemId));
}

/**
 * Creates the pantry item of a batch, inside the caller's `database.write` task. Does nothing if
 * `jarsLeft` is 0 or the batch already has an item.
 */
export async function addBatchToPantry({ platform }, connection, { batchId, jarsLeft, location }) {
  if (jarsLeft === 0 || (await getPantryItemByBatchId(connection, batchId))) return;
  const id = platform.ids.createUuid();
  const batch = await getBatch(connection, batchId);
  const { shelfLifeMonths } = await getSettings(connection);
  const pantryItem = createPantryItem({ id, batch, jarsLeft, location, shelfLifeMonths });
  await insertPantryItem(connection, pantryItem);
}

/** Resolves with the updated item, or with null if it had no jar left. */
export function decrementJarsLeft({ database }, { pantryItemId }) {
  return database.write(async (connection) => {
    const isAdjusted = await adjustJarsLeft(connection, pantryItemId, -1);
    return isAdjusted ? getPantryItem(connection, pantryItemId) : null;
  });
}

export function incrementJarsLeft({ database }, { pantryItemId }) {
  return database.write((connection) => adjustJarsLeft(connection, pantryItemId, 1));
}

/** `changes` may hold jarsLeft, location, bestBy and reminderOn. */
export function savePantryItem({ database }, { pantryItemId, changes }) {
  return database.write((connection) => updatePantryItem(connection, pantryItemId, changes));
}

export function removePantryItem({ database }, { pantryItemId }) {
  return database.write((connection) => deletePantryItem(connection, pantryItemId));
}
