import {Icon} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import {windowIn, type PrayerDay} from '../../domain/prayer/prayerDay';
import type {DayLayout} from '../../domain/schedule/dayLayout';
import {firstWithRoom} from '../../domain/schedule/layOutDay';
import {USUAL_DURATION_MIN} from '../../domain/schedule/windowTasks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector} from '../../queries/useStore';
import {selectNow} from '../../store/selectors';
import {radius, softShadow, space, themedStyles} from '../../theme';

interface AddButtonProps {
  day: PrayerDay;
  /** Undefined until the day is loaded. */
  layout: DayLayout | undefined;
}

/** Adds a task to the day's first block that still has room. */
export function AddButton({day, layout}: AddButtonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const prayer = useAppSelector(state => {
    const now = selectNow(state);
    const free = layout && firstWithRoom(layout, now, USUAL_DURATION_MIN);
    return free ?? windowIn(day, now).prayer;
  });
  const toast = useAppSelector(state => state.toast.current);
  const lift = toast && (toast.offer ? styles.overTallToast : styles.overToast);
  return (
    <Touch
      aria-label={t('today.addAny')}
      onPress={() =>
        navigation.navigate('TaskEditor', {date: day.date, prayer})
      }
      style={[styles.button, lift]}>
      <Icon name="plus" size={28} tone="onPrimary" />
    </Touch>
  );
}

const useStyles = themedStyles(color => ({
  button: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: 52,
    height: 52,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.primary,
    ...softShadow(color),
  },
  overToast: {bottom: 88},
  overTallToast: {bottom: 120},
}));
