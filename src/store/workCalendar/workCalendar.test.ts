import {DAY} from '../../domain/time/dates';
import {clockAt} from '../../domain/time/zones';
import {
  calendarOf,
  manyEvents,
} from '../../domain/workCalendar/testing/calendars';
import {REGISTRY} from '../../model/entities';
import {loadEvents} from '../../services/db/queries/eventQueries';
import {downloadCalendar} from '../../services/workCalendar/download';
import {startFeedServer} from '../../services/workCalendar/testing/feedServer';
import {memoryStorage, openPlanner} from '../testing/openPlanner';
import {refreshInputs} from '../times/refreshInputs';
import {
  importCalendar,
  refreshCalendar,
  removeCalendar,
  subscribeToCalendar,
} from './calendar';
import {setPrayDuring} from './prayDuring';
import {startWorkCalendar} from './start';

const meeting = (uid, start, rest = 'DURATION:PT1H') =>
  `UID:${uid} | SUMMARY:${uid} | DTSTART:2027${start}00 | ${rest}`;
const weekly = count =>
  meeting(
    'Weekly',
    '0107T1200',
    `DURATION:PT1H | RRULE:FREQ=WEEKLY;COUNT=${count}`,
  );
const ONE = calendarOf([meeting('Review', '0107T1200')]);

async function open(limits = {}) {
  const secrets = memoryStorage();
  const pauses = jest.fn(async () => undefined);
  const download = address => downloadCalendar(address, limits);
  const app = await openPlanner({
    extend: () => ({calendarFeed: {secrets, download}, lull: pauses}),
  });
  const events = async () =>
    (await app.read(read => read.all('calendarEvent'))).sort(
      (a, b) => a.start - b.start,
    );
  return {
    ...app,
    secrets,
    events,
    titles: async () => (await events()).map(event => event.title),
    calendar: async () => (await app.read(read => read.all('workCalendar')))[0],
    import: list => app.dispatch(importCalendar('work.ics', calendarOf(list))),
  };
}

describe('a file', () => {
  const dhuhrOf = async app => {
    const {blocks} = await app.layoutOf('2027-01-07');
    const {slot} = Object.values(blocks).find(
      block => block.window.prayer === 'dhuhr',
    );
    return clockAt(slot.start, 'Europe/Berlin');
  };

  test('a busy meeting moves the prayer, until the user can pray during it', async () => {
    const app = await open();
    await app.import([weekly(2)]);
    expect(await dhuhrOf(app)).toBe('13:00');
    await app.dispatch(setPrayDuring((await app.events())[0], true, 'one'));
    expect(await dhuhrOf(app)).toBe('12:14');
  });

  test('free and all-day events hold no time', async () => {
    const app = await open();
    await app.import([
      meeting('Free', '0107T1200', 'DURATION:PT1H | TRANSP:TRANSPARENT'),
      'DTSTART;VALUE=DATE:20270107',
    ]);
    expect(await app.events()).toHaveLength(2);
    expect(await dhuhrOf(app)).toBe('12:14');
  });

  test('importing again replaces, also where every id is new', async () => {
    const app = await open();
    await app.import([meeting('A', '0104T0900'), meeting('B', '0108T0900')]);
    await app.import([meeting('C', '0104T0900'), meeting('D', '0108T0900')]);
    await app.import([meeting('C', '0104T0900'), meeting('E', '0109T0900')]);
    expect(await app.titles()).toEqual(['C', 'E']);
    expect(await app.read(read => read.all('workCalendar'))).toHaveLength(1);
  });

  test('two imports at once leave the events of one', async () => {
    const app = await open();
    await Promise.all([
      app.import([meeting('A', '0108T0900')]),
      app.import([meeting('B', '0108T0900')]),
    ]);
    expect(await app.titles()).toEqual(['B']);
  });

  test('lived days keep events that the calendar has dropped, but a changed series does not double', async () => {
    const app = await open();
    const daily = time =>
      meeting('Daily', `0104T${time}`, 'RRULE:FREQ=DAILY;COUNT=2');
    const kept = meeting('Next', '0108T0900');
    await app.import([meeting('Old', '0102T0900'), daily('0900'), kept]);
    await app.import([daily('1500'), kept]);
    expect(await app.titles()).toEqual(['Old', 'Daily', 'Daily', 'Next']);
  });

  test('"I can pray during this" outlives a move, and reaches new occurrences of its series', async () => {
    const app = await open();
    await app.import([weekly(2), meeting('Shift', '0108T0900')]);
    const [first, shift, second] = await app.events();
    await app.dispatch(setPrayDuring(first, true, 'series'));
    await app.dispatch(setPrayDuring(second, false, 'one'));
    await app.dispatch(setPrayDuring(shift, true, 'one'));
    await app.import([weekly(3), meeting('Shift', '0109T1000')]);
    expect((await app.events()).map(event => event.canPrayDuring)).toEqual([
      true,
      true,
      false,
      true,
    ]);
  });

  test('a refused file changes nothing, and removing leaves no row', async () => {
    const app = await open();
    await app.import([weekly(2)]);
    expect(
      await app.dispatch(importCalendar('a.ics', ONE.slice(0, 60))),
    ).toEqual({failure: 'cutOff'});
    expect(await app.titles()).toEqual(['Weekly', 'Weekly']);
    await app.dispatch(removeCalendar(await app.calendar()));
    expect(await app.db.query('SELECT id FROM calendarEvent')).toEqual([]);
    expect(await app.calendar()).toBeUndefined();
  });

  test('a day is read by index from ten years of events, long ones included', async () => {
    const app = await open();
    const leave =
      'BEGIN:VEVENT\r\nSUMMARY:Leave\r\nDTSTART:20261201\r\nDTEND:20270201\r\nEND:VEVENT\r\n';
    const text = manyEvents(3652).replace('END:VCALENDAR', `${leave}$&`);
    expect(await app.dispatch(importCalendar('a.ics', text))).toMatchObject({
      count: 3653,
    });
    expect(await app.dispatch(importCalendar('a.ics', text))).toMatchObject({
      count: 3653,
    });
    expect(await app.events()).toHaveLength(3653);

    const start = Date.UTC(2027, 0, 7);
    const day = {start, end: start + DAY};
    const found = await app.read(read => loadEvents(read, day));
    expect(found.map(event => event.title).sort()).toEqual([
      'Leave',
      'Meeting 1832',
    ]);
    const explain = (kind, clause, params) =>
      app.db.query(
        `EXPLAIN QUERY PLAN SELECT * FROM ${kind} ${clause}`,
        params,
      );
    const plan = (await loadEvents({select: explain}, day))
      .map(step => step.detail)
      .join('\n');
    expect(plan).toMatch(
      /calendarEventByStart \(start>\? AND start<\?\)[^]*calendarEventLong/,
    );
    expect(plan).not.toMatch(/SCAN calendarEvent/);
  });
});

describe('a subscription', () => {
  let feed;
  beforeEach(async () => {
    feed = await startFeedServer();
    feed.serve(ONE);
  });
  afterEach(() => feed.close());

  async function subscribed(limits?) {
    const app = await open(limits);
    await app.dispatch(subscribeToCalendar(feed.address));
    return app;
  }

  test('is fetched on opening and in the background', async () => {
    const app = await subscribed();
    feed.serve(calendarOf([meeting('Second', '0108T0900')]));
    await app.dispatch(refreshInputs());
    expect(await app.titles()).toEqual(['Second']);

    feed.serve(calendarOf([meeting('Third', '0108T0900')]));
    const stored = new Promise(resolve =>
      app.services.repository.onWrite(resolve),
    );
    startWorkCalendar(app.store);
    expect((await stored).kinds).toContain('calendarEvent');
    expect(await app.titles()).toEqual(['Third']);
  });

  function endless(response) {
    const more = () =>
      response.write(ONE.repeat(100), error => error || more());
    more();
  }

  test.each([
    ['serverError', response => response.writeHead(500).end()],
    ['gone', response => response.writeHead(404).end()],
    ['denied', response => response.writeHead(401).end()],
    [
      'notCalendar',
      response => response.end('<html><form>Sign in</form></html>'),
    ],
    ['cutOff', response => response.end(ONE.slice(0, 70))],
    ['timedOut', response => response.write('BEGIN:VCALENDAR\r\n')],
    ['tooLarge', endless],
    ['unreachable', response => response.destroy()],
  ])('%s keeps the events and their age', async (failure, answer) => {
    const limits = {maxBytes: 100_000};
    const app = await subscribed(limits);
    const {readAt} = await app.calendar();
    app.resumeAt('2027-01-06T18:00:00+01:00');
    feed.answer = answer;
    Object.assign(limits, failure === 'timedOut' && {timeoutMs: 50});
    expect(await app.dispatch(refreshCalendar())).toEqual({failure});
    expect(await app.calendar()).toMatchObject({failure, readAt});
    expect(await app.titles()).toEqual(['Review']);

    feed.serve(ONE);
    delete limits.timeoutMs;
    await app.dispatch(refreshCalendar());
    expect(await app.calendar()).toMatchObject({
      failure: null,
      readAt: app.services.now(),
    });
  });

  test('a slow reply is taken, unless the calendar was removed meanwhile', async () => {
    const app = await subscribed();
    const inParts = between => async response => {
      response.write('BEGIN:VCALENDAR\r\n');
      await between();
      response.end(calendarOf([meeting('Late', '0108T0900')]).slice(17));
    };
    feed.answer = inParts(
      () => new Promise(resolve => setTimeout(resolve, 30)),
    );
    await app.dispatch(refreshCalendar());
    expect(await app.titles()).toEqual(['Late']);

    const calendar = await app.calendar();
    feed.answer = inParts(() => app.dispatch(removeCalendar(calendar)));
    await app.dispatch(refreshCalendar());
    expect(await app.titles()).toEqual([]);
    expect(await app.secrets.getItem(`calendar/${calendar.id}`)).toBeNull();
  });

  test('the address is in no row, no error and no sync', async () => {
    const app = await subscribed();
    expect(
      JSON.stringify([
        await app.calendar(),
        await app.events(),
        app.store.getState(),
      ]),
    ).not.toContain('secret-key');
    feed.answer = response => response.destroy();
    const error = await downloadCalendar(feed.address).catch(each => each);
    expect(JSON.stringify([error, error.stack, error.cause])).not.toContain(
      'secret-key',
    );
    expect([
      REGISTRY.workCalendar.sharing,
      REGISTRY.calendarEvent.sharing,
    ]).toEqual(['device', 'device']);
  });

  test('without its address, as after a restore, it says so', async () => {
    const app = await subscribed();
    await app.secrets.removeItem(`calendar/${(await app.calendar()).id}`);
    expect(await app.dispatch(refreshCalendar())).toEqual({
      failure: 'noAddress',
    });
    expect(await app.titles()).toEqual(['Review']);
  });
});
