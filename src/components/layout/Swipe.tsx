import {useRef, useState, type ReactNode} from 'react';
import {
  Animated,
  StyleSheet,
  View,
  useWindowDimensions,
  type GestureResponderEvent,
} from 'react-native';
import {slideTo} from '../../theme/motion';

interface SwipeProps {
  /** 1 for the next page, which a swipe to the left brings. */
  onStep(direction: 1 | -1): void;
  children: ReactNode;
}

/** How far a finger goes sideways before it is no longer a tap or a scroll. */
const SLOP = 16;
const TURNS_AFTER = 64;

/** Content that follows a sideways swipe, and slides in again as the next page. */
export function Swipe({onStep, children}: SwipeProps) {
  const {width} = useWindowDimensions();
  const [shift] = useState(() => new Animated.Value(0));
  const [held, setHeld] = useState(false);
  const start = useRef({x: 0, y: 0});
  const across = ({nativeEvent}: GestureResponderEvent) =>
    nativeEvent.pageX - start.current.x;

  function noteStart({nativeEvent}: GestureResponderEvent) {
    start.current = {x: nativeEvent.pageX, y: nativeEvent.pageY};
    return false;
  }

  function isSideways(event: GestureResponderEvent) {
    const down = Math.abs(event.nativeEvent.pageY - start.current.y);
    return Math.abs(across(event)) > Math.max(SLOP, 2 * down);
  }

  function grab() {
    setHeld(true);
    // Keeps Android's scroll views from taking the touch back.
    return true;
  }

  function settle() {
    setHeld(false);
    slideTo(shift, 0);
  }

  function release(event: GestureResponderEvent) {
    if (Math.abs(across(event)) >= TURNS_AFTER) {
      const direction = across(event) < 0 ? 1 : -1;
      shift.setValue((direction * width) / 2);
      onStep(direction);
    }
    settle();
  }

  return (
    <View
      style={styles.frame}
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponder={isSideways}
      onResponderGrant={grab}
      onResponderMove={event => shift.setValue(across(event))}
      onResponderTerminationRequest={() => false}
      onResponderRelease={release}
      onResponderTerminate={settle}>
      <Animated.View
        style={[
          styles.page,
          held && styles.held,
          {transform: [{translateX: shift}]},
        ]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  page: {flex: 1, userSelect: 'none'},
  held: {pointerEvents: 'none'},
});
