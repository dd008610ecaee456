import fc from 'fast-check';

import { getCropArea, IDENTITY_TRANSFORM } from '@/features/images/imageGeometry';

const FRAME = { width: 320, height: 180 };
const SQUARE_IMAGE = { width: 1600, height: 1600 };

it('crops the center of an image that was not moved', () => {
  expect(getCropArea(SQUARE_IMAGE, FRAME, IDENTITY_TRANSFORM)).toEqual({
    originX: 0,
    originY: 350,
    width: 1600,
    height: 900,
  });
});

it('crops the top left corner of a zoomed image that was dragged down and right', () => {
  expect(getCropArea(SQUARE_IMAGE, FRAME, { scale: 2, x: 160, y: 230 })).toEqual({
    originX: 0,
    originY: 0,
    width: 800,
    height: 450,
  });
});

it('never crops outside the image', () => {
  const dimension = fc.integer({ min: 1, max: 9000 });
  const offset = fc.integer({ min: -5000, max: 5000 });
  const property = fc.property(
    fc.record({ width: dimension, height: dimension }),
    fc.record({ scale: fc.double({ min: 1, max: 5, noNaN: true }), x: offset, y: offset }),
    (image, transform) => {
      const { originX, originY, width, height } = getCropArea(image, FRAME, transform);
      const margins = [
        originX,
        originY,
        image.width - originX - width,
        image.height - originY - height,
      ];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
