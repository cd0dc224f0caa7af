import {findPhrases} from './findPhrases';
import {joinLists} from './lists';
import type {Phrase} from './phrase';
import {wellPlaced} from './positions';
import {settle} from './settle/settle';
import {titleWithout} from './title';
import type {QuickEntry, QuickEntryContext} from './types';

export type {
  QuickEntry,
  QuickEntryContext,
  QuickFields,
  QuickPart,
  QuickRefusal,
} from './types';

function liesWithin(text: string, {start, end}: Phrase, ignored: string) {
  const from = Math.max(0, end - ignored.length);
  return (
    ignored.length >= end - start &&
    text.slice(from, start + ignored.length).includes(ignored)
  );
}

/**
 * Reads a task's fields out of its title, in English and German. Whatever is
 * doubtful stays in the title. So does what no task can hold, which is listed
 * in `refused` too.
 */
export function readQuickEntry(
  text: string,
  context: QuickEntryContext,
): QuickEntry {
  const found = wellPlaced(joinLists(findPhrases(text, context), text), text);
  const wanted = found.filter(
    phrase =>
      !context.ignore?.some(ignored => liesWithin(text, phrase, ignored)),
  );
  const entry: QuickEntry = {title: '', parts: [], refused: []};
  for (const {kind, fields, refused, start, end} of settle(wanted, context)) {
    const span = {text: text.slice(start, end), start, end};
    if (refused) {
      entry.refused.push({...span, reason: refused});
    } else {
      entry.parts.push({...span, kind, fields});
      Object.assign(entry, fields);
    }
  }
  entry.title = titleWithout(text, entry.parts);
  return entry;
}
