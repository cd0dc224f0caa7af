import type {z} from 'zod';
import {ENTRY_SCHEMAS, type BackupEntry} from '../../model/backup';
import {REGISTRY, perKind, type Kind} from '../../model/entities';
import {FORMAT_VERSION, type Fields, type ParentKind} from '../../model/kind';
import {upgradeRow} from '../../model/upgradeRow';

/** An entry as a message names it. `number` counts from 1. */
export interface EntryRef {
  kind: Kind;
  number: number;
  name?: string;
}

export type BackupProblem =
  | {cause: 'empty' | 'notBackup' | 'cutOff' | 'encoding' | 'tooLarge'}
  | {cause: 'newer'; version: number}
  | {cause: 'badOutline'; field: string}
  | {cause: 'badEntry'; entry: EntryRef; field: string}
  | {cause: 'repeated'; entry: EntryRef}
  | {cause: 'orphan'; entry: EntryRef; parent: ParentKind};

/** Ends the reading of a backup at its first problem. */
export class BadBackup extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem.cause);
  }
}

const QUOTED_LENGTH = 60;

export function firstBadField({issues: [issue]}: z.ZodError): string {
  const stray = issue?.code === 'unrecognized_keys' ? [issue.keys[0]] : [];
  return [...(issue?.path ?? []), ...stray].join('.').slice(0, QUOTED_LENGTH);
}

/** The row that an entry belongs to, as `<kind>/<id>`. */
export function parentKeyOf(kind: Kind, entry: Fields): string | undefined {
  const {parent} = REGISTRY[kind];
  const id = parent && entry[`${parent}Id`];
  return id ? `${parent}/${id}` : undefined;
}

function upgraded(kind: Kind, entry: unknown, version: number) {
  if (version === FORMAT_VERSION) {
    return entry;
  }
  const {stamps, ...row} = Object(entry);
  const next = upgradeRow(kind, {row, stamps: Object(stamps)}, version);
  return {...next.row, stamps: next.stamps};
}

function refer(kind: Kind, number: number, entry: unknown): EntryRef {
  const {title, name, text, date} = Object(entry);
  const label = title || name || text || date;
  return {
    kind,
    number,
    name: typeof label === 'string' ? label.slice(0, QUOTED_LENGTH) : undefined,
  };
}

/** Checks a backup's entries one by one, in any order of kinds. It keeps only their ids. */
export function createEntryCheck(version: number) {
  const ids = perKind(() => new Set<string>());
  /** The first entry that names each parent which has not come yet. */
  const awaited = new Map<string, {entry: EntryRef; parent: ParentKind}>();

  return {
    /** Gives the entry in the present format. */
    check(kind: Kind, raw: unknown): BackupEntry {
      const named = () => refer(kind, ids[kind].size + 1, raw);
      const {data, error} = ENTRY_SCHEMAS[kind].safeParse(
        upgraded(kind, raw, version),
      );
      if (error) {
        throw new BadBackup({
          cause: 'badEntry',
          entry: named(),
          field: firstBadField(error) || 'id',
        });
      }
      const entry = data as BackupEntry;
      if (ids[kind].has(entry.id)) {
        throw new BadBackup({cause: 'repeated', entry: named()});
      }
      const {parent} = REGISTRY[kind];
      const key = parentKeyOf(kind, entry);
      if (
        parent &&
        key &&
        !awaited.has(key) &&
        !ids[parent].has(key.slice(parent.length + 1))
      ) {
        awaited.set(key, {entry: named(), parent});
      }
      ids[kind].add(entry.id);
      awaited.delete(`${kind}/${entry.id}`);
      return entry;
    },
    /** Once all are checked: only the parents in `absent` may be missing. */
    checkParents(absent: readonly string[]) {
      absent.forEach(key => awaited.delete(key));
      for (const orphan of awaited.values()) {
        throw new BadBackup({cause: 'orphan', ...orphan});
      }
    },
  };
}
