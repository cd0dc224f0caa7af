import {createContext, type ReactNode} from 'react';

/** What a `Sheet` hands to the host to draw. */
export interface ShownSheet {
  title: string;
  content: ReactNode;
  /** Its screen is under another, so it waits out of sight. */
  hidden: boolean;
  onClose(): void;
  onError(error: unknown): void;
}

interface Sheets {
  show(id: string, sheet: ShownSheet): void;
  close(id: string): void;
}

export const SheetsContext = createContext<Sheets | null>(null);

/** True under an open sheet, and in one that is sliding out. */
export const CoveredContext = createContext(false);

/** True in a sheet that is sliding out, which takes its own sheets along. */
export const ClosingContext = createContext(false);
