import {narrowTo} from './activity';
import {usualBands} from './bands';
import {ratePerHour} from './figures';
import {workBehind} from './lists';
import {periodAt, periodBefore} from './period';
import {percentOf} from './plan';
import {buildReport} from './report';
import {NO_PROJECT, byProject} from './tally';
import {BERLIN, basisAt, fact, activityOf} from './testing/planner';

/** Berlin's winter clock, unless the text ends in Z. */
const at = text => Date.parse(text.endsWith('Z') ? text : `${text}+01:00`);
const entry = (from, to, taskId = 'a') => ({
  id: from,
  taskId,
  start: at(from),
  end: to && at(to),
});
const filled = values =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value > 0));

function reportOn(today, facts, time = '23:00') {
  const period = periodAt(today, 4, 0);
  const now = at(`${today}T${time}`);
  const activity = activityOf(period, now, {tasks: [fact('a')], ...facts});
  return buildReport(activity, period, 1);
}

test('periods are whole weeks that end today and join without a gap', () => {
  const period = periodAt('2027-01-06', 4, 0);
  expect(period).toEqual({from: '2026-12-10', to: '2027-01-06'});
  expect(periodBefore(period)).toEqual(periodAt('2027-01-06', 4, 1));
});

describe('tracked time', () => {
  test('past midnight stays in the evening’s Isha and weekday', () => {
    const entries = [entry('2027-01-11T23:30', '2027-01-12T00:45')];
    const {minutes} = reportOn('2027-01-20', {entries});
    expect(filled(minutes.byHour)).toEqual({23: 30, 0: 45});
    expect(filled(minutes.byPrayer)).toEqual({isha: 75});
    expect(filled(minutes.byWeekday)).toEqual({1: 75});
  });

  test('is split at the adhan and at the hour', () => {
    const entries = [entry('2027-01-06T13:30', '2027-01-06T14:30')];
    const {minutes, activity} = reportOn('2027-01-06', {entries});
    expect(filled(minutes.byPrayer)).toEqual({dhuhr: 22, asr: 38});
    expect(filled(minutes.byHour)).toEqual({13: 30, 14: 30});
    expect(workBehind(activity, 'minutes', {prayers: ['asr']})).toEqual([
      expect.objectContaining({entry: entries[0], amount: 38}),
    ]);
  });

  test('counts a repeated hour twice', () => {
    const entries = [entry('2027-10-31T00:30Z', '2027-10-31T02:30Z')];
    const {minutes} = reportOn('2027-11-03', {entries});
    expect(filled(minutes.byPrayerAndWeekday.isha)).toEqual({6: 120});
    expect(filled(minutes.byHour)).toEqual({2: 90, 3: 30});
    expect(minutes.total).toBe(120);
  });

  test('includes a running timer, unless it was forgotten', () => {
    const since = time => ({entries: [entry(`2027-01-06T${time}`, null)]});
    expect(reportOn('2027-01-06', since('22:20')).minutes.total).toBe(40);
    expect(reportOn('2027-01-06', since('10:00')).minutes.total).toBe(0);
  });

  test('a minute that two entries share counts once', () => {
    const entries = [
      entry('2027-01-06T09:00', '2027-01-06T10:00'),
      entry('2027-01-06T09:30', '2027-01-06T10:15'),
    ];
    expect(reportOn('2027-01-06', {entries}).minutes.total).toBe(75);
  });

  test('of twelve weeks, only those since the first use are shown', () => {
    const period = periodAt('2027-01-06', 12, 0);
    const activity = activityOf(period, at('2027-01-06T23:00'), {
      firstWork: at('2026-12-11T09:00'),
    });
    const {weeks} = buildReport(activity, period, 1);
    expect(weeks.map(week => week.from)).toEqual([
      '2026-12-07',
      '2026-12-14',
      '2026-12-21',
      '2026-12-28',
      '2027-01-04',
    ]);
  });

  test('a week that spans two months is one week', () => {
    const entries = [
      entry('2027-05-31T09:00', '2027-05-31T11:00'),
      entry('2027-06-01T09:00', '2027-06-01T12:00'),
    ];
    const {weeks} = reportOn('2027-06-02', {entries});
    expect(weeks.map(week => week.minutes)).toEqual([0, 0, 0, 300]);
    expect(weeks[3]).toMatchObject({from: '2027-05-31', to: '2027-06-06'});
  });
});

describe('a task counts when it was done', () => {
  const completedAt = at('2027-01-06T21:30');
  const appointment = (id, fixedTime, more) =>
    fact(id, {anchorMode: 'fixed', fixedTime, completedAt, ...more});
  const hoursOf = facts => filled(reportOn('2027-01-08', facts).done.byHour);

  test('the 07:30 and 09:30 appointments, ticked at 21:30, count for Fajr', () => {
    const tasks = [appointment('a', '07:30'), appointment('b', '09:30')];
    expect(filled(reportOn('2027-01-08', {tasks}).done.byPrayer)).toEqual({
      fajr: 2,
    });
  });

  test('an appointment that is ticked early counts at the tick', () => {
    expect(hoursOf({tasks: [appointment('a', '22:00')]})).toEqual({21: 1});
  });

  test('the last time entry of the tick’s day goes first, and the user’s word before that', () => {
    const entries = [
      entry('2027-01-06T09:00', '2027-01-06T09:20'),
      entry('2027-01-06T15:00', '2027-01-06T15:20'),
    ];
    expect(hoursOf({entries, tasks: [appointment('a', '07:30')]})).toEqual({
      15: 1,
    });
    const doneAt = at('2027-01-06T11:00');
    expect(
      hoursOf({entries, tasks: [appointment('a', '07:30', {doneAt})]}),
    ).toEqual({11: 1});
  });

  test('time tracked on another day does not move it', () => {
    const entries = [entry('2027-01-05T09:00', '2027-01-05T09:20')];
    expect(hoursOf({entries, tasks: [fact('a', {completedAt})]})).toEqual({
      21: 1,
    });
  });
});

describe('the plan', () => {
  const doneAt = (id, time, more) => fact(id, {completedAt: at(time), ...more});

  test('a task counts where it was ticked, not where it was planned', () => {
    const tasks = [doneAt('a', '2027-01-06T14:30')];
    const {done, plans, percentOfPlan} = reportOn('2027-01-06', {tasks});
    expect(filled(done.byPrayer)).toEqual({asr: 1});
    expect(plans.fajr).toMatchObject({
      planned: 1,
      inWindow: 0,
      laterThatDay: 1,
    });
    expect(percentOfPlan).toBe(100);
  });

  test('every planned task has one outcome', () => {
    const tasks = [
      doneAt('in', '2027-01-06T09:00'),
      doneAt('night before', '2027-01-06T02:00'),
      doneAt('long before', '2025-01-06T09:00'),
      doneAt('next day', '2027-01-07T09:00'),
      fact('open'),
    ];
    const {plans, percentOfPlan} = reportOn('2027-01-08', {tasks});
    expect(filled(plans.fajr)).toEqual({
      planned: 5,
      minutes: 150,
      inWindow: 1,
      earlier: 2,
      laterDay: 1,
      open: 1,
    });
    expect(percentOfPlan).toBe(60);
  });

  test('an open task does not count before its window has ended', () => {
    const planned = time => reportOn('2027-01-06', {}, time).plans.fajr.planned;
    expect([planned('12:12'), planned('12:13')]).toEqual([0, 1]);
  });

  test('replanning keeps the plan that the day began with', () => {
    const tasks = [
      doneAt('a', '2027-01-07T14:30', {
        date: '2027-01-07',
        anchorPrayer: 'asr',
      }),
      doneAt('b', '2027-01-06T14:30', {anchorPrayer: 'asr'}),
    ];
    const pastPlan = ['a', 'b'].map(taskId => ({...fact(taskId), taskId}));
    const {plans} = reportOn('2027-01-08', {tasks, pastPlan});
    expect(plans.fajr).toMatchObject({
      planned: 2,
      laterDay: 1,
      laterThatDay: 1,
    });
    expect(plans.asr).toMatchObject({planned: 1, inWindow: 1});
  });

  test('an appointment before Fajr is planned once, in the night’s Isha', () => {
    const fixed = {date: '2027-01-14', anchorMode: 'fixed', fixedTime: '05:00'};
    const tasks = [doneAt('a', '2027-01-14T05:30', fixed)];
    const {activity, done} = reportOn('2027-01-20', {tasks});
    expect(activity.commitments).toMatchObject([
      {date: '2027-01-13', prayer: 'isha', outcome: 'inWindow'},
    ]);
    expect(filled(done.byWeekday)).toEqual({3: 1});
  });

  test('a pinned task is planned where it starts, and may end where it was to', () => {
    const before = {
      anchorMode: 'before',
      anchorPrayer: 'maghrib',
      offsetMin: 20,
      durationMin: 45,
    };
    const tasks = [doneAt('a', '2027-01-06T16:35', before)];
    expect(filled(reportOn('2027-01-08', {tasks}).plans.asr)).toEqual({
      planned: 1,
      minutes: 45,
      inWindow: 1,
    });
  });

  test('a task for later is in no plan', () => {
    expect(
      reportOn('2027-01-08', {tasks: [fact('a', {later: true})]}).percentOfPlan,
    ).toBeNull();
  });

  test('ticks in a batch say nothing of slipping, and a single late one does', () => {
    const tasks = [
      doneAt('a', '2027-01-06T21:30'),
      doneAt('b', '2027-01-06T21:31'),
      doneAt('c', '2027-01-06T19:00'),
    ];
    expect(reportOn('2027-01-08', {tasks}).plans.fajr).toMatchObject({
      inBatch: 2,
      laterThatDay: 1,
    });
  });

  test('a share is 0 or 100 only when it is exactly that', () => {
    const shares = [0, 1, 500, 999, 1000].map(part => percentOf(part, 1000));
    expect(shares).toEqual([0, 1, 50, 99, 100]);
  });
});

test('moving changes no earlier figure', () => {
  const home = {id: 'home', since: 0, basis: BERLIN};
  const away = {
    id: 'away',
    since: at('2027-01-07T08:00:40'),
    basis: basisAt(34.05, -118.24, 'America/Los_Angeles'),
  };
  const tasks = [
    fact('a', {completedAt: at('2027-01-06T14:30')}),
    fact('b', {completedAt: at('2027-01-07T08:00:20')}),
  ];
  const entries = [entry('2027-01-06T13:30', '2027-01-06T14:30')];
  const [stayed, moved] = [[home], [home, away]].map(placePeriod =>
    reportOn('2027-01-09', {tasks, entries, placePeriod}),
  );
  expect(moved.done).toEqual(stayed.done);
  expect(moved.minutes).toEqual(stayed.minutes);
  expect(moved.plans).toEqual(stayed.plans);
});

test('the period before is compared only if it has something', () => {
  const tasks = [fact('a', {completedAt: at('2026-12-10T05:00')})];
  expect(reportOn('2027-01-06', {tasks}).previous.done.total).toBe(1);
  expect(reportOn('2027-01-05', {tasks}).previous).toBeNull();
});

test('a rate counts only the hours since the first day of use', () => {
  const firstWork = at('2027-01-06T13:00');
  const tasks = [fact('a', {completedAt: firstWork})];
  const report = reportOn('2027-01-06', {tasks, firstWork}, '14:00');
  expect(report.awakeMinutes).toMatchObject({dhuhr: 99, asr: 8, isha: 0});
  expect(ratePerHour(report, 'done', 'dhuhr')).toBeCloseTo(60 / 99);
  expect(ratePerHour(report, 'done', 'asr')).toBeNull();
});

describe('hours awake', () => {
  const firstWork = at('2027-01-06T09:00');
  const awakeWith = facts =>
    reportOn('2027-01-07', {firstWork, ...facts}, '06:00').awakeMinutes;

  test('leave out sleep, before and after Fajr', () => {
    const {fajr, isha} = awakeWith({});
    expect([fajr, isha]).toEqual([343, 292]);
  });

  test('take in a night’s work, and the time until it', () => {
    const entries = [entry('2027-01-07T00:30', '2027-01-07T01:00')];
    expect(awakeWith({entries}).isha).toBe(292 + 120);
  });

  test('keep the sleep that each night had', () => {
    const later = basisAt(52.52, 13.405, 'Europe/Berlin', {bedtime: '01:00'});
    const changedAt = time => ({
      placePeriod: [
        {since: 0, basis: BERLIN},
        {since: at(time), basis: later},
      ],
    });
    const ishaOf = facts => {
      const period = periodAt('2027-01-06', 1, 0);
      const activity = activityOf(period, at('2027-01-09T12:00'), {
        firstWork,
        ...facts,
      });
      return buildReport(activity, period, 1).awakeMinutes.isha;
    };
    expect(ishaOf(changedAt('2027-01-07T09:00'))).toBe(292);
    expect(ishaOf(changedAt('2027-01-06T09:00'))).toBe(292 + 120);
  });
});

describe('prayers', () => {
  const log = (date, status, prayer = 'asr') => ({date, prayer, status});

  test('an unmarked one is not missed, and excused days are left out', () => {
    const {prayers} = reportOn(
      '2027-01-06',
      {
        firstWork: null,
        firstPrayerLog: '2027-01-02',
        prayerLogs: [log('2027-01-02', 'jamaa'), log('2027-01-05', 'missed')],
        pause: [{startDate: '2027-01-05', endDate: '2027-01-05'}],
      },
      '13:00',
    );
    expect(filled(prayers.asr.all)).toEqual({jamaa: 1, unset: 2});
    expect(filled(prayers.asr.byWeekday[6])).toEqual({jamaa: 1});
    expect(filled(prayers.fajr.all)).toEqual({unset: 4});
  });

  test('only what keeps the user from praying lies across one', () => {
    const meeting = {anchorMode: 'fixed', fixedTime: '13:30', durationMin: 60};
    const event = {
      title: 'Call',
      start: at('2027-01-06T14:00'),
      end: at('2027-01-06T15:00'),
      busy: true,
    };
    const isBlocked = facts =>
      reportOn('2027-01-06', {
        prayerLogs: [log('2027-01-06', 'late')],
        ...facts,
      }).prayers.asr.blocked.late === 1;
    const withTask = fields =>
      isBlocked({tasks: [fact('a', {...meeting, ...fields})]});
    const withEvent = fields => isBlocked({events: [{...event, ...fields}]});
    expect([withTask({}), withEvent({})]).toEqual([true, true]);
    expect([
      withTask({durationMin: 20}),
      withTask({canPrayDuring: true}),
      withTask({deleted: true}),
      withTask({assignedToOther: true}),
      withEvent({busy: false}),
      withEvent({allDay: true}),
      withEvent({canPrayDuring: true}),
    ]).toEqual(Array(7).fill(false));
  });
});

test.each([
  ['2027-01-06', BERLIN, 'isha fajr dhuhr asr maghrib isha'],
  [
    '2027-07-05',
    basisAt(48.1374, 11.5755, 'Europe/Berlin'),
    'maghrib isha fajr dhuhr asr maghrib',
  ],
])('the bands cover the clock once, on %s', (today, basis, order) => {
  const {activity} = reportOn(today, {placePeriod: [{since: 0, basis}]});
  const bands = usualBands(activity.segments);
  expect(bands.map(band => band.prayer).join(' ')).toBe(order);
  expect([...bands.map(band => band.from), 1440]).toEqual([
    0,
    ...bands.map(band => band.to),
  ]);
});

test('a project filter narrows ticks, minutes and the plan', () => {
  const completedAt = at('2027-01-06T09:00');
  const {activity, period} = reportOn('2027-01-06', {
    tasks: [fact('a', {completedAt, projectId: 'p'}), fact('b', {completedAt})],
    entries: [entry('2027-01-06T08:00', '2027-01-06T09:00')],
  });
  const figures = [null, 'p', NO_PROJECT].map(project => {
    const report = buildReport(narrowTo(activity, project), period, 1);
    return [report.done.total, report.minutes.total, report.plans.fajr.planned];
  });
  expect(figures).toEqual([
    [2, 60, 2],
    [1, 60, 1],
    [1, 0, 1],
  ]);
  expect(byProject(activity.minutes)).toEqual([{project: 'p', amount: 60}]);
  expect(workBehind(activity, 'done', {project: NO_PROJECT})).toMatchObject([
    {task: {id: 'b'}},
  ]);
});

test('an appointment before a journey stays in its window', () => {
  const now = Date.parse('2027-01-06T15:00Z');
  const jakarta = basisAt(-6.21, 106.85, 'Asia/Jakarta');
  const {commitments} = activityOf(periodAt('2027-01-06', 4, 0), now, {
    tasks: [fact('standup', {anchorMode: 'fixed', fixedTime: '09:30'})],
    placePeriod: [
      {id: 'home', since: 0, basis: BERLIN},
      {id: 'away', since: Date.parse('2027-01-06T12:00Z'), basis: jakarta},
    ],
  });
  expect(commitments).toMatchObject([{date: '2027-01-06', prayer: 'fajr'}]);
});
