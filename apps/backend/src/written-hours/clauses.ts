import type { DateRange } from '@winery-guide/rules';
import type { Span } from './span';
import type { Token } from './tokens';
import { UnreadableHours } from './unreadable';

/** One rule of OpenStreetMap's syntax, such as "Apr-Oct Sa,Su 11:00-17:00". */
export interface Clause {
  /** After `;` a clause replaces earlier ones on its days, after `,` it adds, and after `||` it fills gaps. */
  joint: ';' | ',' | '||';
  dates: DateRange[];
  days: number[];
  spans: Span[];
  status?: 'closed' | 'appointment';
}

function emptyClause(joint: Clause['joint']): Clause {
  return { joint, dates: [], days: [], spans: [] };
}

export function saysWhen({ dates, days }: Clause): boolean {
  return dates.length + days.length > 0;
}

function saysWhat({ spans, status }: Clause): boolean {
  return spans.length > 0 || status !== undefined;
}

function isWhen(token: Token | undefined): boolean {
  return token?.kind === 'days' || token?.kind === 'dates';
}

function isWhat(token: Token | undefined): boolean {
  return token?.kind === 'span' || token?.kind === 'closed' || token?.kind === 'appointment';
}

/** Whether the token at an index opens a new clause, given the tokens of the current one. */
function opensClause(tokens: Token[], index: number, current: Token[]): boolean {
  const token = tokens[index];
  const afterComma = tokens[index - 1]?.kind === 'comma';
  const whatFirst = isWhat(current[0]);
  if (!current.some(isWhat)) return false;
  if (isWhen(token)) {
    // In "closed Mon, Tue-Sun 10am-5pm" the second days belong to what follows them.
    return !whatFirst || (afterComma && current.filter(isWhen).length < 2 && isWhat(tokens[index + 1]));
  }
  const last = current.at(-1);
  if (token?.kind === 'span') return last?.kind !== 'span' && (last?.kind !== 'appointment' || afterComma);
  return token?.kind === 'closed' || last?.kind !== 'span' || afterComma;
}

function add(clause: Clause, token: Token): void {
  if (token.kind === 'days') clause.days = [...new Set([...clause.days, ...token.days])].sort();
  else if (token.kind === 'dates') clause.dates.push(token.dates);
  else if (token.kind === 'span') clause.spans.push(token.span);
  else if (token.kind === 'closed' || token.kind === 'appointment') clause.status = token.kind;
}

/** Groups tokens, whether the days come first ("Sat 10am-5pm") or last ("closed Mon"). */
export function clausesOf(tokens: Token[]): Clause[] {
  const clauses: Clause[] = [];
  let clause = emptyClause(';');
  let current: Token[] = [];
  const finish = (joint: Clause['joint']): void => {
    if (current.length > 0) clauses.push(clause);
    [clause, current] = [emptyClause(joint), []];
  };

  for (const [index, token] of tokens.entries()) {
    if (token.kind === 'comma') continue;
    const afterComma = tokens[index - 1]?.kind === 'comma';
    if (token.kind === 'semicolon' || token.kind === 'otherwise') {
      finish(';');
      if (token.kind === 'otherwise') clauses.push({ ...emptyClause('||'), status: 'appointment' });
      continue;
    }
    if (opensClause(tokens, index, current)) finish(afterComma ? ',' : ';');
    const last = current.at(-1);
    if (afterComma && isWhen(token) && isWhen(last) && last?.kind !== token.kind) {
      throw new UnreadableHours('a list mixes weekdays and dates');
    }
    add(clause, token);
    current.push(token);
  }
  finish(';');

  if (clauses.length === 0 || !clauses.every(saysWhat)) throw new UnreadableHours('some days have no times');
  if (clauses.slice(1).some((later) => later.joint !== '||' && !saysWhen(later))) {
    throw new UnreadableHours('a part does not say which days it is for');
  }
  return clauses;
}
