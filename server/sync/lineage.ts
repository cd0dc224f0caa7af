import {stampOf} from '../../src/domain/stamps';
import type {Instant} from '../../src/model/basics';
import type {Edit} from './checkWrite';

/**
 * For each long text, when its last edit arrived, and the stamps of the latest
 * versions that its writers wrote or started from.
 */
export type Lineages = Record<string, {at: Instant; stamps: Instant[]}>;

const REMEMBERED_STAMPS = 20;

/** The lineages once the edit's texts are stored. */
export function withEdit(
  before: Lineages | undefined,
  edit: Edit,
  now: Instant,
): Lineages {
  const lineages = {...before};
  for (const [field, base] of Object.entries(edit.bases ?? {})) {
    if (base > 0 || edit.row[field]) {
      const stamps = new Set([
        ...(before?.[field]?.stamps ?? []),
        base,
        stampOf(edit.stamps, field),
      ]);
      lineages[field] = {
        at: now,
        stamps: [...stamps].slice(-REMEMBERED_STAMPS),
      };
    }
  }
  return lineages;
}

/**
 * Whether a text that is sent again is one that a restored server had lost, and
 * that others have since written past without seeing it.
 */
export function wasPassedOver(
  lineages: Lineages | undefined,
  edit: Edit,
  field: string,
): boolean {
  const lineage = lineages?.[field];
  const stamp = stampOf(edit.stamps, field);
  return (
    lineage !== undefined &&
    lineage.at > stamp &&
    stamp > Math.min(...lineage.stamps) &&
    !lineage.stamps.includes(stamp)
  );
}
