import {Icon} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import type {IsoDate, Prayer} from '../../model/basics';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector} from '../../queries/useStore';
import {radius, softShadow, space, themedStyles} from '../../theme';

interface AddButtonProps {
  date: IsoDate;
  prayer: Prayer;
}

export function AddButton({date, prayer}: AddButtonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const toast = useAppSelector(state => state.toast.current);
  const lift = toast && (toast.offer ? styles.overTallToast : styles.overToast);
  return (
    <Touch
      aria-label={t('today.addAny')}
      onPress={() => navigation.navigate('TaskEditor', {date, prayer})}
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
