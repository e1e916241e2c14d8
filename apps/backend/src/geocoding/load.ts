import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize } from 'node:v8';
import { BUNDLED_DATA_DIR } from '../paths';
import { Gazetteer } from './gazetteer';
import { refill } from './packed';

/** Written by the build, since making it takes a second. */
export const GAZETTEER_FILE = join(BUNDLED_DATA_DIR, 'places/gazetteer.bin');

let loading: Promise<Gazetteer> | undefined;

async function readGazetteer(): Promise<Gazetteer> {
  return refill(new Gazetteer(), deserialize(await readFile(GAZETTEER_FILE)));
}

/** One gazetteer a process, read when first needed, and again next time if that fails. */
export function loadGazetteer(): Promise<Gazetteer> {
  return (loading ??= readGazetteer().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));
}
