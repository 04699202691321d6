// The reminder scheduler and the draft autosave write in the background, not for a player's tap.
const BACKGROUND_WRITE_PATTERN = /notificationIds|journalDrafts/;

/** Wraps a SQLite connection so that its next write, or all its reads, can be made to fail. */
export function createFaultInjector() {
  let isNextWriteFailing = false;
  let areReadsFailing = false;

  function checkRead(sql) {
    if (areReadsFailing) {
      throw new Error(`Read failed on request: ${sql}`);
    }
  }

  function checkWrite(sql) {
    if (isNextWriteFailing && !BACKGROUND_WRITE_PATTERN.test(sql)) {
      isNextWriteFailing = false;
      throw new Error(`Write failed on request: ${sql}`);
    }
  }

  return {
    failNextWrite() {
      isNextWriteFailing = true;
    },
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    wrapConnection(connection) {
      function wrapMethod(methodName, checkStatement) {
        return async (sql, ...parameters) => {
          checkStatement(sql);
          return connection[methodName](sql, ...parameters);
        };
      }
      return {
        runAsync: wrapMethod('runAsync', checkWrite),
        getAllAsync: wrapMethod('getAllAsync', checkRead),
        getFirstAsync: wrapMethod('getFirstAsync', checkRead),
        execAsync: (sql) => connection.execAsync(sql),
        withTransactionAsync: (task) => connection.withTransactionAsync(task),
        closeAsync: () => connection.closeAsync(),
      };
    },
  };
}
