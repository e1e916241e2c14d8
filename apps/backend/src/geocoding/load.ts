import { DISTRICTS_FILE } from './district';
import { Gazetteer } from './gazetteer';
import { readGeoNames } from './geonames';
import { inTurns } from './in-turns';
import { rowsOf } from './tsv';

let loading: Promise<Gazetteer> | undefined;

async function readGazetteer(): Promise<Gazetteer> {
  const gazetteer = new Gazetteer();
  await inTurns(readGeoNames(), (record) => gazetteer.add(record));
  await inTurns(rowsOf(DISTRICTS_FILE), (row) => gazetteer.districts.add(row));
  return gazetteer;
}

/** One gazetteer a process, read when first needed, and again next time if that fails. */
export function loadGazetteer(): Promise<Gazetteer> {
  return (loading ??= readGazetteer().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));
}
