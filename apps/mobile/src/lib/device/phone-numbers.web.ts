// Every country's numbering plan is no part of the first script.
export async function numberToDial(written: string, timezone: string): Promise<string | undefined> {
  return (await import('../dialled-number')).dialledNumber(written, timezone);
}
