const TASK = 'react-native-background-fetch';
const [DENIED, AVAILABLE] = [1, 2];

/**
 * JobScheduler and BGTaskScheduler behind react-native-background-fetch's native
 * module. Written from BackgroundFetch.java, BGTask.java and TSBackgroundFetch.m.
 */
export function createRefreshScheduler(phone) {
  const scheduler = {config: null, allowed: true};
  /** Ends the task that is running. */
  let end = null;
  let listening = null;

  const announce = timeout => phone.emit('fetch', {taskId: TASK, timeout});

  const nativeModule = {
    async configure(config) {
      if (!scheduler.allowed) {
        throw new Error(String(DENIED));
      }
      scheduler.config = config;
      listening = phone.process;
      if (end && phone.os === 'android') {
        // BGTask.reschedule finishes the task that is running.
        end();
      } else if (end) {
        // iOS has held the event for the first listener.
        announce(false);
      }
      return AVAILABLE;
    },
    finish: taskId => taskId === TASK && end?.(),
  };

  return Object.assign(scheduler, {
    nativeModule,
    /** Grants a run. A process that was started for it ends when it finishes. */
    run() {
      const {stopOnTerminate, enableHeadless} = scheduler.config;
      const wasClosed = !phone.process;
      return new Promise(resolve => {
        end = () => {
          end = null;
          resolve(wasClosed && phone.kill());
        };
        if (phone.os === 'android' && !phone.isInFront()) {
          expect({stopOnTerminate, enableHeadless}).toEqual({
            stopOnTerminate: false,
            enableHeadless: true,
          });
          phone.runHeadless('BackgroundFetch', {taskId: TASK, timeout: false});
        } else if (wasClosed) {
          phone.start('background');
        } else if (listening === phone.process) {
          announce(false);
        }
      });
    },
    /** The system's warning that the run's time is up. */
    expire: () =>
      phone.os === 'android'
        ? phone.runHeadless('BackgroundFetch', {taskId: TASK, timeout: true})
        : announce(true),
  });
}
