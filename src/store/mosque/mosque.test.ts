import {startTestServer} from '../../../server/testing/testServer';
import {clockAt} from '../../domain/time/zones';
import {mergeDrafts} from '../../domain/timetable/cells';
import {draftOf} from '../../domain/timetable/readDraft';
import {checkTable} from '../../domain/timetable/tableEdit';
import {
  BERLIN,
  later,
  monthOfDays,
} from '../../domain/timetable/testing/sheets';
import {NO_RULES} from '../../model/ownTimes';
import {startReminders} from '../reminders/start';
import {selectAlmanac} from '../selectors';
import {updateSettings} from '../settings/settings';
import {openPlanner} from '../testing/openPlanner';
import {refreshMosque} from './cache';
import {startMosque} from './start';
import {ownDraft, saveOwnTimes} from './ownTimes';
import {addCells, keepTable, openTable, publishTable} from './timetable';

const JANUARY = monthOfDays('2027-01', ['iqama']);
let server, admin, mosque;

const publish = days =>
  admin.api.publishMosqueDays({params: {id: mosque.id}, body: {days}});
const withAsrIqama = minutes =>
  JANUARY.map(day => ({
    ...day,
    asr: {...day.asr, iqama: later(day.asr.adhan, minutes)},
  }));

async function device(client = server.client(), options = {}) {
  const planner = await openPlanner({
    ...options,
    extend: () => ({api: client.api, lull: async () => undefined}),
  });
  async function dayOn(date) {
    await planner.read(async () => undefined);
    return selectAlmanac(planner.store.getState())(date);
  }
  return {...planner, client, dayOn};
}

async function follower(options = {}) {
  const phone = await device(undefined, options);
  await phone.dispatch(updateSettings({mosque}));
  await phone.dispatch(refreshMosque());
  return phone;
}

const asrDelay = ({windows: {asr}}) => (asr.iqama - asr.adhan) / 60_000;

async function eventually(isMet) {
  for (let tries = 0; !(await isMet()); tries++) {
    expect(tries).toBeLessThan(800);
    await new Promise(resolve => setTimeout(resolve, 5));
  }
}

beforeEach(async () => {
  server = await startTestServer();
  admin = await server.signUp('admin');
  mosque = await admin.api.createMosque({
    body: {name: 'Test Mosque', city: 'Berlin', ...BERLIN},
  });
  await publish(JANUARY);
});
afterEach(() => server.close());

describe('the cache', () => {
  test('holds the days from today on, through a restart offline', async () => {
    await publish(monthOfDays('2027-03'));
    const {db, storage, client} = await follower();
    client.network = 'offline';
    const phone = await device(client, {db, storage});
    await expect(phone.dispatch(refreshMosque())).rejects.toMatchObject({
      failure: 'offline',
    });

    const dates = ['01-05', '01-06', '01-31', '02-01', '03-31'];
    const days = await Promise.all(
      dates.map(date => phone.dayOn(`2027-${date}`)),
    );
    expect(days.map(day => day.source === 'mosque')).toEqual([
      false,
      true,
      true,
      false,
      true,
    ]);
    expect(phone.store.getState().settings.mosque.publishedAt).not.toBeNull();
  });

  test('a republished time shows on the next opening, but not in the past', async () => {
    const phone = await device();
    startMosque(phone.store);
    await phone.dispatch(updateSettings({mosque}));
    await eventually(
      async () => (await phone.dayOn('2027-01-06')).source === 'mosque',
    );

    await publish(withAsrIqama(25));
    // Before Fajr on the 9th, the running day is the 8th.
    phone.resumeAt('2027-01-09T01:00:00+01:00');
    await eventually(
      async () => asrDelay(await phone.dayOn('2027-01-09')) === 25,
    );
    expect(asrDelay(await phone.dayOn('2027-01-08'))).toBe(25);
    expect(asrDelay(await phone.dayOn('2027-01-07'))).toBe(10);
  });

  test('a republished time rewrites the reminders', async () => {
    const phone = await follower();
    let notices = [];
    phone.services.notifier = {
      permission: async () => ({status: 'granted', exact: true}),
      capacity: 50,
      list: async () => ({waiting: [], shown: []}),
      withdraw: async () => undefined,
      schedule: async given => (notices = given),
    };
    startReminders(phone.store);
    const nextSays = text => () => notices[0]?.body.includes(text);
    await eventually(nextSays('Iqama 14:02'));
    await publish(withAsrIqama(25));
    await phone.dispatch(refreshMosque());
    await eventually(nextSays('Iqama 14:17'));
    expect(notices[0].title).toBe('Asr 13:52');
  });

  test('holds months that are published far ahead', async () => {
    await publish(monthOfDays('2027-04'));
    expect((await (await follower()).dayOn('2027-04-01')).source).toBe(
      'mosque',
    );
  });

  test('drops the coming days of a mosque that was removed', async () => {
    const phone = await follower();
    phone.resumeAt('2027-01-08T12:00:00+01:00');
    await admin.api.deleteMosque({params: {id: mosque.id}});
    await phone.dispatch(refreshMosque());
    expect((await phone.dayOn('2027-01-07')).source).toBe('mosque');
    expect((await phone.dayOn('2027-01-08')).source).toBe('unavailable');
  });

  test("the user's own iqama comes before the mosque's", async () => {
    const phone = await follower();
    await phone.dispatch(saveOwnTimes({...NO_RULES, asr: '+25', fajr: 'none'}));
    const day = await phone.dayOn('2027-01-08');
    expect([day.source, asrDelay(day)]).toEqual(['mosque', 25]);
    expect(day.windows.fajr.iqama).toBeNull();
    expect(day.windows.isha.iqama).not.toBeNull();
  });

  test('a refresh that finds nothing new writes nothing', async () => {
    const phone = await follower();
    const written = jest.fn();
    phone.services.repository.onWrite(written);
    await phone.dispatch(refreshMosque());
    expect(written).not.toHaveBeenCalled();
  });

  test('a reply does not bring back a mosque that was dropped meanwhile', async () => {
    const phone = await device();
    await phone.dispatch(updateSettings({mosque}));
    phone.client.beforeReply = () =>
      phone.dispatch(updateSettings({mosque: null}));
    await phone.dispatch(refreshMosque());
    expect(phone.store.getState().settings.mosque).toBeNull();
    expect((await phone.dayOn('2027-01-06')).source).toBe('calculated');
  });

  test("an Isha after midnight stays in its row's evening", async () => {
    await publish([{...JANUARY[9], isha: {adhan: '00:20'}}]);
    const {isha, maghrib} = (await (await follower()).dayOn('2027-01-10'))
      .windows;
    expect(clockAt(isha.adhan, BERLIN.timeZone)).toBe('00:20');
    expect(isha.adhan).toBeGreaterThan(maghrib.adhan);
  });
});

describe('the editor', () => {
  async function editing(cells) {
    const phone = await device(admin);
    const opened = await phone.dispatch(openTable(mosque.id, '2027-01'));
    const open = {...opened, draft: mergeDrafts(opened.draft, cells)};
    await phone.dispatch(keepTable(open));
    return {phone, open};
  }
  const onServer = async day =>
    (
      await admin.api.getMosqueDays({
        params: {id: mosque.id},
        query: {month: '2027-01'},
      })
    )[day - 1].times;

  test('typed cells survive a kill and a failed publish, also offline', async () => {
    const {phone, open} = await editing({'2027-01-20': {'fajr.jamaa': '6:4'}});
    admin.network = 'offline';
    await expect(phone.dispatch(publishTable(open))).rejects.toMatchObject({
      failure: 'offline',
    });
    const again = await device(admin, {storage: phone.storage});
    expect(await again.dispatch(openTable(mosque.id, '2027-01'))).toEqual(open);
  });

  test("publishing keeps another admin's change to the same day", async () => {
    const {phone, open} = await editing({
      '2027-01-20': {'dhuhr.iqama': '1.15', 'isha.iqama': ''},
    });
    const theirs = withAsrIqama(25);
    await publish(theirs);
    const done = await phone.dispatch(publishTable(open));

    expect(await onServer(20)).toEqual({
      ...theirs[19],
      dhuhr: {...theirs[19].dhuhr, iqama: '13:15'},
      isha: {adhan: theirs[19].isha.adhan},
    });
    expect(await onServer(21)).toEqual(theirs[20]);
    expect(checkTable(done, mosque).changedDates).toEqual([]);
  });

  test('a cleared day is withdrawn, also from followers', async () => {
    const reader = await follower();
    const {phone, open} = await editing({});
    await phone.dispatch(
      publishTable({...open, draft: {...open.draft, '2027-01-20': {}}}),
    );
    await reader.dispatch(refreshMosque());
    expect((await reader.dayOn('2027-01-20')).source).toBe('unavailable');
    expect((await reader.dayOn('2027-01-21')).source).toBe('mosque');
  });

  test('many months are kept through a kill, and published at once', async () => {
    const {phone, open} = await editing({});
    const days = ['2027-02', '2027-12', '2028-02'].flatMap(month =>
      monthOfDays(month),
    );
    await phone.dispatch(
      keepTable(await phone.dispatch(addCells(open, draftOf(days)))),
    );
    const again = await device(admin, {storage: phone.storage});
    await again.dispatch(
      publishTable(await again.dispatch(openTable(mosque.id, '2027-01'))),
    );
    const published = await admin.api.getMosqueDays({
      params: {id: mosque.id},
      query: {month: '2027-02', months: 13},
    });
    expect(published.map(day => day.times)).toEqual(days);
  });

  test("an admin's own times can be published", async () => {
    const {phone, open} = await editing({});
    await phone.dispatch(saveOwnTimes({...NO_RULES, dhuhr: '13:30'}));
    const table = await phone.dispatch(
      addCells(open, phone.dispatch(ownDraft('2027-01'))),
    );
    await phone.dispatch(publishTable(table));
    expect((await onServer(20)).dhuhr).toEqual({
      ...JANUARY[19].dhuhr,
      iqama: '13:30',
    });
  });

  test('an emptied adhan is an error, and nothing is sent', async () => {
    const {phone, open} = await editing({
      '2027-01-20': {'asr.adhan': ''},
      '2027-01-21': {'dhuhr.iqama': '13:15'},
    });
    expect(checkTable(open, mosque).errors).toEqual([
      {code: 'noAdhan', date: '2027-01-20', prayer: 'asr', kind: 'adhan'},
    ]);
    await expect(phone.dispatch(publishTable(open))).rejects.toBeDefined();
    expect(await onServer(21)).toEqual(JANUARY[20]);
  });
});
