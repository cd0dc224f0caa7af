import {i18n} from '../i18n';
import type {Change} from '../model/change';
import type {Reader} from '../services/db/engine/reader';
import {reportError} from '../services/errorLog';
import type {AppThunk} from './index';
import {showToast} from './toast/slice';
import {writeBegan, writeFailed} from './writes/slice';

export const saveFailed = () =>
  showToast({text: i18n.t('common.saveFailed'), isError: true});

/**
 * The route for every user action: its changes show at once and are stored as
 * one batch, or are taken back with a message. Pass a function to decide the
 * changes from rows that nothing else can alter meanwhile.
 */
export const write =
  (
    plan: Change[] | ((read: Reader) => Promise<Change[]>),
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {repository}) => {
    try {
      await repository.run(async ({read, commit}) => {
        const changes = Array.isArray(plan) ? plan : await plan(read);
        dispatch(writeBegan(changes));
        await commit(changes).catch(error => {
          dispatch(writeFailed());
          throw error;
        });
      });
      return true;
    } catch (error) {
      reportError('write', error);
      dispatch(saveFailed());
      return false;
    }
  };
