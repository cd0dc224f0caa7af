import {
  BACKUP_APP,
  backupOutlineSchema,
  type BackupEntry,
  type BackupOutline,
} from '../../model/backup';
import {KINDS, REGISTRY, perKind, type Kind} from '../../model/entities';
import {FORMAT_VERSION} from '../../model/kind';
import {upgradeSettings} from '../../model/upgradeRow';
import {BadBackup, createEntryCheck, firstBadField} from './checkEntries';
import {createListSplitter} from './splitLists';

/** Goes through a file's text from its start, a piece at a time. */
export type ReadText = (
  onText: (text: string) => Promise<void>,
) => Promise<void>;

/** What a checked backup holds, but for its entries. */
export interface BackupSummary extends Omit<BackupOutline, 'data'> {
  /** Its entries that are not deleted. */
  counts: Record<Kind, number>;
}

/** How far into a file its mark is looked for. */
const HEAD_LENGTH = 1000;
/** Far more than the settings or any one entry can take. */
const MAX_HELD = 8_000_000;

function whyNotJson(head: string): BadBackup {
  // Read as UTF-8, a UTF-16 file has a zero beside each letter.
  if (!head.split('\0').join('').includes(`"${BACKUP_APP}"`)) {
    return new BadBackup({cause: head.trim() ? 'notBackup' : 'empty'});
  }
  return new BadBackup({
    cause: head.includes(BACKUP_APP) ? 'cutOff' : 'encoding',
  });
}

function parseOr(json: string, refusal: () => BadBackup) {
  try {
    return JSON.parse(json);
  } catch {
    throw refusal();
  }
}

function checkOutline(json: unknown): BackupOutline {
  const {app, schemaVersion: version, settings} = Object(json);
  if (app !== BACKUP_APP) {
    throw new BadBackup({cause: 'notBackup'});
  }
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new BadBackup({cause: 'newer', version});
  }
  const {data: outline, error} = backupOutlineSchema.safeParse({
    ...Object(json),
    settings:
      settings && version >= 1 ? upgradeSettings(settings, version) : settings,
  });
  if (error) {
    throw new BadBackup({cause: 'badOutline', field: firstBadField(error)});
  }
  const missing = KINDS.find(
    kind => !outline.data[kind] && (REGISTRY[kind].since ?? 1) <= version,
  );
  if (missing) {
    throw new BadBackup({cause: 'badOutline', field: `data.${missing}`});
  }
  return outline;
}

/** The outline comes first, as the version may stand anywhere in the file. */
async function readOutline(read: ReadText) {
  const splitter = createListSplitter();
  let head = '';
  let misread = false;
  await read(async text => {
    head += text.slice(0, HEAD_LENGTH - head.length);
    misread ||= text.includes('\ufffd');
    splitter.push(text);
    if (splitter.held() > MAX_HELD) {
      throw whyNotJson(head);
    }
  });
  // Trimming takes a byte-order mark off too.
  const outline = checkOutline(
    parseOr(splitter.outline().trimStart(), () => whyNotJson(head)),
  );
  if (misread) {
    throw new BadBackup({cause: 'encoding'});
  }
  return outline;
}

/**
 * Checks a backup from end to end, and hands over its entries in the present
 * format, a page at a time. It rejects with `BadBackup` at the first problem.
 */
export async function readBackup(
  read: ReadText,
  onEntries: (kind: Kind, entries: BackupEntry[]) => Promise<void>,
): Promise<BackupSummary> {
  const {app, schemaVersion, exportedAt, settings, absent} =
    await readOutline(read);
  const {check, checkParents} = createEntryCheck(schemaVersion);
  const counts = perKind(() => 0);
  const splitter = createListSplitter();
  await read(async text => {
    for (const {list, json} of splitter.push(text)) {
      const kind = KINDS.find(each => each === list);
      if (!kind) {
        throw new BadBackup({cause: 'cutOff'});
      }
      const page: unknown[] = parseOr(
        json,
        () => new BadBackup({cause: 'cutOff'}),
      );
      const entries = page.map(raw => check(kind, raw));
      counts[kind] += entries.filter(entry => !entry.deleted).length;
      await onEntries(kind, entries);
    }
  });
  checkParents(absent);
  return {app, schemaVersion, exportedAt, settings, absent, counts};
}
