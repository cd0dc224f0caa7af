import {pick} from '../../src/domain/fields';
import {mergeFields, type Version} from '../../src/domain/merge';
import {keepBoth} from '../../src/domain/mergeText';
import {stampOf} from '../../src/domain/stamps';
import {FIELD_SCHEMAS} from '../../src/model/entities';
import {BLANK_TEXTS, MERGED_TEXTS} from '../../src/model/texts';
import type {Caller} from '../context';
import type {Edit} from './checkWrite';
import {wasPassedOver} from './lineage';
import type {Entry} from './spaces';

type Merged = Version & Pick<Entry, 'authors'> & {won: string[]};

/** Enough of a session's id to tell one device from another. */
const authorOf = ({sessionId}: Caller) => sessionId.slice(0, 8);

/** Notes the caller as the author of the long texts among these fields. */
export function authorsOf(edit: Edit, fields: string[], caller: Caller) {
  const texts = (MERGED_TEXTS[edit.kind] ?? []).filter(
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

/**
 * The stored row with an edit merged in, or else why it cannot be yet. The last
 * write wins, but a long text that loses unseen is kept under the winner.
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
  for (const field of row.deleted ? [] : (MERGED_TEXTS[edit.kind] ?? [])) {
    if (field in edit.row && isUnseen(stored, edit, field, caller)) {
      const loser = (won.includes(field) ? stored : edit).row[field];
      const both = keepBoth(String(row[field]), String(loser));
      if (FIELD_SCHEMAS[edit.kind][field]?.safeParse(both).error) {
        return 'rejected';
      }
      if (both !== row[field]) {
        row[field] = both;
        stamps[field] = stampOf(stamps, field) + 1;
        delete authors[field];
        won.push(field);
      }
    }
  }
  return {row, stamps, authors, won};
}
