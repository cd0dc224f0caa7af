import {useTranslation} from '../../../i18n/useTranslation';
import type {Timing} from '../../../model/task';
import {useFormat} from '../../../queries/useStore';

/** A timing in a few signs: "Asr", "Isha +20", "Sunrise −15" or "09:00". */
export function useTimingWords() {
  const {t} = useTranslation();
  const format = useFormat();
  return (timing: Timing): string => {
    const {anchorMode, anchorPoint, offsetMin, fixedTime} = timing;
    const prayer = t(`prayer.${timing.anchorPrayer}`);
    if (anchorMode === 'fixed' && fixedTime) {
      return format.clock(fixedTime);
    }
    const moment = t(`when.moments.${anchorPoint}`, {prayer});
    const sign = anchorMode === 'before' ? '−' : '+';
    return anchorMode === 'window' ? prayer : `${moment} ${sign}${offsetMin}`;
  };
}
