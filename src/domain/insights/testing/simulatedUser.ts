import {PRAYERS} from '../../../model/basics';
import {createAlmanac} from '../../prayer/prayerDay';
import {createDice} from '../../sample/random';
import {gapsIn, lengthOf} from '../../schedule/spans';
import {MINUTE, addDays, dateRange, weekdayOf} from '../../time/dates';
import {clockAt, dateAt, instantOf} from '../../time/zones';
import {batchesBehind} from '../lists';
import {periodAt} from '../period';
import {buildReport} from '../report';
import {BERLIN, activityOf, fact} from './planner';

const ZONE = 'Europe/Berlin';
const almanac = createAlmanac(BERLIN);
const SEASONS = ['2027-01-06', '2027-04-14', '2027-07-21', '2027-10-27'];
const TASKS_A_DAY = 5;
/** The weights of the five windows in an early, a late and a night week. */
const SHIFTS = [
  [0.2, 0.8, 1.5, 1.5, 1],
  [2, 0.6, 0.2, 0.5, 0.7],
  [0.8, 1.6, 1.3, 1, 1.3],
];

function awakeIn(day, prayer) {
  const {adhan: start, end} = day.windows[prayer];
  return gapsIn({start, end}, day.sleep);
}
const wholeWindow = ({windows}, prayer) => [
  {start: windows[prayer].adhan, end: windows[prayer].end},
];
const minutesOf = spans => spans.reduce((sum, span) => sum + lengthOf(span), 0);
const byHoursAwake = day =>
  PRAYERS.map(prayer => minutesOf(awakeIn(day, prayer)));

/**
 * How each kind of person lives when there is nothing to find. The office
 * worker's long windows hold the most tasks, the shift worker's habits change
 * every week, and the night ticker does as the office worker but ticks at bedtime.
 */
export const PEOPLE = {
  'an office worker': {
    weights: byHoursAwake,
    upIn: awakeIn,
    appointments: 0.15,
  },
  'a shift worker': {
    weights: (_day, week) => SHIFTS[week % 3],
    upIn: wholeWindow,
    appointments: 0.05,
  },
  'a night ticker': {
    weights: byHoursAwake,
    upIn: awakeIn,
    appointments: 0.1,
    ticksAtNight: true,
  },
};

const NO_PATTERN = {
  /** Replaces the person's own weights of the windows. */
  windows: null,
  weekdays: [1, 1, 1, 1, 1, 1, 1],
  slips: [0.15, 0.15, 0.15, 0.15, 0.15],
  /** How much longer than planned all tasks take, and the weekly series. */
  pace: 1,
  seriesPace: 1,
  lateInMeeting: 0.1,
};

function poisson(dice, mean) {
  let count = 0;
  for (let left = dice.between(0, 1); left > Math.exp(-mean); count++) {
    left *= dice.between(0, 1);
  }
  return count;
}

function momentIn(dice, spans) {
  const {start, end} = spans[dice.weighted(spans.map(lengthOf))];
  return Math.floor(dice.between(start, end) / MINUTE) * MINUTE;
}

/** Twelve weeks of one person's life, with a pattern planted in them or none. */
export function simulate(person, seed, planted = {}) {
  const pattern = {...NO_PATTERN, ...planted};
  const dice = createDice(seed * 7919);
  const period = periodAt(SEASONS[seed % SEASONS.length], 12, 0);
  const now = almanac(period.to).windows.isha.end - 1;
  const facts = {
    reach: period,
    tasks: [],
    entries: [],
    events: [],
    prayerLogs: [],
    pastPlan: [],
  };
  const plannedEnds = new Map();

  /** A moment of the window, or of the first after it in which the person is up. */
  function momentFrom(date, index) {
    const day = almanac(addDays(date, Math.floor(index / 5)));
    const spans = person.upIn(day, PRAYERS[index % 5]);
    return spans.length > 0
      ? momentIn(dice, spans)
      : momentFrom(date, index + 1);
  }

  function live(date, window, {timed, pace, ...fields}) {
    const id = `task ${facts.tasks.length}`;
    let planned = momentFrom(date, window);
    const task = fact(id, {date, anchorPrayer: PRAYERS[window], ...fields});
    let daysLate = 0;
    let done = planned;
    if (dice.chance(person.appointments)) {
      const start = planned - task.durationMin * MINUTE;
      Object.assign(task, {
        anchorMode: 'fixed',
        date: dateAt(start, ZONE),
        fixedTime: clockAt(start, ZONE),
      });
    } else if (dice.chance(pattern.slips[window])) {
      const step = dice.pick([1, 5]);
      done = momentFrom(date, window + step);
      daysLate = Math.floor((window + step) / 5);
      // What is left for tomorrow is mostly replanned, and else ticked where it was.
      if (step === 5 && dice.chance(0.7)) {
        facts.pastPlan.push({...task, taskId: id});
        task.date = addDays(date, 1);
        planned = done;
      }
    }
    if (timed) {
      const minutes =
        task.durationMin * pace * Math.exp(dice.between(-0.4, 0.4));
      facts.entries.push({
        id,
        taskId: id,
        start: done - minutes * MINUTE,
        end: done,
      });
    }
    const bedtime =
      instantOf(addDays(date, daysLate), '22:50', ZONE) +
      dice.between(0, MINUTE);
    const ticked = person.ticksAtNight ? Math.max(done, bedtime) : done;
    facts.tasks.push({
      ...task,
      completedAt: ticked <= now && dice.chance(0.96) ? ticked : null,
    });
    plannedEnds.set(id, planned);
  }

  function pray(day) {
    const {adhan} = day.windows.asr;
    const inMeeting = dice.chance(0.25);
    if (inMeeting) {
      facts.events.push({
        title: 'Meeting',
        start: adhan - 20 * MINUTE,
        end: adhan + 70 * MINUTE,
        busy: true,
      });
    }
    for (const prayer of PRAYERS.filter(() => dice.chance(0.9))) {
      const late = dice.chance(
        inMeeting && prayer === 'asr' ? pattern.lateInMeeting : 0.1,
      );
      facts.prayerLogs.push({
        date: day.date,
        prayer,
        status: late ? 'late' : 'onTime',
      });
    }
  }

  let weekLoad = 1;
  dateRange(period.from, period.to).forEach((date, index) => {
    const day = almanac(date);
    weekLoad = index % 7 === 0 ? dice.between(0.7, 1.3) : weekLoad;
    const dayLoad = dice.chance(0.05) ? 0 : dice.between(0.5, 1.5);
    const weights =
      pattern.windows?.(day) ?? person.weights(day, Math.floor(index / 7));
    const mean =
      TASKS_A_DAY * weekLoad * dayLoad * pattern.weekdays[weekdayOf(date)];
    for (let left = poisson(dice, mean); left > 0; left--) {
      const durationMin = dice.pick([15, 20, 30, 45]);
      live(date, dice.weighted(weights), {
        durationMin,
        timed: dice.chance(0.3),
        pace: pattern.pace,
      });
    }
    if (index % 7 === seed % 7) {
      live(date, dice.weighted(weights), {
        seriesId: 'weekly',
        timed: true,
        pace: pattern.seriesPace,
      });
    }
    pray(day);
  });

  const rules = [
    {
      seriesId: 'weekly',
      title: 'Weekly',
      date: period.from,
      untilDate: null,
      durationMin: 30,
    },
  ];
  const reportOn = tasks =>
    buildReport(activityOf(period, now, {...facts, rules, tasks}), period, 1);
  const report = reportOn(facts.tasks);
  return {
    report,
    /** After taking the offer to count batches of ticks as planned. */
    recounted() {
      const batched = new Set(
        batchesBehind(report.activity).map(each => each.task),
      );
      return reportOn(
        facts.tasks.map(task =>
          batched.has(task)
            ? {...task, doneAt: plannedEnds.get(task.id)}
            : task,
        ),
      );
    },
  };
}

/** Multiplies each window's hours awake. */
export const perHourAwake = factors => day =>
  byHoursAwake(day).map((minutes, index) => minutes * factors[index]);
