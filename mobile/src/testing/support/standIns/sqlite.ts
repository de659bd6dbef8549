import { host } from '../host';

// The data outlives a connection, as a file would.
const databases = new Map();

function connect(name) {
  if (!databases.has(name)) databases.set(name, new host.Sqlite(':memory:'));
  const sqlite = databases.get(name);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    getAllAsync: async (sql, params) => sqlite.prepare(sql).all(...params),
    prepareAsync: async (sql) => {
      const statement = sqlite.prepare(sql);
      return { executeAsync: async (params) => statement.run(...params) };
    },
  };
}

export const sqliteModule = { openDatabaseAsync: async (name) => connect(name) };
