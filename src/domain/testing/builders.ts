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

export const FRANKFURT = {
  ...BERLIN,
  lat: 50.1155,
  lng: 8.6842,
  cityLabel: 'Frankfurt',
};
export const MUNICH = {
  ...BERLIN,
  lat: 48.1374,
  lng: 11.5755,
  cityLabel: 'Munich',
};
export const ISTANBUL = {
  lat: 41.0138,
  lng: 28.9497,
  cityLabel: 'Istanbul',
  timeZone: 'Europe/Istanbul',
};
export const LOS_ANGELES = {
  lat: 34.05,
  lng: -118.24,
  cityLabel: 'Los Angeles',
  timeZone: 'America/Los_Angeles',
};
export const AUCKLAND = {
  lat: -36.85,
  lng: 174.76,
  cityLabel: 'Auckland',
  timeZone: 'Pacific/Auckland',
};

/** A task's fields for an appointment. */
export const appointment = (title, fixedTime, durationMin, more = {}) => ({
  title,
  anchorMode: 'fixed',
  fixedTime,
  durationMin,
  ...more,
});

export function berlinAlmanac(published = [], settings = {}) {
  const mosque = published.length > 0 ? {id: 'mosque'} : null;
  return createAlmanac(
    basisOf({...defaultSettings('en'), place: BERLIN, mosque, ...settings}),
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

/** A layout's input. Each task is given by its fields, and is older than the next. */
export function inputOf(
  tasks,
  {
    date = '2027-01-06',
    published = [],
    practices = [],
    events = [],
    ...settings
  } = {},
) {
  const almanac = berlinAlmanac(published, settings);
  return {
    day: almanac(date),
    almanac,
    tasks: tasks.map((fields, index) =>
      viewOf({date, createdAt: index, ...fields}, `t${index}`),
    ),
    practices,
    events,
    heldTimes: new Map(),
    livedUntil: new Map(),
  };
}

export const eventOf = (title, start, end, more = {}) => ({
  id: title,
  seriesId: null,
  title,
  start: Date.parse(start),
  end: Date.parse(end),
  allDay: false,
  busy: true,
  canPrayDuring: false,
  ...more,
});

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
