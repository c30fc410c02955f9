import * as fc from 'fast-check';

import { matchesOf } from '../matches';

test('it finds what matchAll finds, apart from empty matches', () => {
  const patterns = fc.constantFrom(/\d+/g, /a*/g, /\p{L}*/gu, /(?<=1)a?/g);
  const texts = fc.string({ unit: fc.constantFrom('a', '1', ' ', '𝛂', '🧪') });
  const agrees = (pattern, text) => {
    expect(matchesOf(pattern, text)).toEqual(
      [...text.matchAll(pattern)].filter(([found]) => found),
    );
  };
  fc.assert(fc.property(patterns, texts, agrees), { seed: 3 });
});
