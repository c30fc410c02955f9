export type ExtractionFailure = 'timedOut' | 'busy' | 'unreadable';

/** The words that a failed scan keeps as its `errorMessage`. */
export type FailureWording = Record<ExtractionFailure, string>;
