import { GAP, isA, type Token } from './token';

export const isProse = isA('subject', 'amenity', 'advice', 'unknown');

export interface Phrase {
  words: Token[];
  /** What parts it from the next. */
  mark?: Token;
}

export function phrasesOf(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [{ words: [] }];
  for (const [index, token] of tokens.entries()) {
    const hyphen =
      isProse(tokens[index - 1]) && isProse(tokens[index + 1]) && tokens[index + 1]?.start === token.end;
    const binds =
      token.kind !== 'gap' ||
      [GAP.colon, GAP.and].includes(token.strength) ||
      (token.strength === GAP.dash && hyphen);
    if (binds) phrases.at(-1)!.words.push(token);
    else {
      phrases.at(-1)!.mark = token;
      phrases.push({ words: [] });
    }
  }
  return phrases;
}
