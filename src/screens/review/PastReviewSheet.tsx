import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextField} from '../../components/forms/TextField';
import {EmptyState} from '../../components/layout/EmptyState';
import {Pending} from '../../components/layout/Pending';
import {List} from '../../components/lists/List';
import {Sheet} from '../../components/sheets/Sheet';
import {useTranslation} from '../../i18n/useTranslation';
import {LAST_DATE} from '../../model/basics';
import {TASK_LIMITS} from '../../model/task';
import {useReviewSearch} from '../../queries/search';
import {space} from '../../theme';
import {PastReviewCard} from './PastReviewCard';

interface PastReviewSheetProps {
  onClose(): void;
}

const FIRST_PAGE = 20;

/** Every review, the latest first, or those with the typed words. */
export function PastReviewSheet({onClose}: PastReviewSheetProps) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const {live, reviews, more, showMore} = useReviewSearch(
    text,
    FIRST_PAGE,
    LAST_DATE,
  );
  return (
    <Sheet scrolls={false} title={t('search.allReviews')} onClose={onClose}>
      <View style={styles.field}>
        <TextField
          label={t('search.reviewField')}
          value={text}
          onChangeText={setText}
          maxLength={TASK_LIMITS.title}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
        <Pending live={live} />
      </View>
      <List
        fit
        items={reviews}
        keyOf={review => review.id}
        renderItem={review => (
          <PastReviewCard review={review} searched={text} />
        )}
        rowHeight={100}
        gap={space.sm}
        onEndReached={more ? showMore : undefined}
        empty={
          live.current ? (
            <EmptyState
              icon="magnify"
              title={t('search.noMatchTitle')}
              text={t('search.noMatchText')}
            />
          ) : null
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: space.md, paddingBottom: space.sm},
});
