import {i18n} from '../../i18n';
import type {Assignment} from '../../model/api/notices';
import {reportUnlessOffline} from '../../services/api/apiError';
import type {AppThunk} from '../index';
import {showToast} from '../toast/slice';

/** The toast is for those who have turned notifications off. */
export const announce =
  (notice: Assignment): AppThunk<Promise<void>> =>
  async (dispatch, getState, {cloud, notifier, repository}) => {
    const {
      id,
      taskId,
      title,
      projectName: project,
      assignerName: name,
    } = notice;
    const {plannerId: planner} = getState().account;
    // The task is fetched first, so that a tap finds it.
    if (!(await repository.read(read => read.find('task', taskId)))) {
      await cloud.syncNow();
    }
    if (planner !== getState().account.plannerId) {
      return;
    }
    dispatch(showToast({text: i18n.t('sharing.assignedToast', {name, title})}));
    await notifier.show({
      id: `assignment-${id}`,
      topic: 'assignments',
      planner,
      title,
      body: i18n.t('sharing.assignedNotice', {name, project}),
      opens: {screen: 'TaskEditor', taskId},
    });
  };

/**
 * For a launch in the background: one sync, and then the notices that wait. It
 * uses no timer, and never rejects.
 */
export const syncInBackground =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {cloud, push}) => {
    if (getState().account.account && (await cloud.syncNow()) === null) {
      await push
        .fetchNotices()
        .catch(error => reportUnlessOffline('notices', error));
    }
  };
