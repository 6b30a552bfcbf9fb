export interface BackgroundTask {
  /** Asks the OS to call `handler` periodically. Call it while the entry file is evaluated. */
  register(handler: () => Promise<void>): Promise<void>;
}
