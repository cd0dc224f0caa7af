import type {Span} from '../schedule/spans';

export interface Lane {
  /** From 0, among the `lanes` that its group of overlapping spans needs. */
  lane: number;
  lanes: number;
}

/** Puts overlapping spans side by side. The result is in order of start. */
export function inLanes<T extends Span>(spans: readonly T[]): (T & Lane)[] {
  const sorted = [...spans].sort((a, b) => a.start - b.start || b.end - a.end);
  const groups: {ends: number[]; members: (T & {lane: number})[]}[] = [];
  for (const span of sorted) {
    let group = groups.at(-1);
    if (!group || group.ends.every(end => end <= span.start)) {
      group = {ends: [], members: []};
      groups.push(group);
    }
    const free = group.ends.findIndex(end => end <= span.start);
    const lane = free < 0 ? group.ends.length : free;
    group.ends[lane] = span.end;
    group.members.push({...span, lane});
  }
  return groups.flatMap(({ends, members}) =>
    members.map(member => ({...member, lanes: ends.length})),
  );
}
