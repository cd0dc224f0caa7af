import {useLayoutEffect, useRef, type Ref} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {TOUCH} from '../../theme';
import {isLastTap, noteTap, shieldLastTap} from './lastTap';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Browsers expect Space to work these roles; react-native-web has only Enter. */
function spaceKey({role, disabled, onPress}: TouchProps) {
  if (Platform.OS !== 'web' || !role || role === 'button' || disabled) {
    return null;
  }
  const onKeyDown = (event: {key: string; preventDefault(): void}) => {
    if (event.key === ' ') {
      event.preventDefault();
      onPress();
    }
  };
  return {onKeyDown} as object;
}

/** Anything tappable: large enough for a thumb, and dimmed while pressed. */
export function Touch(props: TouchProps) {
  const {style, onPress, ...rest} = props;
  const tap = useRef<ReturnType<typeof noteTap>>(null);
  // A control that its own tap removes leaves another under the finger.
  useLayoutEffect(
    () => () => {
      if (isLastTap(tap.current)) {
        shieldLastTap();
      }
    },
    [],
  );
  return (
    <Pressable
      role="button"
      {...rest}
      {...spaceKey(props)}
      onPress={event => {
        tap.current = noteTap(event);
        onPress();
      }}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center'},
  pressed: {opacity: 0.6},
  // A swipe may begin on it.
  disabled: {opacity: 0.45, pointerEvents: 'none'},
});
