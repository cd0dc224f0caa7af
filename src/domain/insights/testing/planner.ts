import {defaultSettings} from '../../../model/settings';
import {basisOf} from '../../prayer/history';
import {buildActivity} from '../activity';
import {reachOf} from '../period';

export const basisAt = (lat, lng, timeZone, settings = {}) =>
  basisOf({
    ...defaultSettings('en'),
    ...settings,
    place: {lat, lng, timeZone, cityLabel: timeZone},
  });

export const BERLIN = basisAt(52.52, 13.405, 'Europe/Berlin');

export function fact(id, fields = {}) {
  return {
    id,
    title: id,
    projectId: null,
    seriesId: null,
    date: '2027-01-06',
    anchorPrayer: 'fajr',
    anchorMode: 'window',
    anchorPoint: 'adhan',
    offsetMin: 0,
    fixedTime: null,
    durationMin: 30,
    completedAt: null,
    doneAt: null,
    later: false,
    canPrayDuring: false,
    deleted: false,
    tickedByOther: false,
    assignedToOther: false,
    ...fields,
  };
}

/** The activity around a period, in Berlin and in use since long before. */
export function activityOf(period, now, facts) {
  const all = {
    reach: reachOf(period),
    tasks: [],
    entries: [],
    events: [],
    prayerLogs: [],
    rules: [],
    pastPlan: [],
    pause: [],
    mosqueDay: [],
    placePeriod: [{id: 'home', since: 0, basis: BERLIN, deleted: false}],
    firstWork: Date.UTC(2020, 0, 1),
    firstPrayerLog: null,
    ...facts,
  };
  return buildActivity(all, now);
}
