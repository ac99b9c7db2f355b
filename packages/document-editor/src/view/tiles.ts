import type { Size } from '../mark-geometry';
import type { PageRegion } from '../pdfium';
import type { VisiblePage } from './viewport';

const TILE_SIZE = 1024;

function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: Math.max(1, Math.round(width * factor)), height: Math.max(1, Math.round(height * factor)) };
}

/** Returns the start of each tile that the range from `start` to `end` touches within a page of `pageLength`. */
function listTileStarts(start: number, end: number, pageLength: number): number[] {
  const firstIndex = Math.floor(Math.max(start, 0) / TILE_SIZE);
  const tileCount = Math.ceil(Math.min(end, pageLength) / TILE_SIZE) - firstIndex;
  return Array.from({ length: tileCount }, (_tile, index) => (firstIndex + index) * TILE_SIZE);
}

/** Returns the tiles that cover the visible part of a page with one pixel per device pixel. */
export function listSharpRegions({ pageIndex, box }: VisiblePage, container: Size, pixelRatio: number): PageRegion[] {
  const pageSize = scaleSize(box, pixelRatio);
  const xStarts = listTileStarts(-box.x * pixelRatio, (container.width - box.x) * pixelRatio, pageSize.width);
  const yStarts = listTileStarts(-box.y * pixelRatio, (container.height - box.y) * pixelRatio, pageSize.height);
  return yStarts.flatMap((y) =>
    xStarts.map((x) => ({
      pageIndex,
      pageSize,
      x,
      y,
      width: Math.min(TILE_SIZE, pageSize.width - x),
      height: Math.min(TILE_SIZE, pageSize.height - y),
    })),
  );
}

/** Returns the whole page as one tile. It is shown wherever a sharp tile is still missing. */
export function getOverviewRegion({ pageIndex, box }: VisiblePage, pixelRatio: number): PageRegion {
  const pageSize = scaleSize(box, Math.min(pixelRatio, TILE_SIZE / Math.max(box.width, box.height)));
  return { pageIndex, pageSize, x: 0, y: 0, ...pageSize };
}

export function getRegionKey({ pageIndex, pageSize, x, y }: PageRegion): string {
  return [pageIndex, pageSize.width, pageSize.height, x, y].join();
}
