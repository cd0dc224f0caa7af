import {useState} from 'react';
import {Pending} from '../../components/layout/Pending';
import {PeriodArrows} from '../../components/layout/PeriodArrows';
import {Screen} from '../../components/layout/Screen';
import {addDays} from '../../domain/time/dates';
import {useAppNavigation, type ScreenProps} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useReviewRows} from '../../queries/reviews';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {dateSchema, type IsoDate} from '../../model/basics';
import {REVIEW_FIELDS} from '../../store/review/dayReview';
import {selectPlanContext, selectToday} from '../../store/selectors';
import {Leftovers} from './Leftovers';
import {NextDay} from './NextDay';
import {PastReviews} from './PastReviews';
import {PlanLines} from './PlanLines';
import {PrayerMarks} from './PrayerMarks';
import {ReviewText} from './ReviewText';

export function ReviewScreen({route}: ScreenProps<'Review'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const context = useAppSelector(selectPlanContext);
  // Fajr must not turn the page under someone who is writing.
  const [openedOn] = useState(today);
  const asked = dateSchema.safeParse(route.params?.date).data ?? openedOn;
  const date = asked > today ? today : asked;
  const show = (shown: IsoDate) => navigation.setParams({date: shown});
  const live = useReviewRows(date);
  const review = live.data?.dayReview.find(
    each => each.id === date && !each.deleted,
  );

  return (
    <Screen title={t('more.Review')}>
      <PeriodArrows
        label={format.date(date, 'full')}
        previousLabel={t('today.previousDay')}
        nextLabel={t('today.nextDay')}
        atEnd={date === today}
        onStep={direction => show(addDays(date, direction))}
      />
      <PrayerMarks date={date} />
      {context && date === today && <Leftovers date={date} context={context} />}
      <Pending live={live} />
      {REVIEW_FIELDS.map(field => (
        <ReviewText
          key={`${date}/${field}`}
          date={date}
          field={field}
          stored={live.current ? (review?.[field] ?? '') : undefined}
        />
      ))}
      {context && addDays(date, 1) >= today && (
        <>
          <PlanLines
            date={date}
            plan={live.current ? (review?.plan ?? '') : ''}
            context={context}
          />
          <NextDay date={addDays(date, 1)} context={context} />
        </>
      )}
      <PastReviews before={date} />
    </Screen>
  );
}
