import {useWindowDimensions} from 'react-native';

const COMPACT_BELOW = 350;
const CRAMPED_BELOW = 260;
const NARROWEST_PHONE = 320;

/** The screen's width, measured in points of the usual text size. */
function useRoom(): number {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
}

/** True on a narrow phone, or where large text leaves as little room. */
export const useCompact = () => useRoom() < COMPACT_BELOW;

/** True where text is so large that a title needs the line to itself. */
export const useCramped = () => useRoom() < CRAMPED_BELOW;

/** How far text may grow where it just fits the narrowest phone and cannot wrap. */
export const useSpareScale = () =>
  Math.max(1, useWindowDimensions().width / NARROWEST_PHONE);
