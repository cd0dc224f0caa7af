import type {BackupProblem} from '../../domain/backup/checkEntries';
import {backupFileName, writeBackup} from '../../domain/backup/writeBackup';
import {backupSettingsSchema} from '../../model/backup';
import type {CoreServices, KeyValueStore} from '../../services/core';
import type {Database} from '../../services/db/engine/database';
import {createReader, type Reader} from '../../services/db/engine/reader';
import {entriesIn} from '../../services/db/queries/backupQueries';
import type {AppendText} from '../../services/device/textFile';
import {reportError} from '../../services/errorLog';
import {stagedValue} from '../../services/stagedValues';
import {SETTINGS_KEY, decodeSettings} from '../../services/storedSettings';
import type {AppThunk} from '../index';

/** A backup that is read from the database as it is written. */
export interface BackupExport {
  name: string;
  write(append: AppendText): Promise<BackupProblem | undefined>;
}

/** The account and Premium are no part of the settings, so they stay out. */
export const exportBackup =
  (): AppThunk<Promise<BackupExport>> =>
  async (_dispatch, getState, {repository, now}) => {
    const head = {settings: getState().settings, exportedAt: now()};
    return {
      name: backupFileName(head),
      write: append =>
        repository.read(read => writeBackup(head, entriesIn(read), append)),
    };
  };

async function storedSettings(read: Reader, storage: KeyValueStore) {
  const text =
    (await stagedValue(read, SETTINGS_KEY)) ??
    (await storage.getItem(SETTINGS_KEY));
  return backupSettingsSchema.parse(decodeSettings(text));
}

/**
 * A backup for when the app cannot start. It neither migrates nor writes, and
 * does without the settings if they are what is damaged.
 */
export async function rescueBackup(
  db: Database,
  {storage, now}: Pick<CoreServices, 'storage' | 'now'>,
): Promise<BackupExport> {
  const read = createReader(db);
  const settings = await storedSettings(read, storage).catch(error => {
    reportError('rescue the settings', error);
    return {};
  });
  const head = {settings, exportedAt: now()};
  return {
    name: backupFileName(head),
    write: append => writeBackup(head, entriesIn(read), append),
  };
}
