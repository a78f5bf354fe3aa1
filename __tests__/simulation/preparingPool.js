/**
 * Wraps `pool` so that it prepares every statement, and plans each once. The server plans most
 * for their values, which gains nothing on a seed's few rows and takes half of PostgreSQL's time.
 */
export function createPreparingPool(pool) {
  const names = new Map();
  const knownClients = new WeakSet();
  function prepareStatement(statement) {
    if (!statement.values?.length) {
      return statement;
    }
    if (!names.has(statement.text)) {
      names.set(statement.text, `simulation${names.size}`);
    }
    return { ...statement, name: names.get(statement.text) };
  }
  return {
    query: text => pool.query(text),
    async connect() {
      const client = await pool.connect();
      if (!knownClients.has(client)) {
        knownClients.add(client);
        await client.query('SET plan_cache_mode = force_generic_plan');
      }
      return {
        query: (statement, callback) =>
          client.query(prepareStatement(statement), callback),
        release: error => client.release(error),
        end: () => client.end(),
      };
    },
  };
}
