import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {Chip} from '../../components/forms/Chip';
import {Section} from '../../components/layout/Section';
import type {Block} from '../../domain/schedule/dayLayout';
import {itemsOf, noRoomOf} from '../../domain/schedule/layOutDay';
import {planDay, type PlanContext} from '../../domain/schedule/planDays';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDayName} from '../../hooks/useDayName';
import {usePrayerName} from '../../hooks/usePrayerName';
import {useClashWords} from '../../hooks/useTaskRows';
import {useTranslation} from '../../i18n/useTranslation';
import {PRAYERS, type Instant, type IsoDate} from '../../model/basics';
import {useRowsAround} from '../../queries/day';
import {useFormat} from '../../queries/useStore';
import {addDays} from '../../domain/time/dates';
import {space} from '../../theme';

interface NextDayProps {
  date: IsoDate;
  context: PlanContext;
}

const SHOWN_A_BLOCK = 5;

function BlockSummary({
  block: {window, slot, items, noRoom},
  timeZone,
}: {
  block: Block;
  timeZone: string;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const clashWords = useClashWords();
  const prayer = usePrayerName()(window);
  const time = (instant: Instant) => format.time(instant, timeZone);
  const planned = items.filter(item => item.kind !== 'practice');
  const lines = [
    ...planned.slice(0, SHOWN_A_BLOCK).map(item => ({
      id: item.id,
      text: `${time(item.start)}  ${item.title || t('workCalendar.untitled')}`,
      clash: clashWords(item)[0],
      grave: item.noTimeFor.length > 0,
    })),
    ...noRoom.slice(0, SHOWN_A_BLOCK).map(({task}) => ({
      id: task.id,
      text: task.title,
      clash: t('today.noRoom'),
      grave: false,
    })),
  ];
  const hidden = planned.length + noRoom.length - lines.length;

  return (
    <View style={styles.block}>
      <AppText variant="smallStrong" tone="heading">
        {`${prayer} ${time(window.adhan)}`}
        {slot.state !== 'usual' && (
          <AppText
            variant="smallStrong"
            tone={slot.state === 'noTime' ? 'error' : 'primary'}>
            {` · ${slot.state === 'noTime' ? t('today.noTimeFor', {prayer}) : t('findTime.thenPray', {time: time(slot.start)})}`}
          </AppText>
        )}
      </AppText>
      {lines.map(({id, text, clash, grave}) => (
        <AppText key={id} variant="small" style={styles.line}>
          {text}
          {clash ? (
            <AppText
              variant="small"
              tone={grave ? 'error' : 'warning'}>{` · ${clash}`}</AppText>
          ) : null}
        </AppText>
      ))}
      {hidden > 0 && (
        <AppText variant="small" tone="muted" style={styles.line}>
          {t('review.more', {count: hidden})}
        </AppText>
      )}
    </View>
  );
}

/** The day after the review's at a glance, with its clashes. */
export function NextDay({date, context}: NextDayProps) {
  const {t} = useTranslation();
  const dayName = useDayName();
  const navigation = useAppNavigation();
  const rows = useRowsAround(addDays(date, -1)).data;
  if (!rows) {
    return null;
  }
  const layout = planDay(rows, date, context);
  const isEmpty =
    itemsOf(layout).every(item => item.kind === 'practice') &&
    noRoomOf(layout).length === 0;
  const open = () =>
    navigation.popTo('Home', {screen: 'Today', params: {date}});
  return (
    <Section
      title={dayName(date)}
      action={
        <Chip look="action" label={t('review.openTomorrow')} onPress={open} />
      }>
      <Card role="group" aria-label={dayName(date)}>
        {isEmpty ? (
          <AppText variant="small" tone="muted">
            {t('review.tomorrowEmpty')}
          </AppText>
        ) : (
          PRAYERS.map(prayer => (
            <BlockSummary
              key={prayer}
              block={layout.blocks[prayer]}
              timeZone={layout.day.timeZone}
            />
          ))
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  block: {gap: 2},
  line: {paddingLeft: space.ms},
});
