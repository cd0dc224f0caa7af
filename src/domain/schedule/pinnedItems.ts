import type {Instant} from '../../model/basics';
import type {CalendarEvent} from '../../model/workCalendar';
import type {Practice} from '../../model/worship';
import {isPracticeDue, practiceOn} from '../practices/routine';
import {dayAt, windowIn, type PrayerDay} from '../prayer/prayerDay';
import type {TaskView} from '../series/recurrence';
import {DAY, addDays} from '../time/dates';
import {anchoredStart, pinnedStart} from './anchors';
import type {LayoutInput, PlacedItem, PlacedTask} from './dayLayout';
import {heldTimeOf} from './heldTimes';
import {spanFrom, type Span} from './spans';

const PRACTICE_MIN = 10;

const standingIn = (day: PrayerDay, {start, end}: Span) => ({
  start,
  end,
  date: day.date,
  prayer: windowIn(day, start).prayer,
  overruns: null,
  overrunMin: 0,
  overlap: null,
  noTimeFor: [],
  moves: [],
});

export function placeTask(
  view: TaskView,
  day: PrayerDay,
  start: Instant,
): PlacedTask {
  const {id, title, durationMin} = view.task;
  return {
    kind: 'task',
    view,
    id,
    title,
    ...standingIn(day, spanFrom(start, durationMin)),
  };
}

/** What starts before its date's Fajr stands in the day before. */
function homeOf({almanac}: LayoutInput, own: PrayerDay, start: Instant) {
  return start < own.windows.fajr.adhan ? almanac(addDays(own.date, -1)) : own;
}

function pinnedTask(input: LayoutInput, view: TaskView): PlacedItem[] {
  const own = input.almanac(view.task.date);
  const planned = pinnedStart(own, view.task);
  const start = heldTimeOf(input, view.task)?.start ?? planned;
  const home = planned === null ? own : homeOf(input, own, planned);
  return start === null ? [] : [placeTask(view, home, start)];
}

function pinnedPractice(
  input: LayoutInput,
  practice: Practice,
  own: PrayerDay,
): PlacedItem {
  const start = anchoredStart(own, practice);
  return {
    kind: 'practice',
    practice,
    id: `${practice.id}/${own.date}`,
    title: practice.name,
    dueDate: own.date,
    ...standingIn(homeOf(input, own, start), spanFrom(start, PRACTICE_MIN)),
  };
}

function pinnedEvent({almanac}: LayoutInput, event: CalendarEvent): PlacedItem {
  const {id, title, start} = event;
  return {
    kind: 'event',
    event,
    id,
    title,
    ...standingIn(dayAt(almanac, start), event),
  };
}

/** Everything on or beside the day whose start the layout does not choose. */
export function pinnedItems(input: LayoutInput): PlacedItem[] {
  const days = [-1, 0, 1].map(shift =>
    input.almanac(addDays(input.day.date, shift)),
  );
  const {fajr, isha} = input.day.windows;
  const nearby = ({allDay, start, end}: CalendarEvent) =>
    !allDay && end > fajr.adhan - DAY && start < isha.end + DAY;
  return [
    ...input.tasks.flatMap(view => pinnedTask(input, view)),
    ...days.flatMap(day =>
      input.practices
        .filter(practice => isPracticeDue(practice, day.date))
        .map(practice =>
          pinnedPractice(input, practiceOn(practice, day.date), day),
        ),
    ),
    ...input.events.filter(nearby).map(event => pinnedEvent(input, event)),
  ];
}

/** Whether window tasks have to keep clear of it. */
export const holdsTime = (item: PlacedItem) =>
  item.kind !== 'event' || item.event.busy;
