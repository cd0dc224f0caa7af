import {Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import {migrate} from './migrations';
import {inSlices, type Signal, type Storage} from './storage';
import type {Tables} from './tables';

const CHANNEL = 'planner_signals';
/** A notification holds at most 8,000 bytes. */
const SIGNALS_AT_ONCE = 50;
const RECONNECT_MS = 1000;

/** Instants and counters are bigints, all within a number's range. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export async function openPostgres(
  connectionString: string,
  onError: (error: unknown) => void,
): Promise<Storage> {
  const settings = {connectionString, types, connectionTimeoutMillis: 10_000};
  const pool = new pg.Pool(settings);
  // A lost connection also fails its query, where it is reported.
  pool.on('connect', client => client.on('error', () => undefined));
  pool.on('error', onError);
  const db = new Kysely<Tables>({dialect: new PostgresDialect({pool})});
  await migrate(db).catch(async error => {
    await db.destroy();
    throw error;
  });

  let listener: Parameters<Storage['onSignals']>[0] | undefined;
  let subscriber: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function subscribe() {
    subscriber = new pg.Client({...settings, keepAlive: true});
    subscriber.on('error', onError);
    subscriber.on('notification', ({payload = '[]'}) =>
      listener?.(JSON.parse(payload)),
    );
    subscriber.once('end', () => {
      if (!closed) {
        retry = setTimeout(() => subscribe().catch(onError), RECONNECT_MS);
      }
    });
    await subscriber.connect();
    await subscriber.query(`listen ${CHANNEL}`);
    listener?.('missed');
  }
  await subscribe();

  const notify = (signals: Signal[]) =>
    pool.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify(signals)]);

  return {
    db,
    locking: query => query.forNoKeyUpdate(),
    signal: signals => {
      inSlices(signals, notify, SIGNALS_AT_ONCE).catch(onError);
    },
    onSignals: given => {
      listener = given;
    },
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await Promise.all([subscriber.end(), db.destroy()]);
    },
  };
}
