import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {Pending} from '../../components/layout/Pending';
import {Section} from '../../components/layout/Section';
import {PickerSheet} from '../../components/sheets/PickerSheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import type {IsoDate} from '../../model/basics';
import {useReviewSearch} from '../../queries/search';
import {PastReviewCard} from './PastReviewCard';
import {PastReviewSheet} from './PastReviewSheet';

interface PastReviewsProps {
  before: IsoDate;
}

const SHOWN = 3;

export function PastReviews({before}: PastReviewsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'date' | 'search' | null>(null);
  const {live, reviews} = useReviewSearch('', SHOWN, before);
  const close = () => setSheet(null);

  return (
    <Section title={t('review.past')}>
      <ChipRow>
        <Chip
          icon="calendar"
          label={t('search.goToDate')}
          onPress={() => setSheet('date')}
        />
        <Chip
          icon="magnify"
          label={t('search.allReviews')}
          onPress={() => setSheet('search')}
        />
      </ChipRow>
      <Pending live={live} />
      {live.data?.length === 0 && (
        <AppText variant="small" tone="muted">
          {t('review.nonePast')}
        </AppText>
      )}
      {reviews.map(review => (
        <PastReviewCard key={review.id} review={review} />
      ))}
      {sheet === 'date' && (
        <PickerSheet
          mode="date"
          title={t('search.goToDate')}
          value={before}
          onPick={date => navigation.push('Review', {date})}
          onClose={close}
        />
      )}
      {sheet === 'search' && <PastReviewSheet onClose={close} />}
    </Section>
  );
}
