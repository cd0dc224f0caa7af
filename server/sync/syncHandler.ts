import {
  SYNC_PROTOCOL,
  type Outcome,
  type SyncRequest,
} from '../../src/model/api/sync';
import {createBatcher} from '../batcher';
import type {Context, Handlers} from '../context';
import type {Db} from '../db/tables';
import {Refusal} from '../http/refusal';
import {checkWrite} from './checkWrite';
import {isAhead, removalsAmong} from './history';
import {pull, type Positions} from './pull';
import {keysOf, push, type Call} from './push';
import {readAccess, type Space} from './spaces';
import {inSyncTransaction} from './transaction';

/** It runs before the body is checked, which differs between protocols. */
export function refuseOtherProtocol(body: unknown) {
  const {protocol} = Object(body);
  if (protocol !== SYNC_PROTOCOL) {
    throw new Refusal(
      protocol > SYNC_PROTOCOL ? 'serverTooOld' : 'appTooOld',
      `This server speaks sync protocol ${SYNC_PROTOCOL}`,
    );
  }
}

/** A call once its writes are stored, and before its pull. */
interface Pushed {
  spaces: Space[];
  restored: boolean;
  positions: Positions;
  outcomes: Outcome[];
}

const usersOf = (calls: Call[]) => [
  ...new Set(calls.map(call => call.caller.userId)),
];

const syncedBy = ({planner}: SyncRequest, spaces: Space[]) =>
  spaces.filter(space => planner || space.projectId !== null);

async function begin(
  db: Db,
  {request}: Call,
  spaces: Space[],
): Promise<Pushed> {
  const {cursors} = request;
  return {
    spaces,
    restored: await isAhead(db, syncedBy(request, spaces), cursors),
    positions: new Map(cursors.map(({space, at}) => [space, at])),
    outcomes: [],
  };
}

/** Whether the caller names a removal from a project that they can reach. */
const repeatsRemoval = ({request}: Call, {spaces}: Pushed) =>
  request.removals?.some(({projectId}) =>
    spaces.some(space => space.projectId === projectId),
  );

export function syncHandler(context: Context): Handlers['sync'] {
  const {db} = context;
  const write = createBatcher(
    (calls: Call[]) =>
      inSyncTransaction(context, usersOf(calls), async txn => {
        await txn.load(calls.flatMap(keysOf));
        const pushed: Pushed[] = [];
        for (const call of calls) {
          const {userId} = call.caller;
          const begun = await begin(txn.trx, call, txn.spacesOf(userId));
          const outcomes = begun.restored
            ? []
            : await push(txn, call, begun.positions);
          pushed.push({...begun, outcomes, spaces: txn.spacesOf(userId)});
        }
        return pushed;
      }),
    {size: 100, lanes: 2},
  );
  const look = createBatcher(
    async (calls: Call[]) => {
      const access = await readAccess(db, usersOf(calls));
      return Promise.all(
        calls.map(call =>
          begin(db, call, access.get(call.caller.userId) ?? []),
        ),
      );
    },
    {size: 200, lanes: 1},
  );

  /** A call that writes nothing takes no lock. */
  async function store(call: Call) {
    const looked = call.edits.length === 0 && (await look(call));
    return looked && !repeatsRemoval(call, looked) ? looked : write(call);
  }

  return async ({caller, body: request}) => {
    const {userId} = caller;
    const edits = request.writes.map(checkWrite);
    const {spaces, restored, positions, outcomes} = await store({
      caller,
      request,
      edits,
    });
    if (spaces.length === 0) {
      throw new Refusal('unauthorized', 'The account was deleted');
    }
    const synced = syncedBy(request, spaces);
    const page = restored
      ? {
          updates: [],
          cursors: synced.map(space => ({space: space.projectId, at: 0})),
          more: true,
        }
      : await pull(db, userId, synced, positions);
    const removals = await removalsAmong(db, userId, spaces, request.cursors);
    return {protocol: SYNC_PROTOCOL, restored, removals, outcomes, ...page};
  };
}
