import type {z} from 'zod';
import {
  BACKUP_APP,
  ENTRY_SCHEMAS,
  backupOutlineSchema,
  type Backup,
  type BackupData,
  type BackupEntry,
} from '../../model/backup';
import {KINDS, REGISTRY, perKind, type Kind} from '../../model/entities';
import {FORMAT_VERSION, type ParentKind} from '../../model/kind';
import {upgradeRow, upgradeSettings} from '../../model/upgradeRow';
import {withKeptTitles} from '../keptTitles';
import {findOrphans} from './links';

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

export type BackupReading =
  {backup: Backup; problem?: never} | {backup?: never; problem: BackupProblem};

const QUOTED_LENGTH = 60;
/** How far into a file its mark is looked for. */
const HEAD_LENGTH = 1000;

const fieldsOf = (value: unknown) => Object(value) as Record<string, unknown>;

function upgraded(kind: Kind, entry: unknown, version: number) {
  if (version === FORMAT_VERSION) {
    return entry;
  }
  const {stamps, ...row} = fieldsOf(entry);
  const next = upgradeRow(kind, {row, stamps: Object(stamps)}, version);
  return {...next.row, stamps: next.stamps};
}

/** Version 1 let tracked time lose its title along with its task. */
function keepTitles({timeEntry, task}: BackupData) {
  const stamped = <T extends BackupEntry>(row: T) => ({
    row,
    stamps: row.stamps,
  });
  const entries = timeEntry.map(entry => ({...stamped(entry), entry}));
  for (const {entry, row, stamps} of withKeptTitles(
    entries,
    task.map(stamped),
  )) {
    Object.assign(entry, row, {stamps});
  }
}

function refer(kind: Kind, index: number, entry: unknown): EntryRef {
  const {title, name, text, date} = fieldsOf(entry);
  const label = title || name || text || date;
  return {
    kind,
    number: index + 1,
    name: typeof label === 'string' ? label.slice(0, QUOTED_LENGTH) : undefined,
  };
}

function firstBadField({issues: [issue]}: z.ZodError): string {
  const stray = issue?.code === 'unrecognized_keys' ? [issue.keys[0]] : [];
  return [...(issue?.path ?? []), ...stray].join('.').slice(0, QUOTED_LENGTH);
}

/** Checks parsed JSON from end to end, and stops at the first problem. */
export function checkBackup(json: unknown): BackupReading {
  const {app, schemaVersion: version, settings} = fieldsOf(json);
  if (app !== BACKUP_APP) {
    return {problem: {cause: 'notBackup'}};
  }
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return {problem: {cause: 'newer', version}};
  }
  const {data: outline, error} = backupOutlineSchema.safeParse({
    ...fieldsOf(json),
    settings:
      settings && Number(version) >= 1
        ? upgradeSettings(fieldsOf(settings), Number(version))
        : settings,
  });
  if (error) {
    return {problem: {cause: 'badOutline', field: firstBadField(error)}};
  }

  const checked = perKind<BackupEntry[]>(() => []);
  for (const kind of KINDS) {
    if (
      !outline.data[kind] &&
      (REGISTRY[kind].since ?? 1) <= outline.schemaVersion
    ) {
      return {problem: {cause: 'badOutline', field: `data.${kind}`}};
    }
    const ids = new Set<string>();
    for (const [index, raw] of (outline.data[kind] ?? []).entries()) {
      const result = ENTRY_SCHEMAS[kind].safeParse(
        upgraded(kind, raw, outline.schemaVersion),
      );
      if (result.error) {
        const field = firstBadField(result.error) || 'id';
        const entry = refer(kind, index, raw);
        return {problem: {cause: 'badEntry', entry, field}};
      }
      const entry = result.data as BackupEntry;
      if (ids.has(entry.id)) {
        return {problem: {cause: 'repeated', entry: refer(kind, index, raw)}};
      }
      ids.add(entry.id);
      checked[kind].push(entry);
    }
  }

  const data = checked as BackupData;
  const absent = new Set(outline.absent);
  const orphan = findOrphans(data).find(each => !absent.has(each.parentKey));
  if (orphan) {
    const {kind, index, parent} = orphan;
    const entry = refer(kind, index, data[kind][index]);
    return {problem: {cause: 'orphan', entry, parent}};
  }
  if (version === 1) {
    keepTitles(data);
  }
  return {backup: {...outline, data}};
}

function whyNotJson(text: string): BackupProblem {
  // Read as UTF-8, a UTF-16 file has a zero beside each letter.
  const head = text.slice(0, HEAD_LENGTH);
  if (!head.split('\0').join('').includes(`"${BACKUP_APP}"`)) {
    return {cause: text.trim() ? 'notBackup' : 'empty'};
  }
  return {cause: head.includes(BACKUP_APP) ? 'cutOff' : 'encoding'};
}

/** Takes a file's content, decoded as UTF-8. */
export function readBackup(text: string): BackupReading {
  let json: unknown;
  try {
    // Trimming takes a byte-order mark off too.
    json = JSON.parse(text.trimStart());
  } catch {
    return {problem: whyNotJson(text)};
  }
  const reading = checkBackup(json);
  return reading.backup && text.includes('\ufffd')
    ? {problem: {cause: 'encoding'}}
    : reading;
}
