import type {PrayerDay} from '../../domain/prayer/prayerDay';
import type {PickedReminder} from '../../domain/reminders/pickReminders';
import type {Block} from '../../domain/schedule/dayLayout';
import {dateAt} from '../../domain/time/zones';
import {i18n} from '../../i18n';
import {congregationWords} from '../../i18n/congregation';
import {placeName} from '../../i18n/placeName';
import type {Instant} from '../../model/basics';
import type {
  LocalNotice,
  TimedNotice,
} from '../../services/reminders/notifierTypes';
import {selectPlannerId} from '../background/selectPlanSources';
import {prayerName, slotWords} from '../background/slotWords';
import type {AppState} from '../index';
import {selectFormat} from '../selectors';

function callWords(
  state: AppState,
  day: PrayerDay,
  block: Block,
  time: (instant: Instant) => string,
) {
  const {prayer, adhan} = block.window;
  const facts = [
    slotWords(block, time),
    ...congregationWords(day, prayer, time),
    ...(day.source === 'mosque'
      ? [state.settings.mosque?.name]
      : [
          placeName(
            {cityLabel: day.placeName, timeZone: day.timeZone},
            state.settings.locale,
          ),
          i18n.t(`source.${day.source}`),
        ]),
  ];
  return {
    title: `${prayerName(block.window)} ${time(adhan)}`,
    body: facts.filter(Boolean).join(' · '),
  };
}

function contentOf(
  state: AppState,
  reminder: PickedReminder,
): Omit<LocalNotice, 'id'> {
  const format = selectFormat(state);
  const {date, timeZone} = reminder.day;
  const time = (instant: Instant) => format.time(instant, timeZone);

  if (reminder.kind === 'review') {
    return {
      topic: 'review',
      title: i18n.t('more.Review'),
      body: i18n.t('reminders.reviewBody'),
      opens: {screen: 'Review', date},
    };
  }
  if (reminder.kind === 'task') {
    const {title, start, end, view} = reminder.item;
    const span = `${time(start)}–${time(end)}`;
    const startDate = dateAt(start, timeZone);
    const sameDate = startDate === dateAt(reminder.at, timeZone);
    return {
      topic: 'tasks',
      title,
      body: sameDate ? span : `${format.date(startDate)} · ${span}`,
      opens: {screen: 'TaskEditor', taskId: view.task.id},
      about: {kind: 'task', target: view.task.id, date},
    };
  }

  const {day, block, kind} = reminder;
  const {window, slot} = block;
  const words =
    kind === 'prayer'
      ? callWords(state, day, block, time)
      : {
          title: i18n.t(`reminders.${kind}`, {
            prayer: prayerName(window),
            time: time(slot.start),
          }),
          body: i18n.t('reminders.endsAt', {time: time(window.lastsUntil)}),
        };
  return {
    ...words,
    topic: 'prayers',
    opens: {screen: 'Today', date},
    about: {kind: 'prayer', target: window.prayer, date},
  };
}

/** A planned reminder in the user's language. */
export function noticeOf(
  state: AppState,
  reminder: PickedReminder,
): TimedNotice {
  const {id, at, last} = reminder;
  const {body, ...content} = contentOf(state, reminder);
  return {
    ...content,
    id,
    at,
    body: last ? `${i18n.t('reminders.last')} ${body}` : body,
    planner: selectPlannerId(state),
  };
}
