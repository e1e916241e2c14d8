export interface Policy {
  title: string;
  /** Paragraphs by heading. */
  topics: Record<string, string[]>;
}
