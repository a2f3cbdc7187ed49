import { getSearchTerms } from '../domain/searchText';
import { selectRecords } from './rows';

/**
 * Returns the SQL condition and parameters for rows whose searchText has every word of `query`.
 * instr() has no wildcards, so % and _ are ordinary characters.
 */
export function getSearchCondition(query) {
  const terms = getSearchTerms(query);
  const conditions = terms.map(() => 'instr(searchText, ?) > 0');
  return { sql: conditions.join(' AND ') || 'TRUE', parameters: terms };
}

/** Returns the first `limit` records of `sql`, and whether more follow. */
export async function selectPage(connection, table, { sql, parameters, limit }) {
  const records = await selectRecords(connection, table, `${sql} LIMIT ?`, [
    ...parameters,
    limit + 1,
  ]);
  return { records: records.slice(0, limit), hasMore: records.length > limit };
}
