export type SmartCaseFailure =
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'locationOff'
  | 'unsupported'
  | 'unreachable'
  | 'malformedPacket'
  | 'saveFailed';

export class SmartCaseError extends Error {
  readonly failure: SmartCaseFailure;

  constructor(failure: SmartCaseFailure, message: string) {
    super(message);
    this.name = 'SmartCaseError';
    this.failure = failure;
  }
}

export function getFailure(error: unknown): SmartCaseFailure {
  return error instanceof SmartCaseError ? error.failure : 'unreachable';
}
