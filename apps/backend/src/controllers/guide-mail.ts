import type { Services } from '../services';
import { loadGuide } from './guide';

export interface Letter {
  subject: string;
  paragraphs: string[];
}

/** Mails a letter in the guide's name, and says whether the mail server took it. */
export async function mailFromGuide(
  { db, mailer }: Services,
  to: string,
  compose: (guideName: string) => Letter,
): Promise<boolean> {
  const guide = await loadGuide(db);
  const { subject, paragraphs } = compose(guide.name);
  // Each is one line, so that a name with line breaks cannot pass for the guide's own words.
  const lines = paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' '));
  const signature = ['-- ', guide.name, guide.contactEmail].filter(Boolean).join('\n');
  return mailer.send({ to, subject, text: [...lines, signature].join('\n\n') }, guide);
}

/** "A, B, and C". */
export function namesOf(named: { name: string }[]): string {
  return new Intl.ListFormat('en').format(named.map(({ name }) => name));
}
