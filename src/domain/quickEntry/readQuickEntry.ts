import {findPhrases, type Phrase} from './findPhrases';
import {reconcile} from './reconcile';
import type {QuickEntry, QuickEntryContext, QuickPart} from './types';

export type {
  QuickEntry,
  QuickEntryContext,
  QuickFields,
  QuickPart,
  QuickRefusal,
} from './types';

const SEPARATORS = ',;:-–—';

function liesWithin(text: string, {start, end}: Phrase, ignored: string) {
  const from = Math.max(0, end - ignored.length);
  return (
    ignored.length >= end - start &&
    text.slice(from, start + ignored.length).includes(ignored)
  );
}

function withoutLastSeparator(text: string): string {
  return SEPARATORS.includes(text.slice(-1))
    ? text.slice(0, -1).trimEnd()
    : text;
}

/** Joins the text on both sides of a part, without the punctuation it leaves. */
function closeGap(left: string, right: string): string {
  if (/^(?:\(\)|\[\])$/.test(left.slice(-1) + right.charAt(0))) {
    return closeGap(left.slice(0, -1).trimEnd(), right.slice(1).trimStart());
  }
  if (right === '') {
    return left;
  }
  if (/^(?:[,;:.!?)\]]|[-–—](?!\S))/.test(right)) {
    return left === ''
      ? right.slice(1).trimStart()
      : withoutLastSeparator(left) + (/^[-–—]/.test(right) ? ' ' : '') + right;
  }
  return left === '' || /[([]$/.test(left) ? left + right : `${left} ${right}`;
}

function titleWithout(text: string, parts: readonly QuickPart[]): string {
  let title = text.slice(0, parts[0]?.start).trim();
  let rest = '';
  for (const [index, part] of parts.entries()) {
    rest = text.slice(part.end, parts[index + 1]?.start).trim();
    title = closeGap(title, rest);
  }
  return parts.length > 0 && rest.length <= 1
    ? withoutLastSeparator(title)
    : title;
}

/**
 * Reads a task's fields out of its title, in English and German. Whatever is
 * doubtful, or is more than a task can express, stays in the title.
 */
export function readQuickEntry(
  text: string,
  context: QuickEntryContext,
): QuickEntry {
  const wanted = findPhrases(text, context).filter(
    phrase =>
      !context.ignore?.some(ignored => liesWithin(text, phrase, ignored)),
  );
  const parts = reconcile(wanted, context).map(
    ({kind, start, end, fields}) => ({
      kind,
      text: text.slice(start, end),
      start,
      end,
      fields,
    }),
  );
  const entry: QuickEntry = {
    title: titleWithout(text, parts),
    parts,
    refused: [],
  };
  parts.forEach(part => Object.assign(entry, part.fields));
  return entry;
}
