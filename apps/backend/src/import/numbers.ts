const FULL_WIDTH = /[\uff01-\uff5e]/g;
const SCIENTIFIC = /^-?\d+(?:[.,]\d+)?e[-+]?\d{1,2}$/i;

export function isScientific(cell: string): boolean {
  return SCIENTIFIC.test(cell);
}

/** Undoes a spreadsheet's number formats: 4.25E+01, and (76.87) or 76.87- for a negative. */
export function plainNumber(cell: string): string {
  const narrow = cell.replace(FULL_WIDTH, (character) => character.normalize('NFKC'));
  if (isScientific(narrow)) return String(Number(narrow.replace(',', '.')));
  return narrow.replace(/^\((\d+[.,]\d+)\)$|^(\d+[.,]\d+)-$/, '-$1$2');
}
