/** Hours that we would have to guess at. The message says why, to whoever wrote them. */
export class UnreadableHours extends Error {}

export function refuse(reason: string): never {
  throw new UnreadableHours(reason);
}
