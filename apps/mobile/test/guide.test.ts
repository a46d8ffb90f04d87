import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getGuideCrop } from '../lib/scanner/guide';

it('maps the guide through a preview that crops the sides of the photo', () => {
  expect(getGuideCrop({ width: 300, height: 600 }, { width: 3000, height: 4000 })).toEqual({
    originX: 640,
    originY: 1535,
    width: 1720,
    height: 930,
  });
});

it('keeps the crop inside the photo for any sizes', () => {
  const sizeArbitrary = fc.record({
    width: fc.integer({ min: 100, max: 5000 }),
    height: fc.integer({ min: 100, max: 5000 }),
  });
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (preview, photo) => {
      const { originX, originY, width, height } = getGuideCrop(preview, photo);
      expect(
        Math.min(originX, originY, photo.width - originX - width, photo.height - originY - height),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});
