import { closeSync, openSync, readSync } from 'node:fs';
import { StringDecoder } from 'node:string_decoder';

const CHUNK_BYTES = 64 * 1024;

/** Reads a little at a time, so that the file is never in memory whole. */
export function* rowsOf(path: string): Generator<string[]> {
  const file = openSync(path, 'r');
  const chunk = Buffer.alloc(CHUNK_BYTES);
  const decoder = new StringDecoder();
  try {
    let unfinished = '';
    for (let length; (length = readSync(file, chunk)) > 0;) {
      const lines = (unfinished + decoder.write(chunk.subarray(0, length))).split('\n');
      unfinished = lines.pop() ?? '';
      for (const line of lines) if (line) yield line.split('\t');
    }
    if (unfinished) yield unfinished.split('\t');
  } finally {
    closeSync(file);
  }
}
