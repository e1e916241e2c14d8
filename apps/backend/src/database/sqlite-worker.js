// The far end of `ThreadConnection`. JavaScript, since a worker thread is started from a file as it is.
import Sqlite from 'better-sqlite3';
import { parentPort, workerData as file } from 'node:worker_threads';

const database = new Sqlite(file, { timeout: 0 });

function execute({ sql, parameters }) {
  const statement = database.prepare(sql);
  if (statement.reader) return { rows: statement.all(parameters) };
  return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
}

parentPort.on('message', (query) => {
  if (!query) {
    database.close();
    return parentPort.close();
  }
  try {
    parentPort.postMessage({ result: execute(query) });
  } catch ({ message, code }) {
    parentPort.postMessage({ message, code });
  }
});
