import type {
  Cursor,
  Outcome,
  SyncRequest,
  Update,
} from '../../src/model/api/sync';
import {createBatcher} from '../batcher';
import type {Caller, Context, Handlers} from '../context';
import type {Db} from '../db/tables';
import {Refusal} from '../http/refusal';
import {applyWrite, type Applied} from './applyWrite';
import {checkWrite, type Edit} from './checkWrite';
import {withLedger, type Ledger} from './ledger';
import {
  decodeEntry,
  keyOf,
  parentKeyOf,
  readAccess,
  toUpdate,
  type Space,
} from './spaces';

const PAGE_ROWS = 500;
const PAGE_SIZE = 1_000_000;

interface Call {
  caller: Caller;
  request: SyncRequest;
  /** Undefined stands for a write that is not valid. */
  edits: (Edit | undefined)[];
}

interface Pushed {
  outcomes: Outcome[];
  spaces: Space[];
  cursors: Map<Cursor['space'], number>;
}

const cursorsOf = ({cursors}: SyncRequest) =>
  new Map(cursors.map(({space, at}) => [space, at]));

const keysOf = ({caller, edits}: Call) =>
  edits.flatMap(edit => {
    const task =
      edit?.kind === 'checklistItem' && parentKeyOf(edit.kind, edit.row);
    return edit
      ? [keyOf(edit.kind, edit.id, caller.userId), ...(task ? [task] : [])]
      : [];
  });

async function push(ledger: Ledger, call: Call): Promise<Pushed> {
  const {caller, request, edits} = call;
  const spaces = ledger.spacesOf(caller.userId);
  const planner = spaces.find(space => space.projectId === null);
  if (!planner) {
    return {outcomes: [], spaces: [], cursors: new Map()};
  }
  const projects = spaces.filter(space => space !== planner);
  const writer = {ledger, caller, request, planner, projects};
  const cursors = cursorsOf(request);
  const upToDate = spaces.filter(
    space => (cursors.get(space.projectId) ?? 0) >= space.head,
  );
  ledger.session = caller.sessionId;
  const applied: Applied[] = [];
  for (const edit of edits) {
    applied.push(edit ? await applyWrite(writer, edit) : {status: 'rejected'});
  }
  // A device that had everything need not pull its own writes back.
  if (!applied.some(each => each.resent)) {
    upToDate.forEach(space => cursors.set(space.projectId, space.head));
  }
  const outcomes = applied.map(({status, update}) => ({status, update}));
  return {outcomes, spaces, cursors};
}

/**
 * Reads no further than the heads, which were taken at one moment. A row that
 * moves between two spaces is so never seen to leave without also arriving.
 */
async function pull(
  db: Db,
  {caller, request}: Call,
  {spaces, cursors}: Pushed,
) {
  const planner = spaces.filter(space => space.projectId === null);
  const projects = spaces.filter(space => space.projectId !== null);
  const updates: Update[] = [];
  const reached: Cursor[] = [];
  let size = 0;
  let more = false;
  for (const space of [...(request.planner ? planner : []), ...projects]) {
    let at = Math.min(cursors.get(space.projectId) ?? 0, space.head);
    if (at < space.head && !more) {
      const records = await db
        .selectFrom('record')
        .selectAll()
        .where('spaceId', '=', space.id)
        .where('seq', '>', at)
        .where('seq', '<=', space.head)
        .orderBy('seq')
        .limit(PAGE_ROWS - updates.length + 1)
        .execute();
      for (const record of records) {
        more = updates.length === PAGE_ROWS || size > PAGE_SIZE;
        if (more) {
          break;
        }
        updates.push(toUpdate(decodeEntry(record), space, caller.userId));
        size += record.data.length;
        at = record.seq;
      }
      at = more ? at : space.head;
    }
    reached.push({space: space.projectId, at});
  }
  return {updates, cursors: reached, more};
}

const usersOf = (calls: Call[]) => [
  ...new Set(calls.map(call => call.caller.userId)),
];

export function syncHandler(context: Context): Handlers['sync'] {
  const write = createBatcher(
    (calls: Call[]) =>
      withLedger(context, usersOf(calls), async ledger => {
        await ledger.load(calls.flatMap(keysOf));
        const pushed: Pushed[] = [];
        for (const call of calls) {
          pushed.push(await push(ledger, call));
        }
        return pushed;
      }),
    {size: 100, lanes: 2},
  );
  const look = createBatcher(
    async (calls: Call[]): Promise<Pushed[]> => {
      const access = await readAccess(context.db, usersOf(calls));
      return calls.map(({caller, request}) => ({
        outcomes: [],
        spaces: access.get(caller.userId) ?? [],
        cursors: cursorsOf(request),
      }));
    },
    {size: 200, lanes: 1},
  );

  return async ({caller, body: request}) => {
    const call = {caller, request, edits: request.writes.map(checkWrite)};
    const pushed = await (call.edits.length > 0 ? write : look)(call);
    if (pushed.spaces.length === 0) {
      throw new Refusal('unauthorized', 'The account was deleted');
    }
    return {
      outcomes: pushed.outcomes,
      ...(await pull(context.db, call, pushed)),
    };
  };
}
