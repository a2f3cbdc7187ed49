import { insertBatch } from '../../src/storage/batchRepository';
import { saveJarSeals } from '../../src/storage/jarSealRepository';
import { insertPantryItem } from '../../src/storage/pantryItemRepository';
import { buildBatch, buildPantryItem } from './records';

/**
 * Stores one batch per entry of `overridesList`, with the ids batch-1, batch-2 and so on.
 * An entry with `seals` (a boolean per jar) is stored as checked.
 */
export function insertBatches({ database }, overridesList) {
  return database.write(async (connection) => {
    for (const [index, { seals, ...overrides }] of overridesList.entries()) {
      const sealFields = seals && { sealState: 'checked', jarCount: seals.length };
      const batch = buildBatch({ id: `batch-${index + 1}`, ...sealFields, ...overrides });
      await insertBatch(connection, batch);
      if (seals) await saveJarSeals(connection, batch.id, seals);
    }
  });
}

/** Stores one item per entry of `overridesList`, with the ids pantry-item-1 and so on. */
export function insertPantryItems({ database }, overridesList) {
  return database.write(async (connection) => {
    for (const [index, overrides] of overridesList.entries()) {
      const pantryItem = buildPantryItem({ id: `pantry-item-${index + 1}`, ...overrides });
      await insertPantryItem(connection, pantryItem);
    }
  });
}
