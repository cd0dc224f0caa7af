import {i18n} from '../../i18n';
import type {Backup} from '../../model/backup';
import {replaceEverything} from '../../services/db/queries/backupQueries';
import {setMeta} from '../../services/db/engine/writer';
import type {AppThunk} from '../index';
import {loadSettings} from '../settings/settings';
import {showToast} from '../toast/slice';
import {saveFailed} from '../write';
import {STAGED_SETTINGS, applyStagedSettings} from './start';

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
          setMeta(STAGED_SETTINGS, JSON.stringify(settings)),
        ]),
      );
    } catch {
      dispatch(saveFailed());
      return false;
    }
    try {
      await applyStagedSettings(services);
      await dispatch(loadSettings());
      dispatch(showToast({text: i18n.t('backup.imported')}));
    } catch {
      dispatch(showToast({text: i18n.t('backup.restart'), isError: true}));
    }
    return true;
  };
