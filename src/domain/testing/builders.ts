import fc from 'fast-check';
import {PRAYERS} from '../../model/basics';
import {defaultSettings} from '../../model/settings';
import {ANCHOR_MODES, PRIORITIES} from '../../model/task';
import {basisOf} from '../prayer/history';
import {createAlmanac} from '../prayer/prayerDay';
import {applyDraft, blankDraft} from '../tasks/draft';
import {addDays, minutesToClock} from '../time/dates';

export const BERLIN = {
  lat: 52.52,
  lng: 13.405,
  cityLabel: 'Berlin',
  timeZone: 'Europe/Berlin',
};

export function berlinAlmanac(published = []) {
  const mosque = published.length > 0 ? {id: 'mosque'} : null;
  return createAlmanac(
    basisOf({...defaultSettings('en'), place: BERLIN, mosque}),
    published,
  );
}

export const mosqueDay = (date, times = {}) => ({
  id: `mosque/${date}`,
  mosqueId: 'mosque',
  date,
  timeZone: BERLIN.timeZone,
  publishedAt: 0,
  times: {
    date,
    fajr: {adhan: '06:10', iqama: '06:45'},
    dhuhr: {adhan: '12:15', jamaa: '12:30'},
    asr: {adhan: '13:55'},
    maghrib: {adhan: '16:10', iqama: '16:15'},
    isha: {adhan: '18:10', iqama: '19:00'},
    ...times,
  },
});

export function viewOf({createdAt = 0, ...fields}, id = 'task') {
  const draft = {...blankDraft('2027-01-06', 'dhuhr'), ...fields};
  const task = applyDraft({id, createdAt}, draft, {
    now: 0,
    almanac: berlinAlmanac(),
  });
  return {task, checklist: [], stored: true};
}

export const anyDate = fc
  .integer({min: 0, max: 365})
  .map(days => addDays('2027-01-01', days));

export const anyTiming = fc.record(
  {
    title: fc.constant('Task'),
    anchorPrayer: fc.constantFrom(...PRAYERS),
    anchorMode: fc.constantFrom(...ANCHOR_MODES),
    offsetMin: fc.integer({min: 0, max: 240}),
    fixedTime: fc.integer({min: 0, max: 1439}).map(minutesToClock),
    durationMin: fc.oneof(
      fc.integer({min: 5, max: 90}),
      fc.integer({min: 5, max: 600}),
    ),
    priority: fc.constantFrom(...PRIORITIES),
  },
  {noNullPrototype: true},
);
