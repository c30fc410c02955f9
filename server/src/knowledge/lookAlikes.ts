/** Characters that many typefaces draw alike, so that even a confident reading may swap them. */
export const TWIN_CHARACTERS = ['0Oo', '1Iil|!'];

/** Characters that small, worn or blurred print turns into one another. */
export const SIMILAR_CHARACTERS = [
  ...TWIN_CHARACTERS,
  '0ODQ',
  '5Ss',
  '8B',
  '2Zz',
  '6G',
  '7T',
  '4A',
];

/** The same for the letters of words, in either case. */
export const SIMILAR_LETTERS = ['aceo0', 'hmnuw', 'vy', 'gq'];

/** Letters so narrow that blurred print swaps them or loses them altogether. */
export const THIN_LETTERS = 'fijlrt1';
