import {AppRegistry, Platform} from 'react-native';
import {sendMessage, watchEvents} from 'react-native-wear-connectivity';
import type {CompanionLink} from './companionLink';
import NativeCompanion from './specs/NativeCompanion';

const ignore = () => {};

export function openCompanionLink(): CompanionLink | null {
  const native = NativeCompanion;
  return (
    native && {
      publish: snapshot => native.publish(snapshot),
      pendingTicks: () => native.pendingTicks(),
      onTick(listener) {
        if (Platform.OS === 'android') {
          watchEvents.on('message', ({tick}: {tick?: unknown}) => {
            if (typeof tick === 'string') {
              listener(tick);
            }
          });
        }
      },
      // If it is lost, the next snapshot confirms the tick.
      sendReceipt: received => sendMessage({received}, ignore, ignore),
    }
  );
}

/** Android runs the task when a watch calls, even if the app is closed. */
export function onWatchCall(task: () => Promise<void>) {
  AppRegistry.registerHeadlessTask('ServeWatch', () => task);
}
