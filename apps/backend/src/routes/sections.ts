import { recordSchema, SECTIONS, sectionSchemas, versionSchema } from '@winery-guide/schemas';
import type * as z from 'zod';
import {
  createRecord,
  deleteRecord,
  setRecordHidden,
  updateRecord,
  type RecordAddress,
} from '../controllers/sections';
import type { SectionFields } from '../controllers/winery-rows';
import { HIDING, type Routes } from './route';

export const sectionRoutes: Routes = (route, services) => {
  for (const section of SECTIONS) {
    const list = `/wineries/{wineryId}/${section}` as const;
    const fields = sectionSchemas[section];
    const edit = (fields as z.ZodObject).safeExtend(
      versionSchema.shape,
    ) as unknown as z.ZodType<SectionFields>;
    const returns = recordSchema(section);
    const addressOf = ({ wineryId, recordId }: Record<'wineryId' | 'recordId', string>): RecordAddress => ({
      wineryId,
      section,
      id: recordId,
    });

    route(
      `POST ${list}`,
      { summary: `Add to ${section}`, access: 'wineryStaff', body: fields, returns, creates: true },
      ({ params, body }) => createRecord(services, params.wineryId, section, body),
    );

    route(
      `PUT ${list}/{recordId}`,
      { summary: `Edit in ${section}`, access: 'wineryStaff', body: edit, returns },
      ({ params, body }) => updateRecord(services, addressOf(params), body),
    );

    route(
      `DELETE ${list}/{recordId}`,
      { summary: `Delete from ${section}`, access: 'wineryStaff' },
      ({ params }) => deleteRecord(services, addressOf(params)),
    );

    for (const { action, verb, hidden } of HIDING) {
      route(
        `POST ${list}/{recordId}/${action}`,
        { summary: `${verb} in ${section}`, access: 'admin' },
        ({ params }) => setRecordHidden(services, addressOf(params), hidden),
      );
    }
  }
};
