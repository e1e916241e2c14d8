import { dialledNumber } from '../dialled-number';

export async function numberToDial(written: string, timezone: string): Promise<string | undefined> {
  return dialledNumber(written, timezone);
}
