import ICAL from 'ical.js';
import {findIana} from 'windows-iana';
import type {Instant} from '../../model/basics';
import {knownZoneName} from '../../model/zoneName';
import {DAY} from '../time/dates';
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
    const defined = !iana && definedZone(bodies.get(id) ?? '');
    const isPlainName = /^(UTC|GMT|[CEW]ET)$/i.test(id);
    const name = iana ?? (isPlainName ? id : findIana(id)[0]);
    return (
      defined || (name && knownZoneName(name) ? namedZone(name) : undefined)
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
