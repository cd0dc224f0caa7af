import {Migrator, sql, type Migration} from 'kysely';
import type {Db} from './tables';

const belongsTo = (table: string) =>
  `text not null references "${table}" (id) on delete cascade`;

/** Each statement is valid on both SQLite and PostgreSQL. */
const FIRST_SCHEMA = [
  `create table account (id text primary key, email text not null unique,
    name text not null, "passwordHash" text not null,
    "recoveryHash" text not null)`,
  `create table session (id text primary key, "userId" ${belongsTo('account')},
    "expiresAt" bigint not null, registered integer not null)`,
  'create index "sessionByUser" on session ("userId")',
  `create table attempt (key text primary key, count integer not null,
    "expiresAt" bigint not null)`,
  `create table mosque (id text primary key, name text not null,
    city text not null, lat double precision not null,
    lng double precision not null, "timeZone" text not null,
    "publishedAt" bigint, words text not null)`,
  `create table "mosqueAdmin" ("mosqueId" ${belongsTo('mosque')},
    "userId" ${belongsTo('account')}, primary key ("mosqueId", "userId"))`,
  'create index "mosqueAdminByUser" on "mosqueAdmin" ("userId")',
  `create table "mosqueDay" ("mosqueId" ${belongsTo('mosque')},
    date text not null, times text not null, "publishedAt" bigint not null,
    primary key ("mosqueId", date))`,
  `create table space (id text primary key, "projectId" text,
    "ownerId" ${belongsTo('account')}, head bigint not null,
    size bigint not null)`,
  'create index "spaceByOwner" on space ("ownerId")',
  `create table access ("userId" ${belongsTo('account')},
    "spaceId" ${belongsTo('space')}, primary key ("userId", "spaceId"))`,
  'create index "accessBySpace" on access ("spaceId")',
  `create table record (key text not null, "spaceId" ${belongsTo('space')},
    seq bigint not null, kind text not null, parent text, data text not null,
    primary key (key, "spaceId"))`,
  'create index "recordBySeq" on record ("spaceId", seq)',
  `create index "recordByParent" on record (parent, "spaceId")
    where parent is not null`,
  `create table invite (id text primary key, "spaceId" ${belongsTo('space')},
    "expiresAt" bigint not null, "usedBy" text)`,
  'create index "inviteBySpace" on invite ("spaceId")',
  `create table notice ("sessionId" ${belongsTo('session')}, id text not null,
    "spaceId" ${belongsTo('space')}, data text not null,
    "createdAt" bigint not null, primary key ("sessionId", id))`,
  'create index "noticeBySpace" on notice ("spaceId")',
];

const running = (statements: string[]): Migration => ({
  async up(db) {
    const run = async (executor: typeof db) => {
      for (const statement of statements) {
        await sql.raw(statement).execute(executor);
      }
    };
    // Kysely opens a transaction of its own on PostgreSQL only.
    await (db.isTransaction ? run(db) : db.transaction().execute(run));
  },
});

/** They run in the order of their names. Only ever append. */
const MIGRATIONS = {'001-first-schema': running(FIRST_SCHEMA)};

/** On PostgreSQL, instances that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const provider = {getMigrations: async () => MIGRATIONS};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    throw error;
  }
}
