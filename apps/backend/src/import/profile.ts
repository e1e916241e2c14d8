import { wineryInputSchema, type Winery } from '@winery-guide/schemas';
import type * as z from 'zod';
import { isScientific } from './numbers';
import type { Pin } from './pin';
import { quoted, shortened } from '../quoted';
import type { Cells } from './sheet';

export type Profile = Pick<
  Winery,
  'name' | 'description' | 'address' | 'town' | 'postalCode' | 'phone' | 'website' | 'tags'
>;

const FIELDS = wineryInputSchema.shape;

function oneLine(text: string | undefined, separator: string): string | undefined {
  return text?.replace(/,? ?\n\s*/g, separator);
}

/** The name that a row gives its winery, or why it gives none. */
export function nameOf({ name }: Cells): string | { fault: string } {
  if (!name) return { fault: 'no name' };
  const { data, error } = FIELDS.name.safeParse(oneLine(name, ' '));
  return data ?? { fault: `name ${quoted(name)}: ${error?.issues[0]?.message}` };
}

/** A cell that the winery's form would refuse is left out and reported; the row stays. */
export function profileOf(name: string, cells: Cells, pin: Pin, warn: (cause: string) => void): Profile {
  const checked = (
    field: keyof Profile,
    typed: string | undefined,
    schema: z.ZodType<string | null | undefined>,
  ): string | undefined => {
    if (!typed) return undefined;
    const { data, error } = schema.safeParse(typed);
    if (error) warn(`${field} ${quoted(typed)} left out: ${error.issues[0]?.message}`);
    return data ?? undefined;
  };

  const description = shortened(cells.description ?? '', FIELDS.description.unwrap().maxLength ?? Infinity);
  if (description !== (cells.description ?? '')) warn(`description cut to ${description.length} characters`);

  const typedTags = new Set(cells.tags?.toLowerCase().split(/ ?[,;|\n] ?/));
  const tags = [...typedTags].flatMap((tag) => checked('tags', tag, FIELDS.tags.unwrap().element) ?? []);
  const tooMany = tags.length > 0 ? FIELDS.tags.safeParse(tags).error : undefined;
  if (tooMany) warn(`tags left out: ${tooMany.issues[0]?.message}`);

  const roundedPhone = isScientific(cells.phone ?? '');
  if (roundedPhone)
    warn(`phone ${cells.phone} left out: the spreadsheet rounded it; format the column as text`);

  return {
    name,
    description,
    address: checked('address', oneLine(cells.address, ', '), FIELDS.address) ?? '',
    town: checked('town', oneLine(pin.town, ' '), FIELDS.town) ?? '',
    postalCode: checked('postalCode', pin.postalCode, FIELDS.postalCode) ?? '',
    phone: roundedPhone ? undefined : checked('phone', oneLine(cells.phone, ', '), FIELDS.phone),
    website: checked('website', cells.website, FIELDS.website),
    tags: tooMany ? [] : tags,
  };
}
