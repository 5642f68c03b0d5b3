export type EquipmentFailure =
  /** The equipment is known to be unreachable. Nothing was transmitted. */
  | 'offline'
  /** The request's deadline passed. Nothing was transmitted. */
  | 'deadlineExceeded'
  /** The request was transmitted and its effect was not observed. */
  | 'unconfirmed'
  /** The controller did not accept its relock, so no opening was transmitted. */
  | 'relockUnavailable'
  | 'cardNumberUnsupported'
  | 'pinUnsupported'
  | 'cardMemoryFull'
  | 'scheduleMemoryFull';

export class EquipmentError extends Error {
  constructor(
    readonly failure: EquipmentFailure,
    message: string,
  ) {
    super(message);
  }
}
