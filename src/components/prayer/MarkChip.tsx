import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PrayerWindow} from '../../domain/prayer/prayerDay';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {PRAYER_MARKS, type PrayerMark} from '../../model/worship';
import {markPrayer} from '../../store/day/prayerLog';
import {selectNow, selectToday} from '../../store/selectors';
import {Chip} from '../forms/Chip';
import {ChoiceSheet} from '../sheets/ChoiceSheet';
import type {Glyph} from '../basics/Icon';

interface MarkChipProps {
  window: Pick<PrayerWindow, 'date' | 'prayer' | 'adhan'>;
  mark: PrayerMark;
}

export const MARK_GLYPHS: Record<PrayerMark, Glyph> = {
  onTime: 'check-bold',
  jamaa: 'account-group',
  late: 'clock-outline',
  missed: 'minus-thick',
  unset: 'circle-outline',
};

/**
 * A prayer's status, which opens the sheet that sets it. Today's later prayers
 * can be marked too, as a traveller may join two.
 */
export function MarkChip({window: {date, prayer, adhan}, mark}: MarkChipProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const due = useAppSelector(state => selectNow(state) >= adhan);
  const laterDay = useAppSelector(state => date > selectToday(state));
  const name = t(`prayer.${prayer}`);
  const unset = due
    ? ({label: t('markSheet.open'), look: 'action'} as const)
    : {label: t('markSheet.upcoming')};
  const kept = mark === 'onTime' || mark === 'jamaa';
  const chip =
    mark === 'unset'
      ? unset
      : ({label: t(`mark.${mark}`), look: kept ? 'filled' : 'chosen'} as const);

  return (
    <>
      <Chip
        {...chip}
        spoken={t('markSheet.label', {prayer: name, status: chip.label})}
        disabled={laterDay && mark === 'unset'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={t('markSheet.title', {prayer: name})}
          subtitle={`${format.date(date)} · ${format.time(adhan)}`}
          options={PRAYER_MARKS.map(value => ({
            value,
            label: t(`mark.${value}`),
            icon: MARK_GLYPHS[value],
          }))}
          value={mark}
          onChoose={status => dispatch(markPrayer(date, prayer, status))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
