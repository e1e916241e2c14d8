import { writeFileSync } from 'node:fs';
import { serialize } from 'node:v8';
import { DISTRICTS_FILE } from '../../src/geocoding/district';
import { Gazetteer } from '../../src/geocoding/gazetteer';
import { readGeoNames } from '../../src/geocoding/geonames';
import { GAZETTEER_FILE } from '../../src/geocoding/load';
import { rowsOf } from '../../src/geocoding/tsv';

const gazetteer = new Gazetteer();
for (const record of readGeoNames()) gazetteer.add(record);
for (const row of rowsOf(DISTRICTS_FILE)) gazetteer.districts.add(row);
writeFileSync(GAZETTEER_FILE, serialize(gazetteer.stored()));
