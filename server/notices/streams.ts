import {PassThrough} from 'node:stream';
import type {FastifyInstance} from 'fastify';
import {
  HEARTBEAT_MS,
  STREAM_URL,
  type StreamEvent,
} from '../../src/model/api/notices';
import type {Authenticate} from '../accounts/sessions';
import type {Context} from '../context';
import {pendingNotices} from './noticeHandlers';

/** A phone keeps a stream's whole text in memory, so none lasts for good. */
const LIFETIME_MS = 15 * 60_000;
export const MAX_STREAMS = 50;

interface Stream {
  sessionId: string;
  body: PassThrough;
  /** The notices that were written to it. */
  sent: Set<string>;
}

function write({body}: Stream, text: string) {
  // A reader that has fallen behind catches up when it connects again.
  if (body.writable && !body.write(text)) {
    body.end();
  }
}

const send = (stream: Stream, event: StreamEvent) =>
  write(stream, `data: ${JSON.stringify(event)}\n\n`);

/** Streams notices, and the news that there is something to pull. */
export function serveStreams(
  app: FastifyInstance,
  context: Context,
  authenticate: Authenticate,
) {
  const byUser = new Map<string, Set<Stream>>();
  const allStreams = () => [...byUser.values()].flatMap(set => [...set]);

  async function sendNotices(stream: Stream) {
    for (const notice of await pendingNotices(context.db, stream.sessionId)) {
      if (!stream.sent.has(notice.id)) {
        stream.sent.add(notice.id);
        send(stream, {type: 'assignment', notice});
      }
    }
  }

  function wake(stream: Stream, withNotices = true) {
    send(stream, {type: 'changed'});
    if (withNotices) {
      sendNotices(stream).catch(() => stream.body.end());
    }
  }

  context.onSignals(signals => {
    if (signals === 'missed') {
      allStreams().forEach(stream => wake(stream));
      return;
    }
    for (const {userId, from, notice = false} of signals) {
      for (const stream of byUser.get(userId) ?? []) {
        if (stream.sessionId !== from) {
          wake(stream, notice);
        }
      }
    }
  });

  const schema = {
    summary: 'Stream assignment notices and changes as server-sent events',
    security: [{bearer: []}],
  };
  app.get(
    STREAM_URL,
    {schema, exposeHeadRoute: false},
    async (request, reply) => {
      const {authorization} = request.headers;
      const {userId, sessionId} = await authenticate(authorization);
      const body = new PassThrough({highWaterMark: 256 * 1024});
      const stream = {sessionId, body, sent: new Set<string>()};
      const streams = byUser.get(userId) ?? new Set();
      byUser.set(userId, streams.add(stream));
      // The oldest leave the count at once, as closing them takes a while.
      for (const oldest of [...streams].slice(0, -MAX_STREAMS)) {
        streams.delete(oldest);
        oldest.body.end();
      }

      const beat = async () => {
        await authenticate(authorization);
        write(stream, ':\n\n');
        await sendNotices(stream);
      };
      const heartbeat = setInterval(
        () => beat().catch(() => body.end()),
        HEARTBEAT_MS,
      );
      const lifetime = setTimeout(() => body.end(), LIFETIME_MS);
      body.once('close', () => {
        clearInterval(heartbeat);
        clearTimeout(lifetime);
        if (streams.delete(stream) && streams.size === 0) {
          byUser.delete(userId);
        }
      });

      wake(stream);
      return reply
        .type('text/event-stream')
        .header('cache-control', 'no-store, no-transform')
        .header('x-accel-buffering', 'no')
        .send(body);
    },
  );

  app.addHook('preClose', async () => {
    allStreams().forEach(stream => stream.body.destroy());
  });
}
