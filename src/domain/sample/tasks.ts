import {DAILY, weeklyOn} from '../../model/repeat';
import {repeatOn} from '../series/pattern';
import {pick} from '../fields';
import {EDITED_FIELDS, blankDraft, newTask} from '../tasks/draft';
import {PRAYERS, type Instant, type IsoDate} from '../../model/basics';
import type {ChecklistItem, Task} from '../../model/task';
import {windowAfter} from '../prayer/prayerDay';
import {pinnedStart} from '../schedule/anchors';
import {occurrenceOf, occursOn} from '../series/recurrence';
import {DAY, HOUR, MINUTE, weekdayOf} from '../time/dates';
import type {Scene} from './scene';
import {AREAS, CHECKLISTS, NOTES, say, type AreaName} from './vocabulary';

const AREA_NAMES = Object.keys(AREAS) as AreaName[];
/** The sample's user is a morning person whose afternoon plans often slip. */
const PLANNED = [50, 25, 19, 3, 3];
const KEPT_IN_WINDOW = [0.96, 0.92, 0.3, 0.85, 1];
/** The share of one-off tasks that are done a day late. */
const PUT_OFF = 0.08;

export const projectIdOf = (area: AreaName) => `sample-${area}`;

type Outline = Pick<Task, 'id' | 'title' | 'date' | 'anchorPrayer'> &
  Partial<Task>;

function sampleTask({almanac, now}: Scene, outline: Outline): Task {
  const {fajr} = almanac(outline.date).windows;
  const createdAt = Math.min(now, fajr.adhan - 9 * HOUR);
  const blank = pick(
    blankDraft(outline.date, outline.anchorPrayer),
    EDITED_FIELDS,
  );
  return {...newTask(outline.id, blank, createdAt), ...outline};
}

export function randomTask(scene: Scene, id: string, date: IsoDate): Task {
  const {dice, locale} = scene;
  const window = dice.weighted(PLANNED);
  const weekend = weekdayOf(date) % 6 === 0;
  const weights = AREA_NAMES.map(
    name =>
      (AREAS[name].weights[window] ?? 0) *
      (weekend && name === 'work' ? 0.05 : 1),
  );
  const name = AREA_NAMES[dice.weighted(weights)] ?? 'work';
  const {chores, topics, project} = AREAS[name];
  const chore = dice.pickCommon(chores);
  const offset = dice.chance(0.2);
  return sampleTask(scene, {
    id,
    date,
    title: say(chore, locale).replace('{}', dice.pickCommon(topics[locale])),
    notes: dice.chance(0.2) ? say(dice.pickCommon(NOTES), locale) : '',
    anchorPrayer: PRAYERS[window] ?? 'fajr',
    anchorMode: offset ? 'offset' : 'window',
    offsetMin: offset ? dice.pick([20, 30, 45, 60]) : 0,
    durationMin: chore[2],
    priority: dice.pickCommon(['none', 'medium', 'high', 'low'] as const),
    projectId: project && projectIdOf(name),
  });
}

/** How many minutes a task really takes. A meeting runs over, however long it is. */
export const minutesSpent = ({dice}: Scene, {anchorMode, durationMin}: Task) =>
  anchorMode === 'fixed'
    ? durationMin + dice.between(5, 25)
    : durationMin * dice.between(0.7, 1.4);

function momentOfTick(scene: Scene, task: Task): Instant {
  const {dice, almanac} = scene;
  const day = almanac(task.date);
  const {windows, sleep} = day;
  const start = pinnedStart(day, task);
  if (start !== null && task.anchorMode === 'fixed') {
    return start + minutesSpent(scene, task) * MINUTE;
  }
  const planned = windows[task.anchorPrayer];
  const kept = KEPT_IN_WINDOW[PRAYERS.indexOf(task.anchorPrayer)] ?? 1;
  const {adhan, end, prayer} = dice.chance(kept)
    ? planned
    : windowAfter(almanac, planned);
  const awake = Math.max(adhan, sleep[0].end);
  const last = prayer === 'isha' ? Math.min(end, adhan + 4 * HOUR) : end;
  const share = (dice.between(0.1, 1) + dice.between(0, 0.95)) / 2;
  const putOff = !task.seriesId && dice.chance(PUT_OFF);
  return awake + share * (last - awake) + (putOff ? DAY : 0);
}

/** The task as its day left it: most likely done, unless that is ahead. */
export function livedThrough(scene: Scene, task: Task, doneShare: number) {
  const completedAt = Math.round(momentOfTick(scene, task));
  return completedAt <= scene.now && scene.dice.chance(doneShare)
    ? {...task, status: 'done' as const, completedAt}
    : task;
}

export function checklistFor(scene: Scene, task: Task): ChecklistItem[] {
  const {dice, locale} = scene;
  if (task.projectId !== projectIdOf('work') || !dice.chance(0.2)) {
    return [];
  }
  return dice.pick(CHECKLISTS).map((phrase, order) => ({
    id: `${task.id}-item-${order}`,
    taskId: task.id,
    text: say(phrase, locale),
    done: task.status === 'done',
    order,
  }));
}

/** A daily habit and two standing meetings, all as old as the sample. */
export function sampleRules(scene: Scene): Task[] {
  const {dates, today, locale} = scene;
  const rule = (outline: Outline) =>
    sampleTask(scene, {...outline, seriesId: outline.id, carriesOver: false});
  return [
    rule({
      id: 'sample-daily',
      title: say(
        ['Read two pages of Quran', 'Zwei Seiten Koran lesen'],
        locale,
      ),
      date: dates[0] ?? today,
      repeat: DAILY,
      anchorPrayer: 'isha',
      anchorMode: 'offset',
      offsetMin: 30,
      durationMin: 15,
      projectId: projectIdOf('study'),
    }),
    rule({
      id: 'sample-weekly',
      title: say(['Team meeting', 'Teambesprechung'], locale),
      date: dates.find(date => weekdayOf(date) === 2) ?? today,
      repeat: weeklyOn(2),
      anchorPrayer: 'fajr',
      anchorMode: 'fixed',
      fixedTime: '10:00',
      durationMin: 45,
      projectId: projectIdOf('work'),
    }),
    rule({
      id: 'sample-client',
      title: say(['Client workshop', 'Kundenworkshop'], locale),
      date: dates.find(date => weekdayOf(date) === 1) ?? today,
      repeat: weeklyOn(1, 4),
      anchorPrayer: 'dhuhr',
      anchorMode: 'fixed',
      fixedTime: '13:00',
      durationMin: 120,
      projectId: projectIdOf('work'),
    }),
  ];
}

/** Daily, weekly and monthly series in turn, which begin in the sample's first four weeks. */
export function furtherRules(scene: Scene, count: number): Task[] {
  const units = ['day', 'week', 'month'] as const;
  return Array.from({length: count}, (_, index) => {
    const id = `sample-series-${index}`;
    const date = scene.dice.pick(scene.dates.slice(0, 28));
    const repeat = repeatOn(units[index % units.length] ?? 'day', date);
    return {
      ...randomTask(scene, id, date),
      seriesId: id,
      repeat,
      carriesOver: false,
    };
  });
}

/** The occurrences that were ticked; the others never get a row. */
export function tickedOccurrences(scene: Scene, rule: Task): Task[] {
  return scene.dates
    .filter(date => occursOn(rule, date))
    .map(date => livedThrough(scene, occurrenceOf(rule, [], date).task, 0.8))
    .filter(task => task.status === 'done');
}
