import {sql} from 'kysely';
import {erased, type Version} from '../../src/domain/merge';
import type {Instant} from '../../src/model/basics';
import type {Context} from '../context';
import {StaleRead, inSlices, transact, type Signal} from '../db/storage';
import type {Db, Tables} from '../db/tables';
import {
  decodeEntry,
  keyOf,
  newCommit,
  parentKeyOf,
  readAccess,
  type Entry,
  type Space,
  type StoredEntry,
} from './spaces';

/**
 * One transaction's view of the spaces that it has locked. Writes are gathered
 * and stored together. Each takes its space's next `seq` under the lock, so
 * they commit in `seq` order and a cursor cannot skip one.
 */
export class SyncTransaction {
  readonly signals: Signal[] = [];
  private entries = new Map<string, StoredEntry[]>();
  private unsaved = new Map<string, Tables['record']>();
  /** Each changed space, with the session that alone changed it. */
  private touched = new Map<Space, string | undefined>();
  /** The session on whose behalf the next writes are made. */
  session: string | undefined;

  constructor(
    readonly trx: Db,
    readonly now: Instant,
    private access: Map<string, Space[]>,
    readonly locked: Map<string, Space>,
  ) {}

  spacesOf(userId: string): Space[] {
    return this.access.get(userId) ?? [];
  }

  /** Keeps the user's later writes in this transaction out of the space. */
  revoke(userId: string, space: Space) {
    this.access.set(
      userId,
      this.spacesOf(userId).filter(each => each !== space),
    );
    this.signals.push({userId});
  }

  async load(keys: string[]) {
    const missing = [...new Set(keys)].filter(key => !this.entries.has(key));
    missing.forEach(key => this.entries.set(key, []));
    await inSlices(missing, async slice => {
      const records = await this.trx
        .selectFrom('record')
        .selectAll()
        .where('key', 'in', slice)
        .execute();
      records.forEach(record =>
        this.versions(record.key).push(decodeEntry(record)),
      );
    });
  }

  /** A loaded key's entries in all spaces, whoever may read them. */
  versions(key: string): StoredEntry[] {
    const entries = this.entries.get(key);
    if (!entries) {
      throw new Error('The key has not been loaded');
    }
    return entries;
  }

  find(space: Space, key: string) {
    return this.versions(key).find(entry => entry.spaceId === space.id);
  }

  /** The rows of a space that link to one of the keys. */
  async children(space: Space, parents: string[]): Promise<StoredEntry[]> {
    await this.saveRecords();
    const keys: string[] = [];
    await inSlices(parents, async slice => {
      const records = await this.trx
        .selectFrom('record')
        .select(['key', 'seq'])
        .where('parent', 'in', slice)
        .where('spaceId', '=', space.id)
        .execute();
      // Asked to sort, SQLite would walk the whole space in that order.
      records.sort((a, b) => a.seq - b.seq);
      records.forEach(record => keys.push(record.key));
    });
    await this.load(keys);
    return keys.flatMap(key => this.find(space, key) ?? []);
  }

  /** Stores a row, without its texts if it is deleted, and gives it as stored. */
  put<T extends Entry>(space: Space, given: T): T {
    const entry = given.row ? erased(given.kind, given as T & Version) : given;
    const {kind, id, row, stamps, by} = entry;
    const key = keyOf(kind, id, space.ownerId);
    const unlessEmpty = <V extends object>(value: V | undefined) =>
      Object.keys(value ?? {}).length > 0 ? value : undefined;
    const [caps, authors, lineages] = [
      unlessEmpty(entry.caps),
      unlessEmpty(entry.authors),
      unlessEmpty(entry.lineages),
    ];
    const kept = {id, row, stamps, caps, authors, lineages, by};
    const data = JSON.stringify(kept);
    const spaceId = space.id;
    this.forget(space, key);
    this.versions(key).push({...kept, kind, key, spaceId, size: data.length});
    space.size += data.length;
    space.head++;
    const parent = parentKeyOf(kind, row);
    const record = {key, spaceId, seq: space.head, kind, parent, data};
    this.unsaved.set(spaceId + key, record);
    return entry;
  }

  /** Removes rows without a trace; devices must learn of it in another way. */
  async drop(space: Space, entries: StoredEntry[]) {
    const keys = entries.map(entry => entry.key);
    keys.forEach(key => this.forget(space, key));
    await inSlices(keys, slice =>
      this.trx
        .deleteFrom('record')
        .where('key', 'in', slice)
        .where('spaceId', '=', space.id)
        .execute(),
    );
  }

  async wakeMembers(...spaces: Space[]) {
    const shared = new Map(spaces.map(space => [space.id, space]));
    for (const space of spaces.filter(each => each.projectId === null)) {
      this.signals.push({userId: space.ownerId, from: this.touched.get(space)});
      shared.delete(space.id);
    }
    await inSlices([...shared.keys()], async slice => {
      const members = await this.trx
        .selectFrom('access')
        .selectAll()
        .where('spaceId', 'in', slice)
        .execute();
      for (const {userId, spaceId} of members) {
        const space = shared.get(spaceId);
        this.signals.push({userId, from: space && this.touched.get(space)});
      }
    });
  }

  async save() {
    await this.saveRecords();
    const spaces = [...this.touched.keys()];
    const past = spaces.map(({id, commit}) => ({
      spaceId: id,
      id: commit,
      createdAt: this.now,
    }));
    spaces.forEach(space => (space.commit = newCommit()));
    await inSlices(past, slice =>
      this.trx.insertInto('pastCommit').values(slice).execute(),
    );
    await inSlices(spaces, slice =>
      this.trx
        .insertInto('space')
        .values(slice)
        .onConflict(conflict =>
          conflict.column('id').doUpdateSet({
            head: sql`excluded.head`,
            size: sql`excluded.size`,
            commit: sql`excluded."commit"`,
          }),
        )
        .execute(),
    );
    await this.wakeMembers(...spaces);
  }

  private forget(space: Space, key: string) {
    const old = this.find(space, key);
    space.size -= old?.size ?? 0;
    this.entries.set(
      key,
      this.versions(key).filter(entry => entry !== old),
    );
    this.unsaved.delete(space.id + key);
    const alone =
      !this.touched.has(space) || this.touched.get(space) === this.session;
    this.touched.set(space, alone ? this.session : undefined);
  }

  private async saveRecords() {
    const records = [...this.unsaved.values()];
    this.unsaved.clear();
    await inSlices(records, slice =>
      this.trx
        .insertInto('record')
        .values(slice)
        .onConflict(conflict =>
          conflict.columns(['key', 'spaceId']).doUpdateSet({
            seq: sql`excluded.seq`,
            parent: sql`excluded.parent`,
            data: sql`excluded.data`,
          }),
        )
        .execute(),
    );
  }
}

/**
 * Runs a job with every space of these users locked, and the `also` space if it
 * exists. Locks are taken in one order, so that jobs do not deadlock.
 */
export async function inSyncTransaction<T>(
  context: Context,
  userIds: string[],
  job: (txn: SyncTransaction) => Promise<T>,
  also = '',
): Promise<T> {
  const {result, signals} = await transact(context, async trx => {
    const wanted = trx
      .selectFrom('access')
      .select('spaceId')
      .where('userId', 'in', userIds)
      .unionAll(sql<{spaceId: string}>`select cast(${also} as text)`);
    const query = trx.selectFrom('space').selectAll().where('id', 'in', wanted);
    const rows = await context.locking(query.orderBy('id')).execute();
    const locked = new Map(rows.map(space => [space.id, space]));
    // Members may have come or gone while this waited for the locks.
    const access = await readAccess(trx, userIds);
    for (const space of [...access.values()].flat()) {
      if (!locked.has(space.id)) {
        throw new StaleRead();
      }
      locked.set(space.id, space);
    }
    const txn = new SyncTransaction(trx, context.now(), access, locked);
    const value = await job(txn);
    await txn.save();
    return {result: value, signals: txn.signals};
  });
  context.signal(signals);
  return result;
}
