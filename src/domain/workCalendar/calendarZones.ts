import ICAL from 'ical.js';
import {WINDOWS_TO_IANA_MAP, findIana} from 'windows-iana';
import type {Instant} from '../../model/basics';
import {knownZoneName} from '../../model/zoneName';
import {DAY, MINUTE} from '../time/dates';
import {zoneOffset} from '../time/zones';
import {unfold} from './components';
import {toIcalTime, type WallTime} from './wallTime';

/** Gives the instant at which a zone's clocks show a time. */
export type Zone = (wall: WallTime) => Instant;

export const UTC: Zone = wall => wall;

/** As RFC 5545 asks, a skipped or repeated time has the offset from before. */
export const namedZone =
  (name: string): Zone =>
  wall => {
    const before = zoneOffset(wall - DAY, name);
    const after = zoneOffset(wall + DAY, name);
    const fits = (offset: number) => zoneOffset(wall - offset, name) === offset;
    return wall - (fits(before) || !fits(after) ? before : after);
  };

/** A real zone changes once a year by each rule; others could take for ever. */
const YEARLY_RULE =
  /^RRULE:(?=.*FREQ=YEARLY)(?!.*BY(?:HOUR|MINUTE|SECOND)=\d+,)/i;

function definedZone(body: string): Zone | undefined {
  const lines = body.split('\n');
  const isUsable =
    /^TZOFFSETTO/im.test(body) &&
    lines.every(line => !/^RRULE/i.test(line) || YEARLY_RULE.test(line));
  if (!isUsable) {
    return undefined;
  }
  try {
    const component = ICAL.Component.fromString(
      `BEGIN:VTIMEZONE${body}END:VTIMEZONE`,
    );
    const rules = new ICAL.Timezone(component);
    const zone: Zone = wall => wall - rules.utcOffset(toIcalTime(wall)) * 1000;
    // The rules are read on first use, which is when bad ones throw.
    zone(0);
    return zone;
  } catch {
    return undefined;
  }
}

/** "Europe/Berlin", also at the end of "/mozilla.org/20050126_1/Europe/Berlin". */
function ianaName(id: string): string | undefined {
  const parts = id.split('/');
  return [parts.slice(-3), parts.slice(-2)]
    .filter(tail => tail.length > 1)
    .map(tail => tail.join('/'))
    .find(knownZoneName);
}

/** Windows' id, or its label: "(UTC+01:00) Amsterdam, Berlin", "Eastern Time (US)". */
function windowsZoneName(id: string): string | undefined {
  const label = id.replace(/^\(.*?\) */, '');
  const cities = label.split(/, */).map(city => `/${city.replace(/ /g, '_')}`);
  return (
    findIana(id)[0] ??
    findIana(label.replace(/ Time \(.*/, ' Standard Time'))[0] ??
    WINDOWS_TO_IANA_MAP.flatMap((entry): readonly string[] => entry.iana).find(
      name => cities.some(city => name.endsWith(city)),
    )
  );
}

/** "UTC", "GMT+01:00" and the like. */
function fixedZone(id: string): Zone | undefined {
  const match = /^\(?(?:UTC|GMT) ?(?:([+-])(\d\d?):?(\d\d)?)?\)?$/i.exec(id);
  const [, sign, hours = 0, minutes = 0] = match ?? [];
  const offset = (sign === '-' ? -1 : 1) * (+hours * 60 + +minutes) * MINUTE;
  return match ? wall => wall - offset : undefined;
}

/**
 * Looks up a calendar's zone ids. The device's rules for an IANA name come
 * first, as a file's copy of them may be old. Then come the file's own
 * definition and the names that Windows uses.
 */
export function zoneFinder(definitions: readonly string[]) {
  const plain = (id: string) => id.replace(/["\\]/g, '').trim();
  const bodies = new Map(
    definitions
      .map(unfold)
      .map(body => [plain(/^TZID[^:]*:(.*)/im.exec(body)?.[1] ?? ''), body]),
  );

  function find(id: string): Zone | undefined {
    const iana = ianaName(id);
    if (iana) {
      return namedZone(iana);
    }
    const name = /^[CEW]ET$/.test(id) ? id : windowsZoneName(id);
    return (
      definedZone(bodies.get(id) ?? '') ??
      fixedZone(id) ??
      (name && knownZoneName(name) ? namedZone(name) : undefined)
    );
  }

  const found = new Map<string, Zone | undefined>();
  return (id: string) => {
    if (!found.has(id)) {
      found.set(id, find(plain(id)));
    }
    return found.get(id);
  };
}
