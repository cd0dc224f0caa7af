/** The way to the widgets and the watch. */
export interface CompanionLink {
  publish(snapshot: string): Promise<void>;
  /** The ticks that a watch still holds, also those sent to a closed app. */
  pendingTicks(): Promise<string[]>;
  /** Ticks that a watch sends while the app runs. */
  onTick(listener: (tick: string) => void): void;
  /** Tells an open watch app at once that a tick is stored. */
  sendReceipt(tickId: string): void;
}
