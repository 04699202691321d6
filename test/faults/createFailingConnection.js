const STATEMENT_METHODS = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

/**
 * Wraps `connection` so that one of its next statements rejects without running. BEGIN and COMMIT
 * count too, because withTransactionAsync sends them through the wrapped execAsync.
 */
export function createFailingConnection(connection) {
  let statementsUntilFailure = Infinity;
  const failingConnection = {
    ...connection,
    /** `statementNumber` starts at 1. */
    failStatement(statementNumber) {
      statementsUntilFailure = statementNumber;
    },
    hasFailed: () => statementsUntilFailure <= 0,
  };
  for (const methodName of STATEMENT_METHODS) {
    failingConnection[methodName] = async (sql, ...parameters) => {
      statementsUntilFailure -= 1;
      if (statementsUntilFailure === 0) {
        throw new Error(`Injected failure of statement: ${sql}`);
      }
      return connection[methodName](sql, ...parameters);
    };
  }
  return failingConnection;
}
