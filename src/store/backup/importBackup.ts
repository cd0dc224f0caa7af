import {i18n} from '../../i18n';
import type {Backup} from '../../model/backup';
import {replaceEverything} from '../../services/db/queries/backupQueries';
import {reportError} from '../../services/errorLog';
import {applyStagedValues, stageValue} from '../../services/stagedValues';
import {SETTINGS_KEY, encodeSettings} from '../../services/storedSettings';
import type {AppThunk} from '../index';
import {loadSettings} from '../settings/settings';
import {showToast} from '../toast/slice';
import {saveFailed} from '../write';

/**
 * Replaces all rows and settings with a checked backup's. One batch decides it:
 * before that nothing has changed, and after it start-up can do the rest.
 */
export const importBackup =
  ({data, settings}: Backup): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, services) => {
    try {
      await services.repository.run(({replace}) =>
        replace([
          ...replaceEverything(data),
          stageValue(SETTINGS_KEY, encodeSettings(settings)),
        ]),
      );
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
