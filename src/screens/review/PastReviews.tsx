import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/basics/Card';
import {Icon} from '../../components/basics/Icon';
import {Pending} from '../../components/layout/Pending';
import {Section} from '../../components/layout/Section';
import {Touch} from '../../components/basics/Touch';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDayName} from '../../hooks/useDayName';
import type {IsoDate} from '../../model/basics';
import {useReviewsBefore} from '../../queries/reviews';
import {REVIEW_FIELDS} from '../../store/review/dayReview';
import {space} from '../../theme';

interface PastReviewsProps {
  before: IsoDate;
}

const PAGE = 7;
const GLYPHS = {grateful: 'heart-outline', plan: 'arrow-right'} as const;

export function PastReviews({before}: PastReviewsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dayName = useDayName();
  const [shown, setShown] = useState(PAGE);
  const live = useReviewsBefore(before, shown + 1);
  const reviews = live.data ?? [];

  return (
    <Section title={t('review.past')}>
      <Pending live={live} />
      {live.data?.length === 0 && (
        <AppText variant="small" tone="muted">
          {t('review.nonePast')}
        </AppText>
      )}
      {reviews.slice(0, shown).map(review => (
        <Touch
          key={review.id}
          onPress={() => navigation.push('Review', {date: review.date})}>
          <Card style={styles.card}>
            <AppText variant="strong" tone="heading">
              {dayName(review.date)}
            </AppText>
            {REVIEW_FIELDS.filter(field => review[field]).map(field => (
              <View key={field} style={styles.line}>
                <Icon name={GLYPHS[field]} size={18} tone="primary" />
                <AppText variant="small" style={styles.words}>
                  {review[field]}
                </AppText>
              </View>
            ))}
          </Card>
        </Touch>
      ))}
      {reviews.length > shown && (
        <Button
          look="plain"
          label={t('today.showAll')}
          onPress={() => setShown(shown + 4 * PAGE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs, paddingVertical: space.ms},
  line: {flexDirection: 'row', gap: space.sm},
  words: {flex: 1},
});
