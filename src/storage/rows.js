// Maps records to rows. A table is described as
// { name, columns, booleanColumns?, jsonColumns?, internalColumns? }.
// The repository sets the internal columns; records do not carry them.

/** Converts a row, or null, to a record. Computed columns of the query are kept. */
function toRecord(table, row) {
  if (!row) return null;
  const { booleanColumns = [], jsonColumns = [], internalColumns = [] } = table;
  const record = {};
  for (const [column, value] of Object.entries(row)) {
    if (internalColumns.includes(column)) continue;
    if (value !== null && booleanColumns.includes(column)) record[column] = value === 1;
    else if (jsonColumns.includes(column)) record[column] = JSON.parse(value);
    else record[column] = value;
  }
  return record;
}

export function getColumnNames(table) {
  return [...table.columns, ...(table.internalColumns ?? [])];
}

function toParameter(table, column, value) {
  if (!getColumnNames(table).includes(column)) {
    throw new RangeError(`Table ${table.name} has no column named ${column}`);
  }
  if (table.jsonColumns?.includes(column)) return JSON.stringify(value);
  return typeof value === 'boolean' ? Number(value) : value;
}

function toColumnsAndParameters(table, record) {
  const columns = Object.keys(record).filter((column) => record[column] !== undefined);
  const parameters = columns.map((column) => toParameter(table, column, record[column]));
  return { columns, parameters };
}

export async function selectRecords(connection, table, sql, parameters = []) {
  const rows = await connection.getAllAsync(sql, parameters);
  return rows.map((row) => toRecord(table, row));
}

export async function selectRecord(connection, table, sql, parameters = []) {
  return toRecord(table, await connection.getFirstAsync(sql, parameters));
}

export function getRecord(connection, table, id) {
  return selectRecord(connection, table, `SELECT * FROM ${table.name} WHERE id = ?`, [id]);
}

/** Inserts `record`. An undefined field takes its column's default. */
export async function insertRecord(connection, table, record) {
  const { columns, parameters } = toColumnsAndParameters(table, record);
  const placeholders = columns.map(() => '?').join(', ');
  await connection.runAsync(
    `INSERT INTO ${table.name} (${columns.join(', ')}) VALUES (${placeholders})`,
    parameters,
  );
}

/** Sets the defined fields of `changes` on the row with `id`, if there is one. */
export async function updateRecord(connection, table, id, changes) {
  const { columns, parameters } = toColumnsAndParameters(table, changes);
  if (columns.length === 0) return;
  const assignments = columns.map((column) => `${column} = ?`).join(', ');
  await connection.runAsync(`UPDATE ${table.name} SET ${assignments} WHERE id = ?`, [
    ...parameters,
    id,
  ]);
}

export async function deleteRecord(connection, table, id) {
  await connection.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}
