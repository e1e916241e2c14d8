/** A fault in the file as a whole. Nothing is imported. */
export class ImportError extends Error {}
