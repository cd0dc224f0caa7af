import {randomBytes} from 'node:crypto';
import {Migrator, sql, type Migration} from 'kysely';
import type {Db} from './tables';
import {upgradeRecords} from './upgradeRecords';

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

const SECOND_SCHEMA = [
  'create table format (version integer not null)',
  'insert into format (version) values (1)',
  `alter table space add column "commit" text not null default ''`,
  'update space set "commit" = cast(head as text)',
  `create table "pastCommit" ("spaceId" ${belongsTo('space')}, id text not null,
    "createdAt" bigint not null, primary key ("spaceId", id))`,
  'alter table session add column "registeredAt" bigint',
  'update session set "registeredAt" = 0 where registered = 1',
  'alter table session drop column registered',
  `create table assignment (id text primary key,
    "userId" ${belongsTo('account')}, "spaceId" ${belongsTo('space')},
    "taskKey" text not null, data text not null, "createdAt" bigint not null,
    announced integer not null)`,
  'create index "assignmentByUser" on assignment ("userId")',
  'create index "assignmentByTask" on assignment ("spaceId", "taskKey")',
  `create table receipt ("sessionId" ${belongsTo('session')},
    "assignmentId" ${belongsTo('assignment')},
    primary key ("sessionId", "assignmentId"))`,
  'create index "receiptByAssignment" on receipt ("assignmentId")',
  `insert into assignment select distinct notice.id, "userId", "spaceId", '',
    data, "createdAt", 0 from notice join session on session.id = "sessionId"`,
  `insert into receipt select session.id, assignment.id from session
    join assignment on assignment."userId" = session."userId"
    where "registeredAt" is not null and not exists (select 1 from notice
      where "sessionId" = session.id and notice.id = assignment.id)`,
  'drop table notice',
  'create table secret (key text not null)',
];

async function run(db: Db, statements: string[]) {
  for (const statement of statements) {
    await sql.raw(statement).execute(db);
  }
}

/** The first schema kept a notice's task in its JSON alone. */
async function nameAssignedTasks(db: Db) {
  const notices = await db.selectFrom('assignment').selectAll().execute();
  for (const {id, data} of notices) {
    await db
      .updateTable('assignment')
      .set({taskKey: JSON.stringify(['task', JSON.parse(data).taskId])})
      .where('id', '=', id)
      .execute();
  }
}

/** They run in the order of their names. Only ever append. */
const MIGRATIONS: Record<string, Migration> = {
  '001-first-schema': {up: db => run(db, FIRST_SCHEMA)},
  '002-history-and-notices': {
    async up(db: Db) {
      await run(db, SECOND_SCHEMA);
      await nameAssignedTasks(db);
      const key = randomBytes(32).toString('base64url');
      await db.insertInto('secret').values({key}).execute();
    },
  },
};

/** On PostgreSQL, instances that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const provider = {getMigrations: async () => MIGRATIONS};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    throw error;
  }
  await upgradeRecords(db);
}
