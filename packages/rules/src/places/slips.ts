/** A shorter name is one letter away from too many others. */
const FORGIVABLE = /^\D{5,}$/;

/** Every text that is one wrong, missing, extra or swapped character away. */
export function oneSlipFrom(key: string, characters: string): string[] {
  const slips = new Set<string>();
  for (let at = 0; at <= key.length; at++) {
    const [before, after] = [key.slice(0, at), key.slice(at + 1)];
    slips.add(before + after).add(before + after.charAt(0) + key.charAt(at) + after.slice(1));
    for (const character of characters) {
      slips.add(before + character + after).add(before + character + key.slice(at));
    }
  }
  slips.delete(key);
  return [...slips];
}

export function mayBeMistyped(key: string): boolean {
  return FORGIVABLE.test(key);
}

/** Few people know which letters of Willamette come twice. */
export function withoutDoubles(key: string): string {
  return key.replace(/(\D)\1/g, '$1');
}

/** How much of a key's beginning the typed one is, with at most one slip. Zero if it takes more. */
export function lengthMistypedAs(typed: string, key: string): number {
  let at = 0;
  while (at < typed.length && typed[at] === key[at]) at++;
  if (at === typed.length) return at;
  const rest = typed.slice(at + 1);
  const swapped = typed[at] === key[at + 1] && typed[at + 1] === key[at];
  if (key.startsWith(typed.slice(at), at + 1)) return typed.length + 1;
  if (at < key.length && key.startsWith(rest, at + 1)) return typed.length;
  if (swapped && key.startsWith(rest.slice(1), at + 2)) return typed.length;
  return key.startsWith(rest, at) ? typed.length - 1 : 0;
}
