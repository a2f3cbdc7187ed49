import { getSearchCondition, selectPage } from './listQueries';
import { PANTRY_ITEM_TABLE } from './pantryItemRepository';

function getListCondition({ filter, query, latestSoonDate }) {
  const stock = {
    onShelf: { sql: 'jarsLeft > 0', parameters: [] },
    useSoon: { sql: 'jarsLeft > 0 AND bestBy <= ?', parameters: [latestSoonDate] },
    empty: { sql: 'jarsLeft = 0', parameters: [] },
  }[filter];
  const search = getSearchCondition(query);
  return {
    sql: `${stock.sql} AND ${search.sql}`,
    parameters: [...stock.parameters, ...search.parameters],
  };
}

/**
 * Returns a page of pantry items by location, soonest best-by date first within each. Each has the
 * `lot` of its batch, or null once the batch is deleted.
 */
export function getPantryPage(connection, { limit, ...criteria }) {
  const { sql: condition, parameters } = getListCondition(criteria);
  const sql = `
    SELECT *, (SELECT lot FROM batch WHERE batch.id = pantryItem.batchId) AS lot
    FROM pantryItem WHERE ${condition} ORDER BY locationKey, bestBy, id`;
  return selectPage(connection, PANTRY_ITEM_TABLE, { sql, parameters, limit });
}

/** Sums the jars of the items that match `criteria`; by default, of the whole pantry. */
export async function countJarsLeft(connection, criteria = { filter: 'onShelf', query: '' }) {
  const { sql: condition, parameters } = getListCondition(criteria);
  const sql = `SELECT total(jarsLeft) AS jarCount FROM pantryItem WHERE ${condition}`;
  const row = await connection.getFirstAsync(sql, parameters);
  return row.jarCount;
}

/** Returns up to `limit` location names, the most used first. */
export async function listLocations(connection, limit) {
  const sql = `
    SELECT (SELECT location FROM pantryItem WHERE locationKey = usage.locationKey) AS location
    FROM (
      SELECT locationKey, count(*) AS itemCount FROM pantryItem
      WHERE locationKey <> '' GROUP BY locationKey
    ) AS usage
    ORDER BY itemCount DESC, locationKey LIMIT ?`;
  const rows = await connection.getAllAsync(sql, [limit]);
  return rows.map((row) => row.location);
}
