import {i18n} from '../../i18n';
import type {Assignment} from '../../model/api/notices';
import {servicesOf, watchState, type AppStore, type AppThunk} from '../index';
import {showToast} from '../toast/slice';
import {cloudChanged} from './slice';

/** The toast is for those who have turned notifications off. */
const announce =
  (notice: Assignment): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {cloud, notifier}) => {
    // The task is fetched first, so that a tap finds it.
    await cloud.syncNow();
    const {
      id,
      taskId,
      title,
      projectName: project,
      assignerName: name,
    } = notice;
    dispatch(showToast({text: i18n.t('sharing.assignedToast', {name, title})}));
    await notifier.show({
      id: `assignment-${id}`,
      topic: 'assignments',
      title,
      body: i18n.t('sharing.assignedNotice', {name, project}),
      opens: {screen: 'TaskEditor', taskId},
    });
  };

export async function startAccount(store: AppStore) {
  const {cloud, push} = servicesOf(store);
  push.onAssignment(notice => store.dispatch(announce(notice)));
  await cloud.start(state => store.dispatch(cloudChanged(state)));
  watchState(
    store,
    state => state.account.expired,
    expired => {
      if (expired) {
        store.dispatch(
          showToast({text: i18n.t('account.expired'), isError: true}),
        );
      }
    },
  );
}
