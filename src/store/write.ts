import {i18n} from '../i18n';
import type {Change} from '../model/change';
import type {Reader} from '../services/db/engine/reader';
import {reportError} from '../services/errorLog';
import {requestScreen} from '../services/screenRequests';
import type {AppThunk} from './index';
import {editsReadOnlyProject} from './projects/readOnly';
import {selectAccess} from './selectors';
import {hideToast, showToast} from './toast/slice';
import {writeBegan, writeFailed} from './writes/slice';

export const saveFailed = () =>
  showToast({text: i18n.t('common.saveFailed'), isError: true});

export interface WriteOptions {
  isUndo?: boolean;
  /** Called when the changes show, which is before they are stored. */
  onShown?(): void;
}

/**
 * The route for every user action: its changes show at once and are stored as
 * one batch, or are taken back with a message. Pass a function to decide the
 * changes from rows that nothing else can alter meanwhile.
 */
export const write =
  (
    plan: Change[] | ((read: Reader) => Promise<Change[]>),
    {isUndo, onShown}: WriteOptions = {},
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {repository}) => {
    try {
      return await repository.run(async ({read, commit}) => {
        const changes = Array.isArray(plan) ? plan : await plan(read);
        const access = selectAccess(getState());
        // What an undo takes back was allowed, so the undo is too.
        if (!isUndo && (await editsReadOnlyProject(read, changes, access))) {
          dispatch(hideToast());
          requestScreen({screen: 'Paywall', feature: 'projects'});
          return false;
        }
        dispatch(writeBegan(changes));
        onShown?.();
        await commit(changes).catch(error => {
          dispatch(writeFailed());
          throw error;
        });
        return true;
      });
    } catch (error) {
      reportError('write', error);
      dispatch(saveFailed());
      return false;
    }
  };
