function toSqlValue(value) {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

/** Accepts what expo-sqlite accepts: one array, one object of named values, or variadic values. */
function toBindings(params) {
  const [firstParam] = params;
  if (Array.isArray(firstParam)) return firstParam.map(toSqlValue);
  if (firstParam && typeof firstParam === 'object' && !ArrayBuffer.isView(firstParam)) {
    return Object.fromEntries(
      Object.entries(firstParam).map(([name, value]) => [name, toSqlValue(value)]),
    );
  }
  return params.map(toSqlValue);
}

function selectRows(database, sql, params = []) {
  const statement = database.prepare(sql);
  try {
    statement.bind(toBindings(params));
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** Exposes `file.database`, a sql.js database, through expo-sqlite's asynchronous methods. */
export function createSqliteConnection({ Database, file, isReadOnly = () => false }) {
  let isClosed = false;

  function getDatabase() {
    if (isClosed) throw new Error('Access to a closed database connection');
    file.database.run(`PRAGMA query_only = ${isReadOnly()}`);
    return file.database;
  }

  // sql.js reopens its handle to export or load bytes, which resets `foreign_keys`.
  function preserveForeignKeys(operation) {
    const [{ foreign_keys: foreignKeys }] = selectRows(getDatabase(), 'PRAGMA foreign_keys');
    const result = operation();
    file.database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
    return result;
  }

  const connection = {
    async execAsync(sql) {
      getDatabase().exec(sql);
    },
    async runAsync(sql, ...params) {
      const database = getDatabase();
      selectRows(database, sql, params);
      const resultSql = 'SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId';
      return selectRows(database, resultSql)[0];
    },
    getFirstAsync: async (sql, ...params) => selectRows(getDatabase(), sql, params)[0] ?? null,
    getAllAsync: async (sql, ...params) => selectRows(getDatabase(), sql, params),
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    serializeAsync: async () => preserveForeignKeys(() => file.database.export()),
    async closeAsync() {
      isClosed = true;
    },

    replaceContents(bytes) {
      if (isReadOnly()) throw new Error('attempt to write a readonly database');
      preserveForeignKeys(() => {
        file.database.close();
        file.database = new Database(bytes);
      });
    },
  };
  return connection;
}
