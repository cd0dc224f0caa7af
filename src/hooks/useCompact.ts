import {useWindowDimensions} from 'react-native';

const COMPACT_BELOW = 350;

/** True on a narrow phone, or where large text leaves as little room. */
export function useCompact(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < COMPACT_BELOW;
}
