import { LIMITS } from '@winery-guide/schemas';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { ImportError } from '../import-error';

export async function readBytes(path: string): Promise<Buffer> {
  // Reading one byte past the limit also bounds a pipe, which has no size to check.
  const bytes = await buffer(createReadStream(path, { end: LIMITS.importBytes })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new ImportError(
        `Cannot read ${path}: ${error.code === 'ENOENT' ? 'no such file' : error.message}`,
      );
    },
  );
  if (bytes.length > LIMITS.importBytes) {
    throw new ImportError(
      `The file is larger than the limit of ${LIMITS.importBytes / 2 ** 20} MB. Split it in parts.`,
    );
  }
  return bytes;
}
