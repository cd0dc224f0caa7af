import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {Icon} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import {excerptOf} from '../../domain/search/excerpt';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDayName} from '../../hooks/useDayName';
import type {DayReview} from '../../model/worship';
import {REVIEW_FIELDS} from '../../store/review/dayReview';
import {space} from '../../theme';

interface PastReviewCardProps {
  review: DayReview;
  /** The card shows each text from where these words stand. */
  searched?: string;
}

const GLYPHS = {grateful: 'heart-outline', plan: 'arrow-right'} as const;

export function PastReviewCard({review, searched = ''}: PastReviewCardProps) {
  const navigation = useAppNavigation();
  const dayName = useDayName();
  return (
    <Touch onPress={() => navigation.push('Review', {date: review.date})}>
      <Card style={styles.card}>
        <AppText variant="strong" tone="heading">
          {dayName(review.date)}
        </AppText>
        {REVIEW_FIELDS.filter(field => review[field]).map(field => (
          <View key={field} style={styles.line}>
            <Icon name={GLYPHS[field]} size={18} tone="primary" />
            <AppText variant="small" numberOfLines={2} style={styles.words}>
              {excerptOf(review[field], searched)}
            </AppText>
          </View>
        ))}
      </Card>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs, paddingVertical: space.ms},
  line: {flexDirection: 'row', gap: space.sm},
  words: {flex: 1},
});
