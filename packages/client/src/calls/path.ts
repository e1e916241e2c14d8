/** A path whose inserted values cannot leave their segment. */
export function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

export const hiding = (hidden: boolean): string => (hidden ? 'hide' : 'unhide');
