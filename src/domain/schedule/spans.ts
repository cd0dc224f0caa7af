import type {Instant} from '../../model/basics';
import {MINUTE} from '../time/dates';

/** From `start` until just before `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

export const lengthOf = (span: Span) => span.end - span.start;

export function overlapOf(a: Span, b: Span): number {
  return Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));
}

/** The stretches of `within` that nothing in `busy` covers, in order. */
export function gapsIn(within: Span, busy: readonly Span[]): Span[] {
  const gaps: Span[] = [];
  let start = within.start;
  const inside = busy.filter(span => overlapOf(span, within) > 0);
  for (const span of inside.sort((a, b) => a.start - b.start)) {
    if (span.start > start) {
      gaps.push({start, end: span.start});
    }
    start = Math.max(start, span.end);
  }
  return start < within.end ? [...gaps, {start, end: within.end}] : gaps;
}

export const spanFrom = (start: Instant, minutes: number): Span => ({
  start,
  end: start + minutes * MINUTE,
});

/** Ordered gaps, less the stretch that is taken. */
export function gapsWithout(gaps: readonly Span[], taken: Span): Span[] {
  return gaps.flatMap(gap => gapsIn(gap, [taken]));
}
