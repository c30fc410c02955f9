import { shrinkSteps } from '../shrinkSteps';

test.each([
  [640, []],
  [2048, []],
  [4032, [2048]],
  [8000, [4096, 2048]],
  [9000, [8192, 4096, 2048]],
])('an edge of %i comes down to at most 2048 through %j', (length, steps) => {
  expect(shrinkSteps(length, 2048)).toEqual(steps);
});
