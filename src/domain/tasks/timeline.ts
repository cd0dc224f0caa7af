import {PRAYERS, type Instant, type Prayer} from '../../model/basics';
import {TASK_LIMITS, type Timing} from '../../model/task';
import type {Almanac} from '../prayer/prayerDay';
import {momentOf} from '../schedule/anchors';
import {itemsOf} from '../schedule/layOutDay';
import {lengthOf, overlapOf, type Span} from '../schedule/spans';
import {HOUR, MINUTE} from '../time/dates';
import type {Preview} from './preview';
import {STEP_MIN, timingAt} from './timing';

/** In a longer stretch a short task would be too thin to see or to grab. */
const WIDEST = 3.5 * HOUR;
const ROUND = 15 * MINUTE;

const clamp = (value: number, low: number, high: number) =>
  Math.max(low, Math.min(high, value));
const snap = (minutes: number) => Math.round(minutes / STEP_MIN) * STEP_MIN;

/** The stretch that the timeline shows: the window, or its part near the task. */
export function stretchFor({block: {window}, item}: Preview): Span {
  const near = item ?? {start: window.adhan, end: window.adhan};
  const whole = {start: window.adhan, end: Math.max(window.end, near.end)};
  const length = Math.max(
    WIDEST,
    Math.ceil((lengthOf(near) * 2) / HOUR) * HOUR,
  );
  if (lengthOf(whole) <= length * 1.25) {
    return whole;
  }
  const centred =
    Math.round((near.start + near.end - length) / 2 / ROUND) * ROUND;
  const start = clamp(centred, whole.start, whole.end - length);
  return {start, end: start + length};
}

/** Where an instant lies in a stretch, from 0 to 1. */
export const shareOf = (stretch: Span, instant: Instant) =>
  clamp((instant - stretch.start) / lengthOf(stretch), 0, 1);

/** What the timeline draws besides the task itself, and whether the task lies on any of it. */
export function sceneOf({layout, item}: Preview, stretch: Span) {
  const shows = (span: Span) => overlapOf(span, stretch) > 0;
  const {day, blocks, overnight} = layout;
  const sleep = day.sleep.filter(shows);
  const slots = PRAYERS.map(prayer => blocks[prayer].slot).filter(
    slot => slot.state !== 'noTime' && shows(slot),
  );
  const others = [...overnight, ...itemsOf(layout)].filter(
    each => each !== item && shows(each),
  );
  const covers = [...sleep, ...slots, ...others].some(
    span => item && overlapOf(span, item) > 0,
  );
  return {sleep, slots, others, covers};
}

/** A labelled place on the axis: an adhan, or an end of the stretch. */
export interface AxisMark {
  at: Instant;
  prayer: Prayer | null;
  /** False where its label would cover another. */
  labelled: boolean;
}

/** `labelShare` is the part of the axis that a prayer's label takes up. */
export function axisOf(
  {layout: {day}}: Preview,
  stretch: Span,
  labelShare: number,
): AxisMark[] {
  const adhans = [
    ...PRAYERS.map(prayer => ({prayer, at: day.windows[prayer].adhan})),
    {prayer: 'fajr' as const, at: day.windows.isha.end},
  ].filter(({at}) => at >= stretch.start && at <= stretch.end);
  const ends = [stretch.start, stretch.end]
    .filter(end => !adhans.some(({at}) => at === end))
    .map(at => ({prayer: null, at}));
  // A label slides from starting at its mark to ending there.
  function labelSpan({at, prayer}: Omit<AxisMark, 'labelled'>): Span {
    const width = prayer ? labelShare : labelShare / 2;
    const start = shareOf(stretch, at) * (1 - width);
    return {start, end: start + width};
  }
  const marks: AxisMark[] = [];
  for (const mark of [...adhans, ...ends]) {
    const labelled = marks.every(
      other =>
        !other.labelled || overlapOf(labelSpan(other), labelSpan(mark)) === 0,
    );
    marks.push({...mark, labelled});
  }
  return marks.sort((a, b) => a.at - b.at);
}

/** A drag's result, in steps from the task's moment or on the clock's five minutes. */
export function movedBy(
  task: Timing,
  {block: {window}, item}: Preview,
  minutes: number,
  almanac: Almanac,
): Partial<Timing> {
  const wanted = (item?.start ?? window.adhan) + minutes * MINUTE;
  const origin =
    task.anchorMode === 'fixed' ? 0 : momentOf(almanac(task.date), task);
  const start = origin + snap((wanted - origin) / MINUTE) * MINUTE;
  const last = Math.max(window.adhan, window.end - STEP_MIN * MINUTE);
  return timingAt(task, clamp(start, window.adhan, last), almanac);
}

export function resizedBy(task: Timing, minutes: number): Partial<Timing> {
  const {minDuration, maxDuration} = TASK_LIMITS;
  return {
    durationMin: clamp(
      snap(task.durationMin + minutes),
      minDuration,
      maxDuration,
    ),
  };
}
