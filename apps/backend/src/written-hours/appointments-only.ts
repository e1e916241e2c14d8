import { isProse, phrasesOf } from './phrases';
import { isA, type Token } from './token';
import { NO_VISITS } from './vocabulary';

// A room that takes only appointments never shows "Open now", so words beside that need not be understood.

/** The tokens without the words that say nothing of when. Undefined unless they speak of appointments. */
export function aboutAppointments(tokens: Token[], text: string): Token[] | undefined {
  const offer = tokens.find(isA('appointment', 'otherwise'));
  if (!offer || NO_VISITS.test(text)) return undefined;
  if (tokens.some(isA('times'))) {
    // In "Daily 10-5, seated flights by appointment" the appointment is not the room's, so its whole phrase goes.
    const phrases = phrasesOf(tokens);
    if (phrases.some(({ words }) => words.some(isProse) && words.some(isA('times', 'closed'))))
      return undefined;
    return phrases.flatMap(({ words, mark }) => (words.some(isProse) ? [] : words).concat(mark ?? []));
  }
  const kept = tokens.filter((token) => !isProse(token) && !isA('room', 'doubt')(token));
  return kept.some(isA('days', 'monthly', 'weekends', 'closed'))
    ? kept
    : [{ ...offer, kind: 'appointment', always: true }];
}
