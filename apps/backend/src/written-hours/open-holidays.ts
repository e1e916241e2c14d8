import { GAP, isA, isWhat, type Token } from './token';

const isListed = (token: Token | undefined): boolean =>
  isA('dates', 'filler')(token) || (token?.kind === 'gap' && [GAP.and, GAP.comma].includes(token.strength));

/** "Open Labor Day and Thanksgiving" gives no times, so it becomes a sentence that puts those days in doubt. */
export function doubtOpenHolidays(tokens: Token[]): Token[] {
  const start = tokens.findIndex(
    (token, index) => token.kind === 'open' && tokens[index + 1]?.kind === 'dates',
  );
  if (start < 0) return tokens;
  let end = start + 1;
  while (isListed(tokens[end])) end++;
  const next = tokens.slice(end).find((token) => token.kind !== 'gap' || token.strength === GAP.stop);
  if (next && (isWhat(next) || isA('days')(next))) return tokens;

  const at = ({ start: position }: Token): Pick<Token, 'start' | 'end'> => ({
    start: position,
    end: position,
  });
  const stop = (beside: Token): Token => ({ kind: 'gap', strength: GAP.stop, ...at(beside) });
  const [opening, ...holidays] = tokens.slice(start, end) as [Token, ...Token[]];
  return tokens.toSpliced(
    start,
    end - start,
    stop(opening),
    { ...opening, kind: 'doubt' },
    ...holidays,
    stop(holidays.at(-1)!),
  );
}
