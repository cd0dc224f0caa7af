import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {reportError} from '../errorLog';

const OPTIONS = {
  /** In minutes. Both systems take it as a wish, and often wait longer. */
  minimumFetchInterval: 30,
  // Reminders need renewing offline too, so no network is required.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Has the system run a job now and then, also while the app is closed. */
export function onBackgroundRefresh(job: () => Promise<void>) {
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);
  async function run(taskId: string) {
    await job().catch(error => reportError('background refresh', error));
    finish(taskId);
  }
  // iOS rejects it while the user has background refresh switched off.
  const configure = () =>
    BackgroundFetch.configure(OPTIONS, run, finish).catch(error =>
      reportError('background refresh is off', error),
    );

  if (Platform.OS === 'ios') {
    // A launch in the background gets its event only once this has been called.
    configure();
    return;
  }
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : run(taskId),
  );
  // On Android, configuring ends the job that runs. So it waits for a screen.
  if (AppState.currentState === 'active') {
    configure();
  } else {
    const waiting = AppState.addEventListener('change', state => {
      if (state === 'active') {
        waiting.remove();
        configure();
      }
    });
  }
}
