import type {TimesBasis} from '../../../model/settings';
import type {Facts, TaskFact} from '../facts';
import {buildLedger, type Ledger} from '../ledger';
import {reachOf, type Period} from '../period';

export function basisAt(lat: number, lng: number, timeZone: string) {
  return {
    place: {lat, lng, timeZone, cityLabel: timeZone},
    method: 'MWL',
    asrMadhab: 'standard',
    nightRule: 'whenNeeded',
    adjustments: {fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0},
    mosqueId: null,
  } satisfies TimesBasis;
}

export const BERLIN = basisAt(52.52, 13.405, 'Europe/Berlin');

export function fact(id: string, fields: Partial<TaskFact> = {}): TaskFact {
  return {
    id,
    title: id,
    projectId: null,
    date: '2027-01-06',
    anchorPrayer: 'fajr',
    anchorMode: 'window',
    fixedTime: null,
    durationMin: 30,
    completedAt: null,
    tickedByOther: false,
    assignedToOther: false,
    ...fields,
  };
}

/** A ledger for the period, in Berlin and in use since long before. */
export function ledgerOf(period: Period, now: number, facts: Partial<Facts>) {
  const all = {
    reach: reachOf(period),
    tasks: [],
    entries: [],
    marks: [],
    pastPlan: [],
    pause: [],
    mosqueDay: [],
    placePeriod: [{id: 'home', since: 0, basis: BERLIN, deleted: false}],
    firstActivity: Date.UTC(2020, 0, 1),
    ...facts,
  };
  return buildLedger(all, now) as Ledger;
}
