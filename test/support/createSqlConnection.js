// The WebAssembly build needs no native module, and it is the same SQLite engine as on the phone.
import initSqlJs from 'sql.js';

let sqlJsPromise;

function toRowObject(columnNames, values) {
  const row = {};
  for (let index = 0; index < columnNames.length; index += 1) {
    row[columnNames[index]] = values[index];
  }
  return row;
}

/** Opens an in-memory SQLite database behind the async methods of expo-sqlite that the app uses. */
export async function createSqlConnection() {
  sqlJsPromise ??= initSqlJs();
  const { Database } = await sqlJsPromise;
  const database = new Database();

  function selectRows(sql, parameters, maxRowCount) {
    const statement = database.prepare(sql);
    try {
      statement.bind(parameters);
      // Column names are read once per statement, as expo-sqlite does. getAsObject() would read
      // them for every row.
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (rows.length < maxRowCount && statement.step()) {
        rows.push(toRowObject(columnNames, statement.get()));
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  const connection = {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters = []) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async (sql, parameters = []) => selectRows(sql, parameters, Infinity),
    getFirstAsync: async (sql, parameters = []) => selectRows(sql, parameters, 1)[0] ?? null,
    async withTransactionAsync(task) {
      try {
        await this.execAsync('BEGIN');
        await task();
        await this.execAsync('COMMIT');
      } catch (error) {
        await this.execAsync('ROLLBACK');
        throw error;
      }
    },
    // The data stays in memory, so that a test can reopen it as the app does after a restart.
    async closeAsync() {},
    /** For a test that opens hundreds of databases, which would fill the WebAssembly heap. */
    freeMemory: () => database.close(),
  };
  return connection;
}
