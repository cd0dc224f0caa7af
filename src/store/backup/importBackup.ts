import {BadBackup, type BackupProblem} from '../../domain/backup/checkEntries';
import {
  readBackup,
  type BackupSummary,
  type ReadText,
} from '../../domain/backup/readBackup';
import {i18n} from '../../i18n';
import type {Kind} from '../../model/entities';
import {
  addIncoming,
  beginIncoming,
  dropIncoming,
  subscriptionsEnded,
  takeIncoming,
} from '../../services/db/incoming';
import {countRows} from '../../services/db/queries/backupQueries';
import {reportError} from '../../services/errorLog';
import {applyStagedValues, stageValue} from '../../services/stagedValues';
import {SETTINGS_KEY, encodeSettings} from '../../services/storedSettings';
import {withoutAddresses} from '../../services/workCalendar/addresses';
import type {AppThunk} from '../index';
import {loadSettings} from '../settings/settings';
import {showToast} from '../toast/slice';
import {saveFailed} from '../write';

/** A checked backup that waits for the user's word, and what it would replace. */
export interface ImportOffer {
  backup: BackupSummary;
  onDevice: Record<Kind, number>;
}

export const discardImport =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {repository}) =>
    dropIncoming(repository).catch(error =>
      reportError('discard an import', error),
    );

/** Checks a whole file and holds its rows ready. The planner does not change. */
export const prepareImport =
  (read: ReadText): AppThunk<Promise<ImportOffer | {problem: BackupProblem}>> =>
  async (dispatch, _getState, {repository}) => {
    try {
      await beginIncoming(repository);
      const backup = await readBackup(read, (kind, entries) =>
        addIncoming(repository, kind, entries),
      );
      return {backup, onDevice: await repository.read(countRows)};
    } catch (error) {
      await dispatch(discardImport());
      if (error instanceof BadBackup) {
        return {problem: error.problem};
      }
      throw error;
    }
  };

/**
 * Replaces all rows and settings with the prepared backup's. One batch decides
 * it: before that nothing has changed, and after it start-up can do the rest.
 */
export const importBackup =
  ({settings}: BackupSummary): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, services) => {
    try {
      await services.repository.run(async ({read, replace}) => {
        const batch = [
          ...(await takeIncoming(read)),
          stageValue(SETTINGS_KEY, encodeSettings(settings)),
        ];
        const ended = await subscriptionsEnded(read);
        await withoutAddresses(services.calendarFeed, ended, () =>
          replace(batch),
        );
      });
    } catch (error) {
      reportError('import', error);
      dispatch(saveFailed());
      return false;
    }
    try {
      await applyStagedValues(services);
      await dispatch(loadSettings());
      dispatch(showToast({text: i18n.t('backup.imported')}));
    } catch (error) {
      reportError('import', error);
      dispatch(showToast({text: i18n.t('backup.restart'), isError: true}));
    }
    return true;
  };
