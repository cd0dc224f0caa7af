import type {Instant, Locale} from '../../model/basics';
import {create, type Change} from '../../model/change';
import {perKind, KINDS, type Entity, type Kind} from '../../model/entities';
import type {Project} from '../../model/project';
import {
  defaultSettings,
  type Place,
  type Settings,
  type TimesBasis,
} from '../../model/settings';
import type {Task} from '../../model/task';
import {basisOf} from '../prayer/history';
import {createAlmanac, dayAt} from '../prayer/prayerDay';
import {addDays, dateRange, daysBetween, weekdayOf} from '../time/dates';
import {sampleEntries} from './entries';
import {createDice} from './random';
import type {Scene} from './scene';
import {
  checklistFor,
  furtherRules,
  livedThrough,
  projectIdOf,
  randomTask,
  sampleRules,
  tickedOccurrences,
} from './tasks';
import {AREAS, say, type AreaName} from './vocabulary';
import {sampleWorship} from './worship';

export interface SampleOptions {
  now: Instant;
  /** Berlin, unless given. */
  place?: Place;
  seed?: number;
  locale?: Locale;
  /** How many weeks of full use end with today: 12, unless given. */
  weeks?: number;
  /** The task rows in those weeks: about five a day, unless given. */
  tasks?: number;
  /** The time entries in those weeks: for half of the tasks, unless given. */
  entries?: number;
  /** Tasks of the years before those weeks, a quarter of them timed. */
  olderTasks?: number;
  /** Further series, as old as the sample and never ticked. */
  series?: number;
  /** Further projects, with no tasks. */
  projects?: number;
}

export interface Sample {
  settings: Settings;
  rows: {[K in Kind]: Entity<K>[]};
}

const BERLIN: Place = {
  lat: 52.52,
  lng: 13.405,
  cityLabel: 'Berlin',
  timeZone: 'Europe/Berlin',
};
/** How busy each weekday is, from Sunday. */
const WORKLOAD = [4, 10, 10, 13, 9, 7, 5];
/** How much busier the last day of a stretch is than its first. */
const GROWTH = 0.5;
const OLDER_TASKS_A_DAY = 12;
const DAYS_PLANNED_AHEAD = 7;
const TASKS_PLANNED_AHEAD = 28;
const TASKS_FOR_LATER = 4;

/** Spreads the tasks over the dates by each weekday's workload. */
function tasksOver(scene: Scene, dates: string[], count: number, tag: string) {
  const loads = dates.map((date, index) => {
    const growth = 1 + (GROWTH * index) / dates.length;
    return (
      (WORKLOAD[weekdayOf(date)] ?? 0) * growth * scene.dice.between(0.7, 1.3)
    );
  });
  const total = loads.reduce((sum, load) => sum + load, 0);
  const tasks: Task[] = [];
  let reached = 0;
  for (const [index, date] of dates.entries()) {
    reached += loads[index] ?? 0;
    while (tasks.length < Math.round((count * reached) / total)) {
      tasks.push(randomTask(scene, `sample-${tag}-${tasks.length}`, date));
    }
  }
  return tasks;
}

function recentTasks(scene: Scene, count: number) {
  const rules = sampleRules(scene);
  const ticked = rules.flatMap(rule => tickedOccurrences(scene, rule));
  const occurrences = ticked.slice(0, count);
  const left = count - occurrences.length;
  // Tasks that are left open get dealt with in time, so few are carried over.
  const oneOffs = tasksOver(scene, scene.dates, left, 'task').map(task => {
    const age = daysBetween(task.date, scene.today);
    return livedThrough(scene, task, age > 0 && age < 6 ? 0.9 : 1);
  });
  return {rules, tasks: [...occurrences, ...oneOffs]};
}

function olderTasks(scene: Scene, count: number): Task[] {
  const first = scene.dates[0] ?? scene.today;
  const days = Math.max(365, Math.ceil(count / OLDER_TASKS_A_DAY));
  const dates = dateRange(addDays(first, -days), addDays(first, -1));
  return tasksOver(scene, dates, count, 'old').map(task =>
    livedThrough(scene, task, 0.995),
  );
}

function sampleProjects(locale: Locale, since: Instant): Project[] {
  return Object.entries(AREAS).flatMap(([area, {project}], index) =>
    project
      ? {
          id: projectIdOf(area as AreaName),
          name: say(project.name, locale),
          color: project.color,
          shared: false,
          ownerId: null,
          archived: false,
          createdAt: since + index,
        }
      : [],
  );
}

/** Adds numbered copies of the projects. */
function withFurther(projects: Project[], count: number): Project[] {
  const copies = Array.from({length: count}, (_, index) => {
    const {id, name, createdAt, ...rest} = projects[
      index % projects.length
    ] as Project;
    return {
      ...rest,
      id: `${id}-${index}`,
      name: `${name} ${index + 1}`,
      createdAt: createdAt + projects.length + index,
    };
  });
  return [...projects, ...copies];
}

/** One person's planner after weeks of use. Equal options give equal rows. */
export function generateSample(options: SampleOptions): Sample {
  const {now, place = BERLIN, seed = 1, locale = 'en', weeks = 12} = options;
  const taskCount = options.tasks ?? weeks * 36;
  const settings = {
    ...defaultSettings(locale),
    place,
    onboarded: true,
    weeklyGoalMin: 12 * 60,
  };
  const basis = basisOf(settings) as TimesBasis;
  const almanac = createAlmanac(basis);
  const today = dayAt(almanac, now).date;
  const dates = dateRange(addDays(today, 1 - weeks * 7), today);
  const scene = {dice: createDice(seed), almanac, locale, now, today, dates};

  // The older tasks come last, so that their number changes no other row.
  const {rules, tasks} = recentTasks(scene, taskCount);
  const entryCount = options.entries ?? Math.round(taskCount / 2);
  const entries = sampleEntries(scene, tasks, entryCount);
  const ahead = dateRange(
    addDays(today, 1),
    addDays(today, DAYS_PLANNED_AHEAD),
  );
  const someday = tasksOver(scene, ahead, TASKS_FOR_LATER, 'later').map(
    task => ({...task, later: true}),
  );
  const current = [
    ...tasks,
    ...someday,
    ...tasksOver(scene, ahead, TASKS_PLANNED_AHEAD, 'next'),
  ];
  const checklists = current.flatMap(task =>
    task.seriesId ? [] : checklistFor(scene, task),
  );
  const worship = sampleWorship(scene, rules);
  const older = olderTasks(scene, options.olderTasks ?? 0);
  const series = furtherRules(scene, options.series ?? 0);
  const task = [...older, ...rules, ...current, ...series];
  const since = task.reduce((min, each) => Math.min(min, each.createdAt), now);

  return {
    settings,
    rows: {
      ...perKind(() => []),
      ...worship,
      project: withFurther(
        sampleProjects(locale, since),
        options.projects ?? 0,
      ),
      task,
      checklistItem: [
        ...older.flatMap(each => checklistFor(scene, each)),
        ...checklists,
      ],
      timeEntry: [
        ...sampleEntries(scene, older, Math.round(older.length / 4)),
        ...entries,
      ],
      placePeriod: [{id: 'sample-place', since, basis}],
    },
  };
}

/** The sample's rows as changes to commit, parents first. */
export function sampleChanges({rows}: Sample): Change[] {
  return KINDS.flatMap(kind => rows[kind].map(row => create(kind, row)));
}
