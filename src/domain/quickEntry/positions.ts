import {SIGHT} from './findPhrases';
import type {Phrase, Position} from './phrase';

const END = /^\s*(?:$|[,;:.!?()\]#–—]|-\s)/;
const CLAUSE_START =
  /^\s+(?:with|at|in|on|about|re|to|for|and|then|before|after|if|please|pls|insh\S*|mit|am|bei|beim|im|zum|zur|wegen|und|dann|bitte|insch\S*)(?:\s|$)/i;

const namesDay = (phrase?: Phrase) =>
  phrase?.kind === 'date' || phrase?.kind === 'recurrence';

/** Drops the phrases that, where they stand, are likely plain words. */
export function wellPlaced(phrases: readonly Phrase[], text: string): Phrase[] {
  const touch = (left?: Phrase, right?: Phrase) =>
    Boolean(
      left && right && /^[\s,]*$/.test(text.slice(left.end, right.start)),
    );
  const kept: Phrase[] = [];
  // From the end, as in "Run 30 min daily" each phrase vouches for the one before.
  for (let index = phrases.length - 1; index >= 0; index--) {
    const phrase = phrases[index] as Phrase;
    const previous = phrases[index - 1];
    const next = kept[kept.length - 1];
    const rest = text.slice(phrase.end, phrase.end + SIGHT);
    const end = touch(phrase, next) || END.test(rest);
    const edge = end || CLAUSE_START.test(rest);
    const afterPhrase = previous?.needs !== 'range' && touch(previous, phrase);
    const afterDay = afterPhrase && namesDay(previous);
    const day = afterDay || (namesDay(next) && touch(phrase, next));
    const holds: Record<Position, boolean> = {
      end,
      edge,
      day,
      edgeOrDay: edge || day,
      edgeAfterDay: edge && afterDay,
      edgeOrAfterPhrase: edge || afterPhrase,
      afterPhrase,
      range: false,
    };
    if (phrase.needs === undefined || holds[phrase.needs]) {
      kept.push(phrase);
    }
  }
  return kept.reverse();
}
