import type {Row} from '../model/entities';

export const FREE_LIMIT = 3;

export type PremiumFeature =
  'calendar' | 'insights' | 'sharing' | 'milestones' | 'projects' | 'filters';

export interface Access {
  premium: boolean;
  userId: string | null;
}

/** How a free limit applies to a list. */
export interface Allowance {
  mayAdd: boolean;
  /** How many must go before one more can be added. */
  excess: number;
  /** Items past the limit, oldest first: they can be read, archived or deleted only. */
  lockedIds: Set<string>;
}

function allowance(
  items: {id: string; createdAt: number}[],
  {premium}: Access,
): Allowance {
  const oldestFirst = items.sort(
    (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  );
  const extra = premium ? [] : oldestFirst.slice(FREE_LIMIT);
  return {
    mayAdd: premium || items.length < FREE_LIMIT,
    excess: premium ? 0 : Math.max(0, items.length - FREE_LIMIT + 1),
    lockedIds: new Set(extra.map(item => item.id)),
  };
}

/** A project that someone else owns. */
export function isJoined(project: Row<'project'>, {userId}: Access): boolean {
  return (
    project.shared && project.ownerId !== null && project.ownerId !== userId
  );
}

/** Archived and joined projects do not count. */
export function projectAllowance(
  projects: readonly Row<'project'>[],
  access: Access,
): Allowance {
  const counted = projects.filter(
    each => !each.deleted && !each.archived && !isJoined(each, access),
  );
  return allowance(counted, access);
}

export function filterAllowance(
  filters: readonly Row<'savedFilter'>[],
  access: Access,
): Allowance {
  return allowance(
    filters.filter(filter => !filter.deleted),
    access,
  );
}
