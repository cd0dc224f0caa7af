import {useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {Touch} from '../../../components/basics/Touch';
import {prayersWithoutTime} from '../../../domain/schedule/comingClashes';
import type {PlanContext} from '../../../domain/schedule/planDays';
import {addDays} from '../../../domain/time/dates';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import type {IsoDate} from '../../../model/basics';
import {useDayRows} from '../../../queries/day';
import {useFormat} from '../../../queries/useStore';
import {space} from '../../../theme';

interface ComingClashesProps {
  today: IsoDate;
  context: PlanContext;
  onDate(date: IsoDate): void;
}

const DAYS_AHEAD = 7;

/** One quiet line for the prayers of the coming days that have no time. */
export function ComingClashes({today, context, onDate}: ComingClashesProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const prayerName = usePrayerName();
  const [from, to] = [addDays(today, 1), addDays(today, DAYS_AHEAD)];
  // A tick must not wait for a week to be worked out.
  const rows = useDeferredValue(useDayRows(from, to).data);
  const [first, ...more] = rows
    ? prayersWithoutTime(rows, from, to, context)
    : [];
  if (!first) {
    return null;
  }
  const words = [
    t(first.date === from ? 'today.clashTomorrow' : 'today.comingClash', {
      prayer: prayerName(first),
      day: format.date(first.date),
    }),
    more.length > 0 && t('today.moreClashes', {count: more.length}),
  ];
  return (
    <Touch onPress={() => onDate(first.date)} style={styles.line}>
      <Icon name="calendar-alert" size={17} tone="muted" />
      <AppText variant="small" tone="label" style={styles.words}>
        {words.filter(Boolean).join(' · ')}
      </AppText>
      <Icon name="chevron-right" size={18} tone="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  words: {flex: 1},
});
