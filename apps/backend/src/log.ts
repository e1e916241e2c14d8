import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Database and mail errors quote the values that they choked on, so only the kind and the place are kept. */
function withoutValues(error: NodeJS.ErrnoException): object {
  const at = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  const cause = error.cause instanceof Error ? withoutValues(error.cause) : undefined;
  return { type: error.name, code: error.code, at: at?.map((line) => line.trim()), cause };
}

// A closed pipe or a full disk loses lines of the log. Unheard, its error would end the process.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

export function openLog(level: string, destination: DestinationStream = process.stdout): Log {
  return pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { fault: withoutValues },
    },
    destination,
  );
}
