import type {CompanionLink} from './companionLink';

/** A browser has neither widget nor watch. */
export const openCompanionLink = (): CompanionLink | null => null;

export function onWatchCall(_task: () => Promise<void>) {}
