export type WriteErrorCode = 'entitlement_expired' | 'consent_locked' | 'record_deleted' | 'invalid_record';

/** A write that a rule refused. Storage failures keep their own error type. */
export class WriteError extends Error {
  constructor(
    readonly code: WriteErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'WriteError';
  }
}
