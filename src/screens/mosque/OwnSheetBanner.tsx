import {Banner} from '../../components/basics/Banner';
import {datesOf, nearEnd} from '../../domain/timetable/ownSheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {selectOwnTimes} from '../../store/mosque/ownTimes';
import {selectToday} from '../../store/selectors';

/** Says so for a week before and after the user's own sheet runs out. */
export function OwnSheetBanner() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const days = useAppSelector(state => state.times.mosqueDays);
  const own = useAppSelector(selectOwnTimes);
  const last = own && nearEnd(datesOf(days, own.id), today);
  return last ? (
    <Banner
      kind="warning"
      text={t(last < today ? 'ownTimes.ranOut' : 'ownTimes.runsOut', {
        date: format.date(last, 'long'),
      })}
      action={{
        label: t('timetable.import'),
        onPress: () => navigation.navigate('OwnTimes'),
      }}
    />
  ) : null;
}
