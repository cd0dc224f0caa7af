import {useRef} from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import {space} from '../theme';

/**
 * Props for a scroll view that keep its focused field in sight when the
 * keyboard shrinks the view or the content grows. Browsers do this themselves.
 */
export function useFocusInView(onScroll?: (offset: number) => void) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);

  function reveal() {
    const field =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!field) {
      return;
    }
    ref.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, top, _width, height) =>
        field.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
          const hidden = fieldTop + fieldHeight + space.md - (top + height);
          if (hidden > 0) {
            ref.current?.scrollTo({
              y: offset.current + Math.min(hidden, fieldTop - top),
            });
          }
        }),
      );
  }

  return {
    ref,
    onLayout: reveal,
    onContentSizeChange: reveal,
    scrollEventThrottle: 50,
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      offset.current = event.nativeEvent.contentOffset.y;
      onScroll?.(offset.current);
    },
  };
}
