export type ExtractionFailure =
  | 'timedOut'
  | 'busy'
  | 'unreadable'
  | 'unreachable'
  | 'notAllowed'
  | 'serviceFault'
  | 'requestRefused'
  | 'wrongPhotoCount'
  | 'photoDamaged'
  | 'photoTooLarge'
  | 'photoMissing'
  | 'interrupted'
  | 'storageFull'
  | 'notStored';

/** The words that a failed scan keeps as its `errorMessage`. */
export type FailureWording = Record<ExtractionFailure, string>;

export class ExtractionError extends Error {
  readonly failure: ExtractionFailure;

  constructor(failure: ExtractionFailure) {
    super(failure);
    this.failure = failure;
  }
}
