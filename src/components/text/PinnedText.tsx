import {createContext, type ReactNode} from 'react';

/** The most that the phone's text size may enlarge a text by. */
export const TextLimitContext = createContext<number | undefined>(undefined);

const PINNED_LIMIT = 1.3;

/**
 * For a bar that does not scroll. Its text grows only a little with the phone's
 * setting, or the bars would leave the content no room.
 */
export function PinnedText({children}: {children: ReactNode}) {
  return <TextLimitContext value={PINNED_LIMIT}>{children}</TextLimitContext>;
}
