import type {Instant} from '../../model/basics';
import {KINDS} from '../../model/entities';
import {FORMAT_VERSION} from '../../model/kind';
import type {Statement} from '../db/engine/database';
import type {Reader} from '../db/engine/reader';
import {fillTables, readTables, tableNames} from '../db/engine/wholeTables';
import type {Planner} from './planner';

/** A planner that is kept whole, in copies of the tables, while another is open. */
export interface AsidePlanner extends Planner {
  number: number;
  /** The format that its tables have. */
  version: number;
  since: Instant;
}

/** Starts the names of a planner's tables. */
export const prefixOf = ({number}: Pick<AsidePlanner, 'number'>) =>
  `aside${number}_`;

/** The one that was put aside last comes first. */
export async function listAside(read: Reader): Promise<AsidePlanner[]> {
  const rows = await read.query('SELECT * FROM aside ORDER BY number DESC');
  return rows.map(({planner, ...rest}) => ({
    ...JSON.parse(String(planner)),
    ...rest,
  }));
}

/** Copies the open planner's tables, dirty fields and sync state included. */
export async function copyAside(read: Reader, planner: Planner, now: Instant) {
  const number = ((await listAside(read))[0]?.number ?? 0) + 1;
  return [
    ...[...KINDS, 'meta'].map((table): Statement => [
      `CREATE TABLE ${prefixOf({number})}${table} AS SELECT * FROM ${table} ORDER BY rowid`,
    ]),
    [
      'INSERT INTO aside (number, version, since, planner) VALUES (?, ?, ?, ?)',
      [number, FORMAT_VERSION, now, JSON.stringify(planner)],
    ] satisfies Statement,
  ];
}

export async function dropAside(
  read: Reader,
  aside: AsidePlanner,
): Promise<Statement[]> {
  const tables = (await tableNames(read)).filter(name =>
    name.startsWith(prefixOf(aside)),
  );
  return [
    ...tables.map((table): Statement => [`DROP TABLE ${table}`]),
    ['DELETE FROM aside WHERE number = ?', [aside.number]],
  ];
}

/** Moves a planner back into the emptied tables, upgraded if it is older. */
export async function bringBack(
  read: Reader,
  aside: AsidePlanner,
): Promise<Statement[]> {
  const prefix = prefixOf(aside);
  return [
    ...fillTables(await readTables(read, aside.version, prefix)),
    [`INSERT INTO meta SELECT * FROM ${prefix}meta`],
    ...(await dropAside(read, aside)),
  ];
}
