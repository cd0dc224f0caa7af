import {i18n} from '../../i18n';
import {servicesOf, watchState, type AppStore} from '../index';
import {loadSettings} from '../settings/settings';
import {showToast} from '../toast/slice';
import {announce} from './notices';
import {cloudChanged} from './slice';

export async function startAccount(store: AppStore) {
  const {cloud, push, drafts} = servicesOf(store);
  push.onAssignment(notice => store.dispatch(announce(notice)));
  await cloud.start({
    onState: state => store.dispatch(cloudChanged(state)),
    async onPlannerOpened() {
      await drafts.reload();
      await store.dispatch(loadSettings());
    },
  });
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
