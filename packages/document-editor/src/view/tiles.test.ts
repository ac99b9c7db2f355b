import { assert, integer, property, record } from 'fast-check';
import { expect, it } from 'vitest';
import { listSharpRegions } from './tiles';

const CONTAINER = { width: 1_280, height: 800 };
const PIXEL_RATIO = 2;

it('covers each visible point of a zoomed page with exactly one tile', () => {
  const offset = integer({ min: -8_000, max: 0 });
  const point = record({ x: integer({ min: 0, max: 1_279 }), y: integer({ min: 0, max: 799 }) });
  assert(
    property(offset, offset, point, (x, y, screenPoint) => {
      const regions = listSharpRegions(
        { pageIndex: 0, box: { x, y, width: 9_280, height: 8_800 } },
        CONTAINER,
        PIXEL_RATIO,
      );
      const pixelX = (screenPoint.x - x) * PIXEL_RATIO;
      const pixelY = (screenPoint.y - y) * PIXEL_RATIO;

      expect(
        regions.filter(
          (tile) =>
            pixelX >= tile.x && pixelX < tile.x + tile.width && pixelY >= tile.y && pixelY < tile.y + tile.height,
        ),
      ).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
