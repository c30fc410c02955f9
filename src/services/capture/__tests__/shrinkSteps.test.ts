import { shrinkSteps } from '../shrinkSteps';

test.each([
  ['640×480', ''],
  ['2048×1536', ''],
  ['4032×3024', '2048×1536'],
  ['6000×8000', '3072×4096 1536×2048'],
  ['9000×2', '8192×2 4096×1 2048×1'],
])('%s reaches a long edge of at most 2048 through [%s]', (size, steps) => {
  const [width, height] = size.split('×').map(Number);
  const sizes = shrinkSteps({ width, height }, 2048).map((step) => `${step.width}×${step.height}`);
  expect(sizes.join(' ')).toBe(steps);
});
