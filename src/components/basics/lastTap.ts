import type {GestureResponderEvent} from 'react-native';

interface Tap {
  x: number;
  y: number;
}

/** A second tap within this time is part of the first. */
const DOUBLE_TAP_MS = 400;

let last: Tap | null = null;
let shielded: Tap | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let onChange: (() => void) | undefined;

function shield(tap: Tap | null) {
  shielded = tap;
  onChange?.();
}

/** Remembers where a finger was, for as long as it could tap there again. */
export function noteTap(event?: GestureResponderEvent): Tap | null {
  const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
  // A key or a screen reader presses with no place.
  if (!x || !y) {
    return null;
  }
  last = {x, y};
  clearTimeout(timer);
  timer = setTimeout(() => {
    last = null;
    shield(null);
  }, DOUBLE_TAP_MS);
  return last;
}

export const isLastTap = (tap: Tap | null) => tap !== null && tap === last;

/** Call when a tap has put something else under the finger. */
export const shieldLastTap = () => shield(last);

export const shieldedTap = () => shielded;

export function watchShieldedTap(listener: () => void) {
  onChange = listener;
  return () => {
    onChange = undefined;
  };
}
