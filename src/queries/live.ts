/** What a query gives a screen. */
export interface Live<T> {
  /** The latest result, which is the previous key's until `current`. */
  data: T | undefined;
  current: boolean;
  failed: boolean;
  retry(): void;
}
