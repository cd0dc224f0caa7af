import {BACKUP_APP, type Backup, type BackupData} from '../../model/backup';
import type {Instant} from '../../model/basics';
import {KINDS} from '../../model/entities';
import {FORMAT_VERSION} from '../../model/kind';
import {dateAt} from '../time/zones';
import {findOrphans, withoutSpentTombstones} from './links';

export function assembleBackup(
  stored: BackupData,
  settings: Backup['settings'],
  exportedAt: Instant,
): Backup {
  const data = withoutSpentTombstones(stored);
  const absent = new Set(findOrphans(data).map(orphan => orphan.parentKey));
  return {
    app: BACKUP_APP,
    schemaVersion: FORMAT_VERSION,
    exportedAt,
    settings,
    absent: [...absent],
    data,
  };
}

/** JSON with one entry a line, so that it can be read and compared. */
export function writeBackup({data, ...outline}: Backup): string {
  const head = Object.entries(outline).map(
    ([key, value]) => `"${key}": ${JSON.stringify(value)},\n`,
  );
  const lists = KINDS.map(kind => {
    const lines = data[kind].map(entry => `\n${JSON.stringify(entry)}`);
    return `"${kind}": [${lines.join(',')}\n]`;
  });
  const text = `{\n${head.join('')}"data": {\n${lists.join(',\n')}\n}\n}\n`;
  // A bare replacement character then always means a wrongly decoded file.
  return text.replace(/\ufffd/g, '\\ufffd');
}

export function backupFileName({exportedAt, settings}: Backup): string {
  const date = dateAt(exportedAt, settings.place?.timeZone ?? 'UTC');
  return `${BACKUP_APP}-${date}.json`;
}
