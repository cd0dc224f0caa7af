import {PRAYERS, type Instant} from '../../model/basics';
import type {Task} from '../../model/task';
import type {PrayerDay, PrayerWindow} from '../prayer/prayerDay';
import type {TaskView} from '../series/recurrence';
import type {LayoutInput, PlacedItem} from './dayLayout';
import {placeTask} from './pinnedItems';
import {congregationTime} from './anchors';
import {JUMUAH_MIN} from './prayerSlots';
import {gapsIn, spanFrom, type Span} from './spans';
import {byPriorityThenAge} from './taskOrder';
import {fittingStart, gapsFrom} from './windowTasks';

/** No prayer moved, and only a known sitting made Dhuhr into Jumu'ah. */
function keptTime(day: PrayerDay, window: PrayerWindow): Span {
  const isJumuah = window.prayer === 'dhuhr' && day.jumuah.length > 0;
  return spanFrom(
    congregationTime(day, {...window, isJumuah}),
    isJumuah ? JUMUAH_MIN : day.routine.prayerMin,
  );
}

/** There was no sleep, and a task without room followed all the others. */
function startOf(
  {notBefore, durationMin}: Task,
  day: PrayerDay,
  window: PrayerWindow,
  busy: readonly Span[],
): Instant {
  const {adhan, end} = window;
  const kept = keptTime(day, window);
  const earliest = notBefore !== null && notBefore <= end ? notBefore : adhan;
  const gaps = gapsFrom(gapsIn({start: adhan, end}, busy), earliest);
  return (
    fittingStart(gaps, kept, durationMin) ??
    busy.reduce(
      (last, span) => (span.start < end ? Math.max(last, span.end) : last),
      Math.max(earliest, kept.end),
    )
  );
}

/**
 * The tasks of the windows that began under version 1, at the times that it
 * showed and never stored. The day's first change since then stores them.
 */
export function placedByVersion1(
  {day, livedUntil}: LayoutInput,
  waiting: readonly TaskView[],
  pinned: readonly PlacedItem[],
): PlacedItem[] {
  const {date, windows, version1Until = -Infinity} = day;
  if (version1Until <= windows.fajr.adhan || livedUntil.has(date)) {
    return [];
  }
  const all = PRAYERS.map(prayer => windows[prayer]);
  const busy: Span[] = [
    ...all.map(window => keptTime(day, window)),
    ...pinned.filter(
      item =>
        item.kind !== 'event' &&
        (item.date === date ||
          (item.kind === 'task' && item.view.task.date === date)),
    ),
  ];
  return all
    .filter(window => window.adhan < version1Until)
    .flatMap(window =>
      waiting
        .filter(({task}) => task.anchorPrayer === window.prayer)
        .sort(byPriorityThenAge)
        .map(view => {
          const start = startOf(view.task, day, window, busy);
          const item = placeTask(view, day, start);
          busy.push(item);
          return item;
        }),
    );
}
