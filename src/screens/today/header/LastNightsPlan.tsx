import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {Touch} from '../../../components/basics/Touch';
import {linesWithoutTask, planLines} from '../../../domain/review/planLines';
import {addDays} from '../../../domain/time/dates';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useTranslation} from '../../../i18n/useTranslation';
import type {IsoDate} from '../../../model/basics';
import {useRowsAround} from '../../../queries/day';
import {useReviewRows} from '../../../queries/reviews';
import {useAppSelector} from '../../../queries/useStore';
import {selectAlmanac} from '../../../store/selectors';
import {radius, space, themedStyles} from '../../../theme';

/** What yesterday's review says of today. It opens that review. */
export function LastNightsPlan({today}: {today: IsoDate}) {
  const date = addDays(today, -1);
  const plan = useReviewRows(date).data?.dayReview.find(
    each => each.id === date && !each.deleted,
  )?.plan;
  return plan ? <OpenLines today={today} plan={plan} /> : null;
}

/** Lines that have become tasks stand in the day's list already. */
function OpenLines({today, plan}: {today: IsoDate; plan: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const date = addDays(today, -1);
  const since = useAppSelector(selectAlmanac)?.(date).windows.fajr.adhan ?? 0;
  const tasks = useRowsAround(today).data?.task;
  const lines = tasks ? linesWithoutTask(planLines(plan), tasks, since) : [];
  return lines.length === 0 ? null : (
    <Touch
      onPress={() => navigation.navigate('Review', {date})}
      style={styles.note}>
      <Icon name="notebook-heart-outline" size={20} tone="primary" />
      <View style={styles.words}>
        <AppText variant="captionStrong" tone="primary">
          {t('today.lastNight')}
        </AppText>
        <AppText variant="small" numberOfLines={2}>
          {lines.join(' · ')}
        </AppText>
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(color => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: color.tint,
  },
  words: {flex: 1},
}));
