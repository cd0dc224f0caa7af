import type {Instant} from '../model/basics';
import type {Kind, Stamps} from '../model/entities';
import type {Fields} from '../model/kind';
import {BLANK_TEXTS} from '../model/texts';
import {nextStamp, stampOf} from './stamps';

/** Some or all of a row's fields, and when each changed. */
export interface Version {
  row: Fields;
  stamps: Stamps;
}

/**
 * The last write wins, field by field. A tie goes to `settled`, the server's
 * version, so every device ends with the same row. `won` names the fields that
 * are taken from `edits`.
 */
export function mergeFields(
  settled: Version,
  edits: Version,
): Version & {won: string[]} {
  const won = Object.keys(edits.row).filter(
    field => stampOf(edits.stamps, field) > stampOf(settled.stamps, field),
  );
  const row = {...settled.row};
  const stamps = {...settled.stamps};
  for (const field of won) {
    row[field] = edits.row[field];
    stamps[field] = stampOf(edits.stamps, field);
  }
  return {row, stamps, won};
}

/** A deleted row without its texts. At stamp 0, any device's texts outrank it. */
export function erased<T extends Version>(kind: Kind, version: T): T {
  if (!version.row.deleted) {
    return version;
  }
  const blanks = BLANK_TEXTS[kind];
  const unstamped = Object.keys(blanks).map(field => [field, 0]);
  return {
    ...version,
    row: {...version.row, ...blanks},
    stamps: {...version.stamps, ...Object.fromEntries(unstamped)},
  };
}

/** A stamp from the future, and the one that it was stored as. */
export type Cap = [sent: Instant, stored: Instant];

/** Clocks that are this little ahead are taken as right. */
const TOLERANCE_MS = 2000;
const REMEMBERED_CAPS = 40;

/**
 * Brings stamps from the future back to now. A row remembers its caps, so that
 * a write which is sent again gets the same stamp and outranks no later edit.
 */
export function capStamps(
  sent: Stamps,
  known: {stamps: Stamps; caps?: Cap[]} | undefined,
  now: Instant,
): {stamps: Stamps; caps: Cap[]} {
  const caps = new Map(known?.caps);
  const newest = nextStamp(known?.stamps, now);
  const stamps = {...sent};
  for (const [field, stamp] of Object.entries(sent)) {
    if (!caps.has(stamp) && stamp > Math.max(newest, now + TOLERANCE_MS)) {
      caps.set(stamp, newest);
    }
    stamps[field] = caps.get(stamp) ?? stamp;
  }
  return {stamps, caps: [...caps].slice(-REMEMBERED_CAPS)};
}
