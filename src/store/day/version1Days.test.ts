import {readFileSync} from 'node:fs';
import data from '../../assets/cities.json';
import {itemsOf, noRoomOf} from '../../domain/schedule/layOutDay';
import {clockAt} from '../../domain/time/zones';
import {MENDED_ZONES} from '../../model/version1Zones';
import {SETTINGS_KEY} from '../../services/storedSettings';
import {importText} from '../backup/testing/backupText';
import {updateSettings} from '../settings/settings';
import {moveToLater} from '../tasks/move';
import {memoryStorage, openPlanner} from '../testing/openPlanner';
import {loadTimes} from '../times/times';

const backup = JSON.parse(
  readFileSync(`${__dirname}/../backup/fixtures/v1.json`, 'utf8'),
);
const FRIDAY = '2027-01-01';
const UPGRADE_DAY = '2027-01-06';

/** In Berlin, Fajr is at about 06:10, Dhuhr at 12:11 and Maghrib at 16:03. */
const TASKS = [
  ['Early', 'fajr', 30],
  ['Noon', 'dhuhr', 30],
  ['Long', 'maghrib', 120],
  ['Evening', 'isha', 330],
  ['Night', 'isha', 60],
];

/** Version 1's backup with the tasks on one date, imported after Asr. */
async function upgraded(date, status) {
  const task = TASKS.map(([title, anchorPrayer, durationMin], createdAt) => ({
    ...backup.data.task[0],
    id: title,
    title,
    date,
    anchorPrayer,
    durationMin,
    createdAt,
    anchorMode: 'window',
    recurrence: 'none',
    seriesId: null,
    occurrenceDate: null,
    projectId: null,
    notBefore: null,
    status,
    completedAt: status === 'done' ? backup.exportedAt : null,
  }));
  const empty = Object.keys(backup.data).map(kind => [kind, []]);
  const {placePeriod} = backup.data;
  const planner = await openPlanner({at: `${UPGRADE_DAY}T14:00+01:00`});
  await importText(
    planner,
    JSON.stringify({
      ...backup,
      data: {...Object.fromEntries(empty), placePeriod, task},
    }),
  );
  await planner.dispatch(loadTimes());
  return planner;
}

async function starts(planner, date) {
  const layout = await planner.layoutOf(date);
  return [
    ...itemsOf(layout).map(
      item => `${item.title} ${clockAt(item.start, 'Europe/Berlin')}`,
    ),
    ...noRoomOf(layout).map(({task}) => `${task.title} no room`),
  ];
}

describe('a day of version 1', () => {
  /** By version 1's own scheduler. */
  const AS_SHOWN = [
    'Early 06:25',
    'Noon 12:26',
    'Long 16:18',
    'Evening 18:18',
    'Night 23:48',
  ];

  test('keeps its times in spite of sleep and Jumu’ah', async () => {
    const planner = await upgraded(FRIDAY, 'done');
    expect(await starts(planner, FRIDAY)).toEqual(AS_SHOWN);
    await planner.dispatch(updateSettings({wakeTime: '09:00', prayerMin: 5}));
    await planner.dispatch(loadTimes());
    expect(await starts(planner, FRIDAY)).toEqual(AS_SHOWN);
  });

  test('keeps the others’ times when a task leaves', async () => {
    const planner = await upgraded(FRIDAY, 'open');
    await planner.dispatch(moveToLater(['Long']));
    expect(await starts(planner, FRIDAY)).toEqual(
      AS_SHOWN.filter(line => !line.startsWith('Long')),
    );
  });

  test('takes the new rules from the first window after the upgrade', async () => {
    const planner = await upgraded(UPGRADE_DAY, 'open');
    expect(await starts(planner, UPGRADE_DAY)).toEqual([
      'Early 06:25',
      'Noon 12:28',
      'Long 16:24',
      'Evening 18:39',
      'Night no room',
    ]);
  });
});

describe('a city of version 1', () => {
  async function placeAfterUpgrade(place) {
    const storage = memoryStorage();
    const settings = JSON.stringify({...backup.settings, place});
    await storage.setItem(SETTINGS_KEY, settings);
    return (await openPlanner({storage})).store.getState().settings.place;
  }

  test('loses a neighbouring country’s zone', async () => {
    const ayvalik = {lat: 39.319, lng: 26.693, cityLabel: 'Ayvalık'};
    expect(
      await placeAfterUpgrade({...ayvalik, timeZone: 'Europe/Athens'}),
    ).toEqual({...ayvalik, timeZone: 'Europe/Istanbul'});
  });

  test('is otherwise as it was', async () => {
    const place = {...backup.settings.place, timeZone: 'Europe/London'};
    expect(await placeAfterUpgrade(place)).toEqual(place);
  });

  test('is given the zone that the list has for it now', () => {
    const listed = new Map(
      data.lines.split('\n').map(line => {
        const [, , lat, lng, zone] = line.split('|');
        return [`${lat},${lng}`, data.zones[zone]];
      }),
    );
    for (const [point, zone] of Object.entries(MENDED_ZONES)) {
      expect([point, listed.get(point)]).toEqual([point, zone]);
    }
  });
});
