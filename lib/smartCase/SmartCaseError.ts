export type SmartCaseFailure =
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'locationOff'
  | 'unsupported'
  | 'unreachable'
  | 'malformedPacket';

export class SmartCaseError extends Error {
  readonly failure: SmartCaseFailure;

  constructor(failure: SmartCaseFailure, message: string) {
    super(message);
    this.name = 'SmartCaseError';
    this.failure = failure;
  }
}
