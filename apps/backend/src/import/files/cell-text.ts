import { stripVTControlCharacters } from 'node:util';

/** What a spreadsheet would run as a formula, or turn into a date or another number. */
const NOT_KEPT_AS_TEXT = /^'*(?:[=+\-@\t\r＝＋－＠]|(?:0\d+|\d{12,}|\d{1,4}(?:[-/]\d{1,2}){1,2}|\d+e\d+)$)/i;
const FULL_WIDTH = /[０-９Ａ-Ｚａ-ｚ－．]/g;

/** An apostrophe in front makes a spreadsheet keep a cell as text. */
export function guarded(text: string): string {
  return NOT_KEPT_AS_TEXT.test(text) ? `'${text}` : text;
}

export function unguarded(cell: string): string {
  return cell.startsWith("'") && NOT_KEPT_AS_TEXT.test(cell) ? cell.slice(1) : cell;
}

/** A cell without what typing and pasting leave in it. */
export function tidy(cell: string): string {
  return unguarded(
    stripVTControlCharacters(cell)
      .normalize()
      .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
      .replace(/<br ?\/?>/gi, '\n')
      .replace(/[\u200b\ufeff]|(?![\n\t])\p{Cc}/gu, '')
      .replace(/[^\S\n]+/g, ' ')
      .trim()
      // People keep numbers as text in these two ways.
      .replace(/^="(.*)"$|^'(\d[-\d .,()]*)$/, '$1$2'),
  );
}

export function oneLine(text: string, separator: string): string {
  return text.replace(/,? ?\n\s*/g, separator);
}

/** The answer is missing, as opposed to there being none. */
export function saysUnknown(cell: string): boolean {
  return /^(?:unknown|tb[acd]|\?+|#(?:n\/a|[a-z/0]+[!?]))$/i.test(cell);
}

export function saysNothing(cell: string): boolean {
  return /^(?:n\/a|na|null|nan|none|no (?:\w+ )?(?:days|hours)|[-–—]*)$/i.test(cell) || saysUnknown(cell);
}
