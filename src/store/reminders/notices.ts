import type {Almanac, PrayerDay} from '../../domain/prayer/prayerDay';
import type {Reminder} from '../../domain/reminders/planReminders';
import {i18n} from '../../i18n';
import {congregationWords} from '../../i18n/congregation';
import type {Instant, Prayer} from '../../model/basics';
import type {TimedNotice} from '../../services/reminders/notifierTypes';
import type {AppState} from '../index';
import {selectFormat} from '../selectors';

function prayerWords(state: AppState, day: PrayerDay, prayer: Prayer) {
  const {place, mosque} = state.settings;
  const time = (instant: Instant) =>
    selectFormat(state).time(instant, day.timeZone);
  const {adhan} = day.windows[prayer];
  const facts = [
    ...congregationWords(day, prayer, time),
    ...(day.source === 'mosque'
      ? [mosque?.name]
      : [place?.cityLabel, i18n.t(`source.${day.source}`)]),
  ];
  return {
    title: `${i18n.t(`prayer.${prayer}`)} ${time(adhan)}`,
    body: facts.filter(Boolean).join(' · '),
  };
}

/** A planned reminder in the user's language. */
export function noticeOf(
  state: AppState,
  almanac: Almanac,
  {id, at, date, about, last}: Reminder,
): TimedNotice {
  const isReview = about === 'review';
  const {title, body} = isReview
    ? {title: i18n.t('more.Review'), body: i18n.t('reminders.reviewBody')}
    : prayerWords(state, almanac(date), about);
  return {
    id,
    at,
    title,
    body: last ? `${i18n.t('reminders.last')} ${body}` : body,
    topic: isReview ? 'review' : 'prayers',
    opens: {screen: isReview ? 'Review' : 'Today', date},
  };
}
