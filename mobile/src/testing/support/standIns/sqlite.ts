import { host } from '../host';

const databases = new Map();

/** expo-sqlite takes parameters as an array, an object or one by one, and stores booleans as numbers. */
function bind(params) {
  const values = params.length === 1 && Array.isArray(params[0]) ? params[0] : params;
  return values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

function connect(name) {
  if (!databases.has(name)) databases.set(name, new host.Sqlite(':memory:'));
  const sqlite = databases.get(name);
  const all = (sql, params) => {
    const statement = sqlite.prepare(sql);
    if (statement.reader) return statement.all(...bind(params));
    statement.run(...bind(params));
    return [];
  };

  const database = {
    execAsync: async (sql) => void sqlite.exec(sql),
    getAllAsync: async (sql, ...params) => all(sql, params),
    getFirstAsync: async (sql, ...params) => all(sql, params)[0] ?? null,
    runAsync: async (sql, ...params) => {
      const { changes, lastInsertRowid } = sqlite.prepare(sql).run(...bind(params));
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    withTransactionAsync: async (work) => {
      sqlite.exec('BEGIN');
      try {
        await work();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    // The data outlives a connection, as a file would.
    closeAsync: async () => undefined,
  };
  return database;
}

export const sqliteModule = {
  openDatabaseAsync: async (name) => connect(name),
  deleteDatabaseAsync: async (name) => void databases.delete(name),
};
