import {AccessibilityInfo, Animated, Easing, Platform} from 'react-native';

export const SLIDE_MS = 220;

/** Eases a value to its place, or sets it if the user has asked for less motion. */
export async function slideTo(value: Animated.Value, toValue: number) {
  const still = await AccessibilityInfo.isReduceMotionEnabled();
  Animated.timing(value, {
    toValue,
    duration: still ? 0 : SLIDE_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}
