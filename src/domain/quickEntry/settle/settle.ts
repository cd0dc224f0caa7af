import {isRepeat, refuse, type Phrase} from '../phrase';
import type {QuickEntryContext, QuickFields} from '../types';
import {settleDate} from './settleDate';
import {settleEnd, settleRepeat} from './settleRepeat';
import {settleTime, windowAsHint} from './settleTime';

/** Gives "until Friday" and "in Ramadan" their sense, with a repeat or without. */
function inRole(phrase: Phrase, repeats: boolean): Phrase[] {
  if (!repeats && phrase.alone) {
    return phrase.alone === 'text' ? [] : [refuse(phrase, phrase.alone)];
  }
  const {date: untilDate} = phrase.fields;
  return repeats && phrase.bound === 'end' && untilDate
    ? [{...phrase, kind: 'until', fields: {untilDate}, dayPart: undefined}]
    : [phrase];
}

/**
 * Where two phrases set one field, the later counts. An earlier time or repeat
 * is refused; any other is likely what the task is about, and stays text.
 */
function withoutRivals(phrases: readonly Phrase[]): Phrase[] {
  const taken = new Map<string, unknown>();
  const kept: Phrase[] = [];
  for (const phrase of [...phrases].reverse()) {
    const {fields, onDays, kind} = phrase;
    const claims = Object.entries({...fields, ...(onDays && {onDays})});
    if (claims.every(([key]) => !taken.has(key))) {
      claims.forEach(([key, value]) => taken.set(key, value));
      kept.push(phrase);
    } else if (claims.every(([key, value]) => taken.get(key) === value)) {
      kept.push({...phrase, fields: {}});
    } else if (kind === 'time' || kind === 'anchor') {
      kept.push(refuse(phrase, 'time'));
    } else if (kind === 'recurrence') {
      kept.push(refuse(phrase, 'repeat'));
    }
  }
  return kept.reverse();
}

const isPlanned = ({date, anchorMode, recurrence}: QuickFields) =>
  Boolean(date ?? anchorMode ?? recurrence);

/** Settles what phrases mean for each other, as in "tonight at 9". */
export function settle(
  found: readonly Phrase[],
  context: QuickEntryContext,
): Phrase[] {
  // "After Isha in Ramadan" repeats without saying so.
  const repeats =
    found.some(isRepeat) ||
    (found.some(phrase => phrase.fields.ramadanOnly) &&
      found.some(phrase => phrase.fields.anchorMode ?? phrase.dayPart));
  const cast = found.flatMap(phrase => inRole(phrase, repeats));
  let phrases = withoutRivals(windowAsHint(cast));
  phrases = settleRepeat(phrases, context);
  phrases = settleTime(phrases, context);
  settleDate(phrases, context);
  phrases = settleEnd(phrases, context);
  return phrases.some(phrase => isPlanned(phrase.fields))
    ? phrases.filter(phrase => !phrase.fields.later)
    : phrases;
}
