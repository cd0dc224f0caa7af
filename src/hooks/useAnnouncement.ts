import {useEffect, useEffectEvent} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/**
 * Has VoiceOver speak a text when it appears. Android and browsers do that
 * themselves for `aria-live`. Figures are left out of the comparison, so that
 * "3 too many" is not said again after every key.
 */
export function useAnnouncement(text: string | null | undefined) {
  const wording = text?.replace(/\d+/g, '');
  const announce = useEffectEvent(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  });
  useEffect(() => announce(), [wording]);
}
