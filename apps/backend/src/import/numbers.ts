const SCIENTIFIC = /^-?\d+(?:[.,]\d+)?e[-+]?\d{1,2}$/i;

export function isScientific(cell: string): boolean {
  return SCIENTIFIC.test(cell);
}

/** Undoes a spreadsheet's number formats: 4.25E+01, and (76.87) or 76.87- for a negative. */
export function plainNumber(cell: string): string {
  if (isScientific(cell)) return String(Number(cell.replace(',', '.')));
  return cell.replace(/^\((\d+[.,]\d+)\)$|^(\d+[.,]\d+)-$/, '-$1$2');
}
