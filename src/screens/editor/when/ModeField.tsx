import {Labelled} from '../../../components/forms/Labelled';
import {Segmented} from '../../../components/forms/Segmented';
import {followingPrayer} from '../../../domain/prayer/prayerDay';
import {homeWindow} from '../../../domain/tasks/draft';
import {withMode} from '../../../domain/tasks/timing';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import {ANCHOR_MODES, type AnchorMode} from '../../../model/task';
import {retime, type WhenProps} from './whenProps';

/** The four ways to time a task, and one line on the chosen one. */
export function ModeField({form, placing, almanac, outlook}: WhenProps) {
  const {t} = useTranslation();
  const prayerName = usePrayerName();
  const window = homeWindow(placing, almanac);
  const chosen = placing.later ? 'later' : placing.anchorMode;
  const prayer = prayerName(window);
  const next = prayerName(
    almanac(window.date).windows[followingPrayer(window.prayer)],
  );
  const moment = t(`when.moments.${placing.anchorPoint}`, {prayer});
  const line =
    chosen === 'window' && window.prayer === 'isha' ? 'night' : chosen;

  function choose(mode: AnchorMode | 'later') {
    if (mode !== chosen && mode !== 'later') {
      retime(form, timing => {
        const {adhan, end} = homeWindow(timing, almanac);
        const {now} = form.context();
        const start =
          outlook?.item?.start ?? (now > adhan && now < end ? now : adhan);
        return mode === timing.anchorMode
          ? {}
          : withMode(timing, mode, start, almanac);
      });
    }
  }

  return (
    <Labelled hint={t(`when.explain.${line}`, {prayer, next, moment})}>
      <Segmented<AnchorMode | 'later'>
        label={t('editor.mode')}
        options={ANCHOR_MODES.map(value => ({
          value,
          label: t(`editor.modes.${value}`),
        }))}
        value={chosen}
        onChange={choose}
      />
    </Labelled>
  );
}
