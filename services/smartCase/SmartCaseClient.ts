import type { CaseDevice, CaseEvent, CaseLog } from '@/lib/smartCase/types';

export interface ConnectionListeners {
  onOpened(): void;
  /** Called when the link drops, but not after `disconnect` or `unpair`. */
  onDisconnected(): void;
}

/** Holds at most one connection. A method that fails rejects with a `SmartCaseError`. */
export interface SmartCaseClient {
  /** Asks for the Bluetooth permissions, then returns the cases in range, nearest first. */
  scan(): Promise<CaseDevice[]>;
  /** Bonds on the first connection, and sets the case's clock on every connection. */
  connect(deviceId: string, listeners: ConnectionListeners): Promise<void>;
  readLog(): Promise<CaseLog>;
  /** Deletes `event` from the case. */
  acknowledge(event: CaseEvent): Promise<void>;
  /** Never rejects. */
  disconnect(): Promise<void>;
  /** Tells a connected case to delete its bond and its log, then disconnects. Never rejects. */
  unpair(): Promise<void>;
  openAppSettings(): Promise<void>;
}
