import {
  AccessibilityInfo,
  BackHandler,
  TextInput,
  type View,
} from 'react-native';

/** What has the keyboard's focus. Ask before a dialog's own field can take it. */
export const findFocused = (): unknown =>
  TextInput.State.currentlyFocusedInput();

/**
 * Gives a dialog the screen reader, the keyboard and the system's way back,
 * until the returned function is called.
 */
export function holdFocus(dialog: View, before: unknown, onBack: () => void) {
  (before as TextInput | null)?.blur();
  AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus');
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => back.remove();
}
