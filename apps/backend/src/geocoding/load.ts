import { setImmediate as nextTurn } from 'node:timers/promises';
import { Gazetteer } from './gazetteer';
import { readGeoNames } from './geonames';

const RECORDS_A_TURN = 1000;

// One gazetteer a process, read when first needed. Both functions advance the same reading.
let reading: { gazetteer: Gazetteer; records: ReturnType<typeof readGeoNames> } | undefined;

/** Reads a few more records, and gives the gazetteer once it is whole. */
function advance(): Gazetteer | undefined {
  const { gazetteer, records } = (reading ??= { gazetteer: new Gazetteer(), records: readGeoNames() });
  try {
    for (let count = 0; count < RECORDS_A_TURN; count++) {
      const record = records.next();
      if (record.done) return gazetteer;
      gazetteer.add(record.value);
    }
    return undefined;
  } catch (error) {
    // Start afresh next time rather than answer from half a gazetteer.
    reading = undefined;
    throw error;
  }
}

/** Lets other requests run while it loads. */
export async function loadGazetteer(): Promise<Gazetteer> {
  let gazetteer;
  while (!(gazetteer = advance())) await nextTurn();
  return gazetteer;
}

export function loadGazetteerNow(): Gazetteer {
  let gazetteer;
  while (!gazetteer) gazetteer = advance();
  return gazetteer;
}
