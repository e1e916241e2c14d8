import { withoutPoBox } from '@winery-guide/rules';
import { emailAddress, wineryInputSchema, wineryStatusSchema, type Winery } from '@winery-guide/schemas';
import type * as z from 'zod';
import { quoted, shortened } from '../quoted';
import { oneLine } from './files/cell-text';
import { isPoBoxAlone } from './identity';
import { isScientific } from './numbers';
import type { Pin } from './pin';
import type { Remark } from './room';
import type { Cells } from './cells';
import type { Row } from './sheet';

type TextField = 'name' | 'description' | 'address' | 'town' | 'postalCode' | 'phone' | 'website' | 'email';

/** What a row says of its winery. An empty cell is blank, and a field of which it says nothing is undefined. */
export type Profile = Partial<Record<TextField, string> & Pick<Winery, 'tags' | 'status'>> & { name: string };

const FIELDS = wineryInputSchema.shape;
const TAG = /\s*"((?:[^"]|"")+)"|[^,;|\n]+/g;

/** The name that a row gives its winery, or why it gives none. */
export function nameOf({ name }: Cells): string | { fault: string } {
  if (!name) return { fault: 'no name' };
  const { data, error } = FIELDS.name.safeParse(oneLine(name, ' '));
  return data ?? { fault: `name ${quoted(name)}: ${error?.issues[0]?.message}` };
}

export function tagsCellOf(tags: string[]): string {
  return tags.map((tag) => (/[,;|\n"]/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag)).join(', ');
}

/** A cell that the winery's form would refuse is left out and reported; the row stays. */
export function profileOf(name: string, { cells, reference }: Row, pin: Pin, remark: Remark): Profile {
  const checked = <T>(
    field: string,
    typed: T | undefined,
    schema: z.ZodType<T | null | undefined>,
  ): T | undefined => {
    if (!typed) return typed;
    const { data, error } = schema.safeParse(typed);
    if (error) remark('cell', `${field} ${quoted(String(typed))} left out: ${error.issues[0]?.message}`);
    return data ?? undefined;
  };

  const description =
    cells.description && shortened(cells.description, FIELDS.description.unwrap().maxLength ?? Infinity);
  if (description !== cells.description)
    remark('cell', `description cut to ${description?.length} characters`);

  const typedTags = (reference ? cells.tags : cells.tags?.toLowerCase()) ?? '';
  const tags = Array.from(typedTags.matchAll(TAG), ([plain, inQuotes]) =>
    checked('tag', inQuotes?.replaceAll('""', '"') ?? plain.trim(), FIELDS.tags.unwrap().element),
  ).flatMap((tag) => tag || []);

  const roundedPhone = !reference && isScientific(cells.phone ?? '');
  if (roundedPhone)
    remark('cell', `phone ${cells.phone} left out: the spreadsheet rounded it; format the column as text`);

  // Directions would lead to the post office.
  let address = cells.address && oneLine(cells.address, ', ');
  if (address && !reference) address = isPoBoxAlone(address) ? '' : withoutPoBox(address);
  if (cells.address && !address)
    remark('cell', 'address left out: a PO box says nothing of where the winery is');

  const status = checked('status', cells.status?.toLowerCase() || undefined, wineryStatusSchema);
  return {
    name,
    description,
    address: checked('address', address, FIELDS.address),
    town: checked('town', oneLine(pin.town, ' '), FIELDS.town),
    postalCode: cells.postalCode && checked('postalCode', pin.postalCode, FIELDS.postalCode),
    phone: roundedPhone
      ? undefined
      : checked('phone', cells.phone && oneLine(cells.phone, ', '), FIELDS.phone),
    website: checked('website', cells.website, FIELDS.website),
    email: checked('e-mail', cells.email, emailAddress),
    tags: cells.tags === undefined ? undefined : checked('tags', [...new Set(tags)], FIELDS.tags),
    status: status as Profile['status'],
  };
}
