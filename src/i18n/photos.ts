/** Positions count from 1. */
export const photoText = {
  numbered: (position: number, count: number) => `Photo ${position} of ${count}`,
  show: (position: number) => `Show photo ${position}`,
  enlarge: (position: number) => `Enlarge photo ${position}`,
  remove: (position: number) => `Remove photo ${position}`,
  showField: (field: string) => `Show the ${field.toLowerCase()} on the photo`,
  outline: 'Outline on the photo',
  previous: 'Previous photo',
  next: 'Next photo',
  removed: 'Photos removed after export',
  removedBody: (when: string) => `Removed ${when}. The raw text and history are kept.`,
};
