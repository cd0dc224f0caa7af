import {AccessibilityInfo, Animated, Easing, Platform} from 'react-native';

export const SLIDE_MS = 220;

let reduced = false;
AccessibilityInfo.isReduceMotionEnabled().then(on => (reduced = on));
AccessibilityInfo.addEventListener('reduceMotionChanged', on => (reduced = on));

/**
 * Eases a value to its place, or sets it if the user has asked for less motion.
 * Returns a function that stops it.
 */
export function slideTo(value: Animated.Value, toValue: number) {
  const slide = Animated.timing(value, {
    toValue,
    duration: reduced ? 0 : SLIDE_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });
  // Animated goes by the wall clock, which may be set back meanwhile.
  const arrival = setTimeout(() => value.setValue(toValue), 2 * SLIDE_MS);
  slide.start(() => clearTimeout(arrival));
  return () => slide.stop();
}
