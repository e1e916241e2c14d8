import { recordSchema, retrySchema, SECTIONS, sectionSchemas, versionSchema } from '@winery-guide/schemas';
import type * as z from 'zod';
import {
  createRecord,
  deleteRecord,
  setRecordHidden,
  updateRecord,
  type RecordAddress,
} from '../controllers/sections';
import type { SectionFields } from '../database/winery-rows';
import { HIDING, type Routes } from './route';

export const sectionRoutes: Routes = (route, services) => {
  for (const section of SECTIONS) {
    const list = `/wineries/{wineryId}/${section}` as const;
    const fieldsWith = ({ shape }: z.ZodObject): z.ZodType<SectionFields> =>
      (sectionSchemas[section] as z.ZodObject).safeExtend(shape) as unknown as z.ZodType<SectionFields>;
    const returns = recordSchema(section);
    const addressOf = ({ wineryId, recordId }: Record<'wineryId' | 'recordId', string>): RecordAddress => ({
      wineryId,
      section,
      id: recordId,
    });

    route(
      `POST ${list}`,
      {
        summary: `Add to ${section}`,
        access: 'wineryStaff',
        body: fieldsWith(retrySchema),
        returns,
        creates: true,
      },
      ({ caller, params, body }) => createRecord(services, caller, params.wineryId, section, body),
    );

    route(
      `PUT ${list}/{recordId}`,
      { summary: `Edit in ${section}`, access: 'wineryStaff', body: fieldsWith(versionSchema), returns },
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
