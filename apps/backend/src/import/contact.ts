import { emailAddress } from '@winery-guide/schemas';
import type { Cells } from './cells';

export const EMAIL =
  /(?<![^\s<(,;:])(?:mailto:|https?:\/\/)?([\p{L}\d._%+'-]{1,64}@[\p{L}\d.-]{1,200}\.\p{L}{2,24})\/?/iu;

/** Moves e-mail addresses out of the cells that visitors see, and leaves `email` one address or what is wrong. */
export function withContactApart(cells: Cells): Cells {
  const typed = [cells.email, cells.website, cells.phone].map((cell) => EMAIL.exec(cell ?? '')?.[1]);
  if (!typed.some(Boolean)) return cells;
  const without = (cell: string | undefined): string | undefined =>
    cell?.replace(new RegExp(EMAIL, 'giu'), '').replace(/^[\s,;/<>]+|[\s,;<>]+$| \/ ?$/g, '');
  return {
    ...cells,
    email: typed.map((address) => emailAddress.safeParse(address).data).find(Boolean) ?? typed.find(Boolean),
    website: without(cells.website),
    phone: without(cells.phone),
  };
}
