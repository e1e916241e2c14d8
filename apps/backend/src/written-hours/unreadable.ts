/** Hours that we would have to guess at. The message says why, to whoever keeps the spreadsheet. */
export class UnreadableHours extends Error {}
