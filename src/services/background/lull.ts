import {AppState} from 'react-native';

/**
 * Lets the screens go first for a while. It ends at once when the app leaves
 * the screen, where a phone stops timers and the work would never be done.
 */
export function lull(milliseconds: number): Promise<void> {
  return new Promise(resolve => {
    if (AppState.currentState === 'background') {
      return resolve();
    }
    const timer = setTimeout(end, milliseconds);
    const leaving = AppState.addEventListener(
      'change',
      state => state === 'background' && end(),
    );
    function end() {
      clearTimeout(timer);
      leaving.remove();
      resolve();
    }
  });
}
