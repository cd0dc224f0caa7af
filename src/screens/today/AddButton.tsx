import {Icon} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import {windowIn, type PrayerDay} from '../../domain/prayer/prayerDay';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector} from '../../queries/useStore';
import {selectNow} from '../../store/selectors';
import {radius, softShadow, space, themedStyles} from '../../theme';

/** Adds a task to the running block, or to the first of a coming day. */
export function AddButton({day}: {day: PrayerDay}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const prayer = useAppSelector(
    state => windowIn(day, selectNow(state)).prayer,
  );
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
