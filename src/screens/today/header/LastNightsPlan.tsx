import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {Touch} from '../../../components/basics/Touch';
import {planLines} from '../../../domain/review/planLines';
import {addDays} from '../../../domain/time/dates';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useTranslation} from '../../../i18n/useTranslation';
import type {IsoDate} from '../../../model/basics';
import {useReviewRows} from '../../../queries/reviews';
import {radius, space, themedStyles} from '../../../theme';

/** What yesterday's review says of today. It opens that review. */
export function LastNightsPlan({today}: {today: IsoDate}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const date = addDays(today, -1);
  const review = useReviewRows(date).data?.dayReview.find(
    each => each.id === date && !each.deleted,
  );
  const lines = planLines(review?.plan ?? '');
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
