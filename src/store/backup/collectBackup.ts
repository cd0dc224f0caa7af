import {assembleBackup} from '../../domain/backup/writeBackup';
import {backupSettingsSchema, type Backup} from '../../model/backup';
import type {CoreServices, KeyValueStore} from '../../services/core';
import {
  countRows,
  loadEverything,
} from '../../services/db/queries/backupQueries';
import type {Database} from '../../services/db/engine/database';
import {createReader, type Reader} from '../../services/db/engine/reader';
import {stagedValue} from '../../services/stagedValues';
import {SETTINGS_KEY, decodeSettings} from '../../services/storedSettings';
import type {AppThunk} from '../index';

/** The account and Premium are no part of the settings, so they stay out. */
export const collectBackup =
  (): AppThunk<Promise<Backup>> =>
  (_dispatch, getState, {repository, now}) =>
    repository.read(async read =>
      assembleBackup(await loadEverything(read), getState().settings, now()),
    );

export const countStoredRows =
  (): AppThunk<ReturnType<typeof countRows>> =>
  (_dispatch, _getState, {repository}) =>
    repository.read(countRows);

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
): Promise<Backup> {
  const read = createReader(db);
  const settings = await storedSettings(read, storage).catch(() => ({}));
  return assembleBackup(await loadEverything(read), settings, now());
}
