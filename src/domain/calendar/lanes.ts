import type {Span} from '../schedule/spans';

export interface Lane {
  /** From 0, among the `lanes` that its group of overlapping spans needs. */
  lane: number;
  lanes: number;
}

/** The spans of one group that found no lane, drawn as one in the last. */
export type Overflow = Span & Lane & {count: number};

/** Puts overlapping spans side by side, in at most `most` lanes. */
export function inLanes<T extends Span>(spans: readonly T[], most: number) {
  const sorted = [...spans].sort((a, b) => a.start - b.start || b.end - a.end);
  const groups: {
    end: number;
    ends: number[];
    members: (T & {lane: number})[];
  }[] = [];
  for (const span of sorted) {
    let group = groups.at(-1);
    if (!group || group.end <= span.start) {
      group = {end: span.end, ends: [], members: []};
      groups.push(group);
    }
    const free = group.ends.findIndex(end => end <= span.start);
    // All beyond the last lane share one more, which is never drawn.
    const lane = free < 0 ? Math.min(group.ends.length, most) : free;
    group.ends[lane] = Math.max(span.end, group.ends[lane] ?? 0);
    group.end = Math.max(group.end, span.end);
    group.members.push({...span, lane});
  }

  const placed: (T & Lane)[] = [];
  const overflows: Overflow[] = [];
  for (const {ends, members} of groups) {
    const lanes = Math.min(ends.length, most);
    const shown = ends.length > most ? most - 1 : most;
    for (const member of members) {
      const last = overflows.at(-1);
      if (member.lane < shown) {
        placed.push({...member, lanes});
      } else if (last && member.start < last.end) {
        last.end = Math.max(last.end, member.end);
        last.count += 1;
      } else {
        overflows.push({
          start: member.start,
          end: member.end,
          lane: shown,
          lanes,
          count: 1,
        });
      }
    }
  }
  return {placed, overflows};
}
