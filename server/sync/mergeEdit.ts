import {isDeepStrictEqual} from 'node:util';
import {pick} from '../../src/domain/fields';
import {mergeFields, type Version} from '../../src/domain/merge';
import {keepBoth} from '../../src/domain/mergeText';
import {joinHistories} from '../../src/domain/practices/routine';
import {stampOf} from '../../src/domain/stamps';
import {FIELD_SCHEMAS} from '../../src/model/entities';
import type {Fields} from '../../src/model/kind';
import {BLANK_TEXTS, MERGED_FIELDS} from '../../src/model/texts';
import type {Practice} from '../../src/model/worship';
import type {Caller} from '../context';
import type {Edit} from './checkWrite';
import {wasPassedOver} from './lineage';
import type {Entry} from './spaces';

type Merged = Version & Pick<Entry, 'authors'> & {won: string[]};

/** Enough of a session's id to tell one device from another. */
const authorOf = ({sessionId}: Caller) => sessionId.slice(0, 8);

/** Notes the caller as the author of the long texts among these fields. */
export function authorsOf(edit: Edit, fields: string[], caller: Caller) {
  const texts = (MERGED_FIELDS[edit.kind] ?? []).filter(
    field => fields.includes(field) && edit.row[field],
  );
  return Object.fromEntries(texts.map(field => [field, authorOf(caller)]));
}

/**
 * Whether another device wrote the stored text after the version that this edit
 * started from. A device whose reply was lost has seen its own text.
 */
function isUnseen(stored: Entry, edit: Edit, field: string, caller: Caller) {
  const base = edit.bases?.[field];
  const [sent, settled] = [
    stampOf(edit.stamps, field),
    stampOf(stored.stamps, field),
  ];
  const isAnothers = stored.authors?.[field] !== authorOf(caller);
  const missed =
    base === undefined
      ? sent !== settled && wasPassedOver(stored.lineages, edit, field)
      : settled > base;
  return sent > 0 && isAnothers && missed;
}

const joined = (field: string, winner: Fields, loser: Fields) =>
  field === 'pastRoutines'
    ? joinHistories(winner as Practice, loser as Practice)
    : keepBoth(String(winner[field]), String(loser[field]));

/**
 * The stored row with an edit merged in, or else why it cannot be yet. The last
 * write wins, but a growing field that loses unseen is joined with the winner.
 */
export function mergeEdit(
  stored: Entry & Version,
  edit: Edit,
  caller: Caller,
): Merged | 'missing' | 'rejected' {
  const {row, stamps, won} = mergeFields(stored, edit);
  const authors = {...stored.authors, ...authorsOf(edit, won, caller)};
  const texts = Object.keys(BLANK_TEXTS[edit.kind]);
  if (stored.row.deleted && !row.deleted && texts.length > 0) {
    // Its texts were erased, so the device that brings it back supplies them.
    return edit.whole
      ? {row: {...row, ...pick(edit.row, texts)}, stamps, authors, won}
      : 'missing';
  }
  for (const field of row.deleted ? [] : (MERGED_FIELDS[edit.kind] ?? [])) {
    if (field in edit.row && isUnseen(stored, edit, field, caller)) {
      const both = won.includes(field)
        ? joined(field, edit.row, stored.row)
        : joined(field, stored.row, edit.row);
      if (FIELD_SCHEMAS[edit.kind][field]?.safeParse(both).error) {
        return 'rejected';
      }
      if (!isDeepStrictEqual(both, row[field])) {
        row[field] = both;
        stamps[field] = stampOf(stamps, field) + 1;
        delete authors[field];
        won.push(field);
      }
    }
  }
  return {row, stamps, authors, won};
}
