// Table and column names come from source code. Values are always bound as parameters.

export function insertRow(connection, table, row, conflictClause = '') {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return connection.runAsync(
    `INSERT INTO ${table} (${columns}) VALUES (${placeholders}) ${conflictClause}`,
    Object.values(row),
  );
}

export function updateRow(connection, table, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return connection.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

export async function selectValue(connection, sql, parameters = []) {
  const row = await connection.getFirstAsync(sql, parameters);
  return Object.values(row)[0];
}

/** Reads one aggregated JSON value, which is far cheaper than one native object per row. */
export async function selectJson(connection, sql, parameters) {
  return JSON.parse(await selectValue(connection, sql, parameters));
}
