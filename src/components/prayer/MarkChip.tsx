import {useState} from 'react';
import {View} from 'react-native';
import type {PrayerWindow} from '../../domain/prayer/prayerDay';
import {usePrayerName} from '../../hooks/usePrayerName';
import {useTranslation} from '../../i18n/useTranslation';
import {PRAYER_MARKS, type PrayerMark} from '../../model/worship';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {markAsUsual, markPrayer} from '../../store/day/prayerLog';
import {selectAlmanac, selectNow, selectToday} from '../../store/selectors';
import {radius, space, themedStyles, type Tone} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, type Glyph} from '../basics/Icon';
import {Touch} from '../basics/Touch';
import {ChoiceSheet} from '../sheets/ChoiceSheet';

interface MarkChipProps {
  window: PrayerWindow;
  mark: PrayerMark;
}

export const MARK_GLYPHS: Record<PrayerMark, Glyph> = {
  onTime: 'check-bold',
  jamaa: 'account-group',
  late: 'clock-outline',
  missed: 'close-thick',
  unset: 'circle-outline',
};

const TONES = {
  upcoming: 'heading',
  due: 'primary',
  onTime: 'onPrimary',
  jamaa: 'onPrimary',
  late: 'warning',
  missed: 'error',
} satisfies Record<string, Tone>;

/**
 * A prayer's status. One tap marks a due prayer as usual; any other tap, or a
 * long one, opens the choice. Today's later prayers can be marked too, as a
 * traveller may join two.
 */
export function MarkChip({window, mark}: MarkChipProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const name = usePrayerName()(window);
  const [open, setOpen] = useState(false);
  const {date, prayer, adhan} = window;
  const due = useAppSelector(state => selectNow(state) >= adhan);
  const laterDay = useAppSelector(state => date > selectToday(state));
  const zone = useAppSelector(state => selectAlmanac(state)?.(date).timeZone);
  const waiting = due ? 'due' : 'upcoming';
  const look = mark === 'unset' ? waiting : mark;
  const label =
    mark === 'unset'
      ? t(due ? 'markSheet.open' : 'markSheet.upcoming')
      : t(`mark.${mark}`);

  return (
    <>
      <Touch
        aria-label={t('markSheet.label', {prayer: name, status: label})}
        disabled={laterDay && mark === 'unset'}
        onPress={() =>
          look === 'due'
            ? dispatch(markAsUsual(date, prayer, name))
            : setOpen(true)
        }
        onLongPress={() => setOpen(true)}>
        <View style={[styles.chip, styles[look]]}>
          {(mark === 'late' || mark === 'missed') && (
            <Icon name={MARK_GLYPHS[mark]} size={14} tone={TONES[mark]} />
          )}
          <AppText
            variant={look === 'upcoming' ? 'caption' : 'captionStrong'}
            tone={TONES[look]}>
            {label}
          </AppText>
        </View>
      </Touch>
      {open && (
        <ChoiceSheet
          title={t('markSheet.title', {prayer: name})}
          subtitle={`${format.date(date)} · ${format.time(adhan, zone)}`}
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

const useStyles = themedStyles(color => ({
  chip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.ms,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  upcoming: {borderColor: color.outline},
  due: {borderColor: color.primary},
  onTime: {borderColor: color.primary, backgroundColor: color.primary},
  jamaa: {borderColor: color.primary, backgroundColor: color.primary},
  late: {borderColor: color.warning, backgroundColor: color.warningTint},
  missed: {borderColor: color.error, backgroundColor: color.errorTint},
}));
