import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {REFUSALS, type RefusalCode} from '../../src/model/api/route';
import {SYNC_PROTOCOL} from '../../src/model/api/sync';

/** Thrown to answer with the code's status. The app shows its own text. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

function asRefusal(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) {
    return error;
  }
  const status = error.statusCode ?? 500;
  const code = status === REFUSALS.tooLarge ? 'tooLarge' : 'invalid';
  return status < 500
    ? new Refusal(code, error.message.slice(0, 1000))
    : undefined;
}

export function sendRefusal(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = asRefusal(error);
  if (!refusal) {
    // The route's pattern, since an address can hold an invite's token.
    request.log.error({route: request.routeOptions.url}, error.stack);
  }
  const {code, message, retryAfterMs} =
    refusal ?? new Refusal('unavailable', 'The server failed; try again');
  if (retryAfterMs) {
    reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  }
  return reply
    .code(REFUSALS[code])
    .send({code, message, protocol: SYNC_PROTOCOL});
}
