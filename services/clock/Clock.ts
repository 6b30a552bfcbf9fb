export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNow(): number;
  getTimeZone(): string;
  /** Calls `listener` whenever the minute or the zone changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
