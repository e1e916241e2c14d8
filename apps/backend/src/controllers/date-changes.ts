import { editDate, localDate, type DateEdit } from '@winery-guide/rules';
import { calendarDate, type Page, type Schedule, type TastingRoom } from '@winery-guide/schemas';
import { recordOf, wineryRow } from '../database/winery-content';
import { stamp, write } from '../database/write';
import { Refusal, validated } from '../refusal';
import type { Services } from '../services';

/** Edits one date in all of a winery's rooms, or in none. */
export function changeDate(
  services: Services,
  { wineryId, date }: { wineryId: string; date: string },
  edit: DateEdit,
): Promise<Page<TastingRoom>> {
  validated(calendarDate, date);
  return write(services, async ({ db, touch }) => {
    const { timezone } = await wineryRow(db, wineryId);
    const rows = await db
      .selectFrom('records')
      .selectAll()
      .where((record) => record.and({ wineryId, section: 'rooms' }))
      .orderBy('position')
      .execute();
    const rooms = rows.map(({ fields }) => JSON.parse(fields) as Schedule);
    const edited = editDate(rooms, date, edit, localDate(timezone, Date.now()));
    if (edited.problem !== undefined) throw new Refusal(422, { message: edited.problem });

    for (const [index, row] of rows.entries()) {
      if (edited.rooms[index] === rooms[index]) continue;
      const columns = { fields: JSON.stringify(edited.rooms[index]), updatedAt: stamp(row.updatedAt) };
      await db.updateTable('records').set(columns).where('id', '=', row.id).execute();
      Object.assign(row, columns);
      touch(wineryId);
    }
    return { items: rows.map((row) => recordOf(row) as TastingRoom) };
  });
}
