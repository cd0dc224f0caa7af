import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/basics/Button';
import {Chip} from '../../components/forms/Chip';
import {EmptyState} from '../../components/layout/EmptyState';
import {PeriodArrows} from '../../components/layout/PeriodArrows';
import {Screen} from '../../components/layout/Screen';
import {Segmented} from '../../components/forms/Segmented';
import {PinnedText} from '../../components/text/PinnedText';
import {
  CALENDAR_VIEWS,
  datesShown,
  stepPeriod,
  type CalendarView,
} from '../../domain/calendar/periods';
import {dateAt} from '../../domain/time/zones';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector, useFormat} from '../../queries/useStore';
import type {IsoDate} from '../../model/basics';
import {
  selectAccess,
  selectNow,
  selectPlanContext,
} from '../../store/selectors';
import {space} from '../../theme';
import {CalendarBody} from './CalendarBody';

export function CalendarScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const {premium} = useAppSelector(selectAccess);
  const context = useAppSelector(selectPlanContext);
  const weekStart = useAppSelector(state => state.settings.weekStart);
  const today = useAppSelector(state =>
    dateAt(selectNow(state), format.timeZone),
  );
  const [view, setView] = useState<CalendarView>('days');
  const [chosen, setChosen] = useState<IsoDate | null>(null);
  const title = t('more.Calendar');

  if (!premium || !context) {
    const need = premium ? 'place' : 'premium';
    return (
      <Screen title={title}>
        <EmptyState
          icon="calendar-month-outline"
          title={t(`calendar.needs.${need}.title`)}
          text={t(`calendar.needs.${need}.text`)}>
          <Button
            label={t(`calendar.needs.${need}.action`)}
            onPress={() =>
              premium
                ? navigation.navigate('TimesSetup')
                : navigation.navigate('Paywall', {feature: 'calendar'})
            }
          />
        </EmptyState>
      </Screen>
    );
  }

  const date = chosen ?? today;
  const dates = datesShown(view, date, weekStart);
  const [from = date, to = date] = [dates[0], dates.at(-1)];
  const label =
    view === 'month'
      ? format.date(date, 'month')
      : `${format.date(from, 'short')} – ${format.date(to, 'year')}`;

  return (
    <Screen
      title={title}
      scrolls={false}
      actions={
        <View style={styles.action}>
          <Chip
            look="action"
            label={t('day.today')}
            onPress={() => setChosen(null)}
          />
        </View>
      }>
      <PinnedText>
        <View style={styles.views}>
          <Segmented<CalendarView>
            label={t('calendar.view')}
            options={CALENDAR_VIEWS.map(value => ({
              value,
              label: t(`calendar.views.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
        </View>
        <PeriodArrows
          label={label}
          previousLabel={t(`calendar.previous.${view}`)}
          nextLabel={t(`calendar.next.${view}`)}
          onStep={direction => setChosen(stepPeriod(view, date, direction))}
        />
      </PinnedText>
      <CalendarBody
        {...{view, from, to, date, today, context}}
        onDate={setChosen}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: {marginRight: space.ms},
  views: {marginHorizontal: space.md},
});
