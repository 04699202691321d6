/** Returns the version, the schema and every row of a database, for comparison with toEqual. */
export async function dumpDatabase(connection) {
  const schema = await connection.getAllAsync('SELECT type, name, sql FROM sqlite_schema');
  const tables = {};
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    tables[name] = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return { ...(await connection.getFirstAsync('PRAGMA user_version')), schema, tables };
}
