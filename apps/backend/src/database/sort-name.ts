import { foldText } from '@winery-guide/rules';

/** Short enough that a cursor holding it fits its limit. */
const SORT_NAME_BYTES = 96;

export function sortNameOf(name: string): string {
  return Buffer.from(foldText(name)).toString('utf8', 0, SORT_NAME_BYTES);
}
