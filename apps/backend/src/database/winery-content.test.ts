import { SECTIONS, sectionSchemas } from '@winery-guide/schemas';
import { expect, it } from 'vitest';
import { RECORDS } from '../testing/samples';
import { recordOf } from './winery-content';
import { newRecordRow } from './winery-rows';

it.for(SECTIONS)('gives a stored record of %s each default that it lacks', (section) => {
  const schema = sectionSchemas[section];
  const required = Object.entries(RECORDS[section]).filter(
    ([name]) => !schema.shape[name].safeParse(undefined).success,
  );
  const stored = Object.fromEntries(required);
  expect(recordOf(newRecordRow('winery', section, stored, 0))).toMatchObject(schema.parse(stored));
});

it('still reads a record that today’s rules would refuse', () => {
  const row = newRecordRow('winery', 'wines', { ...RECORDS.wines, abv: 40 }, 0);
  expect(recordOf(row)).toMatchObject({ abv: 40 });
});
