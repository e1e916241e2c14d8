import type { ErrorHandler } from 'hono';
import { routePath } from 'hono/route';
import { isOutage, lostItsSubject } from '../database/outage';
import { conflict, Refusal, unavailable } from '../refusal';
import type { Services } from '../services';
import { jsonReply } from './reply';

export function answerFailure({ db, log }: Services): ErrorHandler {
  const refusalFor = async (fault: Error, route: string): Promise<Refusal> => {
    if (lostItsSubject(fault))
      return conflict('The account or record that this was for has just been deleted.');
    log.error({ fault, route }, 'A request failed');
    if (await isOutage(db, fault)) return unavailable();
    return new Refusal(500, { message: 'Something went wrong on the server. Try again.' });
  };
  return async (error, context) => {
    // The route's pattern, never its address: a query string may hold a position or a token.
    const route = `${context.req.method} ${routePath(context)}`;
    const { body, status, headers } = error instanceof Refusal ? error : await refusalFor(error, route);
    if (context.req.method !== 'GET') log.info({ route, status });
    return jsonReply(context, body, status, headers);
  };
}
