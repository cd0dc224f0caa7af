import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {mosqueDayId} from '../../../domain/prayer/dayCalls';
import {create} from '../../../model/change';
import {DAILY} from '../../../model/repeat';
import {markPrayer} from '../../day/prayerLog';
import {updateSettings} from '../../settings/settings';
import {tickTask} from '../../tasks/status';
import {openPlanner} from '../../testing/openPlanner';
import {write} from '../../write';
import {startCompanions} from '../start';

export const instant = time => Date.parse(`${time}+01:00`);

/** Waits for all that is under way; the test database answers in microtasks. */
export const settled = () => new Promise(resolve => setImmediate(resolve));

const fixturePath = name => join(__dirname, '../fixtures', name);

export const readFixture = name => readFileSync(fixturePath(name), 'utf8');

/**
 * Keeps a file that the Kotlin checks read equal to what the app produces.
 * `UPDATE_FIXTURES=1` rewrites it.
 */
export function expectFixture(name, value) {
  if (process.env.UPDATE_FIXTURES) {
    writeFileSync(fixturePath(name), `${JSON.stringify(value, null, 1)}\n`);
  }
  expect(value).toEqual(JSON.parse(readFixture(name)));
}

/** Stands where the native module does, and records what it is given. */
export function recordingLink() {
  const link = {
    published: [],
    receipts: [],
    held: [],
    send: _tick => {},
    latest: () => JSON.parse(link.published.at(-1)),
    publish: async snapshot => {
      link.published.push(snapshot);
    },
    pendingTicks: async () => link.held,
    onTick: listener => {
      link.send = listener;
    },
    sendReceipt: id => link.receipts.push(id),
  };
  return link;
}

/** The real planner at noon on Friday 15 January 2027, with its companions. */
export async function pairedPlanner({link = recordingLink(), ...options} = {}) {
  let chosenId;
  const newId = () => chosenId ?? crypto.randomUUID();
  const planner = await openPlanner({
    at: '2027-01-15T12:00:00+01:00',
    extend: core => ({
      ...Object.assign(core, {newId}),
      companion: link,
      lull: async () => {},
    }),
    ...options,
  });
  startCompanions(planner.store);
  await settled();

  /** Takes the task's or series' id too, as fixtures need stable ones. */
  async function addTask({id, ...fields}) {
    chosenId = id;
    return planner.addTask(fields).finally(() => (chosenId = undefined));
  }
  return {...planner, link, addTask};
}

const MOSQUE = {
  id: 'central',
  name: 'Central Mosque',
  city: 'Berlin',
  lat: 52.52,
  lng: 13.405,
  timeZone: 'Europe/Berlin',
  publishedAt: 1,
};

export function publishedDay(date, fajrIqama) {
  return create('mosqueDay', {
    id: mosqueDayId(MOSQUE.id, date),
    mosqueId: MOSQUE.id,
    date,
    timeZone: MOSQUE.timeZone,
    publishedAt: 1,
    times: {
      date,
      fajr: {adhan: '06:07', iqama: fajrIqama},
      dhuhr: {adhan: '12:17', iqama: '12:30'},
      asr: {adhan: '14:03', jamaa: '14:15'},
      maghrib: {adhan: '16:22'},
      isha: {adhan: '18:20', iqama: '19:00'},
      jumuah: ['12:45'],
    },
  });
}

/** Fills the planner with the day that the fixtures show. */
export async function planFixtureDay({dispatch, addTask}) {
  await dispatch(updateSettings({mosque: MOSQUE}));
  await dispatch(
    write([
      publishedDay('2027-01-15', '06:30'),
      publishedDay('2027-01-16', '06:45'),
    ]),
  );
  await dispatch(markPrayer('2027-01-15', 'fajr', 'jamaa'));
  const offset = {anchorMode: 'offset', offsetMin: 30};
  const transfer = await addTask({
    id: 'transfer',
    title: 'Überweisung "Miete" \\ الإيجار 🏠',
    ...offset,
  });
  await addTask({
    id: 'walk',
    title: 'Walk',
    anchorPrayer: 'maghrib',
    repeat: DAILY,
    ...offset,
  });
  await addTask({id: 'call', title: 'Call the bank', date: '2027-01-13'});
  await dispatch(tickTask(await addTask({title: 'Finished'})));
  await settled();
  return {transfer};
}
