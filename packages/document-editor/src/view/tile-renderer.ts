import type { Size } from '../mark-geometry';
import type { PageRegion } from '../pdfium';
import type { RenderRegion } from './open-document';
import { getOverviewRegion, getRegionKey, listSharpRegions } from './tiles';
import type { VisiblePage } from './viewport';

/** Higher ratios exhaust a phone WebView's memory without a visible gain. */
const MAX_PIXEL_RATIO = 2;
/** Tiles kept beside those that the view needs. Each takes up to 4 MB. */
const MAX_SPARE_TILES = 12;
/** While the zoom changes more often than this, the existing tiles are scaled and no new one is rendered. */
const ZOOM_DEBOUNCE_MS = 100;

export interface TileRenderer {
  showPages(pages: VisiblePage[], container: Size): void;
  dispose(): void;
}

/** Draws the visible pages onto a canvas of the container's size, and renders missing tiles one at a time. */
export function createTileRenderer(
  canvas: HTMLCanvasElement,
  renderRegion: RenderRegion,
  onRendered: () => void,
): TileRenderer {
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  /** `bitmap` is null for a region that failed to render, so that it is not requested forever. */
  const tilesByKey = new Map<string, { region: PageRegion; bitmap: ImageBitmap | null }>();
  let view = { pages: [] as VisiblePage[], container: { width: 0, height: 0 }, pixelRatio: 1 };
  let zoomTimer: ReturnType<typeof setTimeout> | undefined;
  let isRendering = false;
  let isDisposed = false;

  const isMissing = (region: PageRegion): boolean => !tilesByKey.has(getRegionKey(region));
  const listVisibleRegions = (): PageRegion[] =>
    view.pages.flatMap((page) => listSharpRegions(page, view.container, view.pixelRatio));
  const listRequiredRegions = (): PageRegion[] => [
    ...listVisibleRegions(),
    ...view.pages.map((page) => getOverviewRegion(page, view.pixelRatio)),
  ];

  function drawPage({ pageIndex, box }: VisiblePage): void {
    const [left = 0, top = 0, width = 0, height = 0] = [box.x, box.y, box.width, box.height].map((length) =>
      Math.round(length * view.pixelRatio),
    );
    const getDrawOrder = ({ pageSize }: PageRegion): number =>
      pageSize.width === width ? Number.MAX_VALUE : pageSize.width;
    const tiles = [...tilesByKey.values()]
      .filter(({ region }) => region.pageIndex === pageIndex)
      .sort((first, second) => getDrawOrder(first.region) - getDrawOrder(second.region));

    context.fillStyle = 'white';
    context.fillRect(left, top, width, height);
    for (const { region, bitmap } of tiles) {
      if (!bitmap) continue;
      const scale = width / region.pageSize.width;
      context.drawImage(
        bitmap,
        left + region.x * scale,
        top + region.y * scale,
        region.width * scale,
        region.height * scale,
      );
    }
  }

  function drawPages(): void {
    context.clearRect(0, 0, canvas.width, canvas.height);
    view.pages.forEach(drawPage);
  }

  function evictTiles(): void {
    const requiredKeys = new Set(listRequiredRegions().map(getRegionKey));
    const spareKeys = [...tilesByKey.keys()].filter((key) => !requiredKeys.has(key));
    for (const key of spareKeys.slice(0, -MAX_SPARE_TILES)) {
      tilesByKey.get(key)?.bitmap?.close();
      tilesByKey.delete(key);
    }
  }

  async function renderMissingTiles(): Promise<void> {
    const region = listRequiredRegions().find(isMissing);
    if (!region || isRendering || zoomTimer) return;
    const wasSharp = !listVisibleRegions().some(isMissing);
    isRendering = true;
    const bitmap = await renderRegion(region).catch(() => null);
    isRendering = false;
    if (isDisposed) return bitmap?.close();
    tilesByKey.set(getRegionKey(region), { region, bitmap });
    void renderMissingTiles();
    evictTiles();
    drawPages();
    if (!wasSharp && !listVisibleRegions().some(isMissing)) onRendered();
  }

  function deferRendering(): void {
    clearTimeout(zoomTimer);
    zoomTimer = setTimeout(() => {
      zoomTimer = undefined;
      void renderMissingTiles();
    }, ZOOM_DEBOUNCE_MS);
  }

  return {
    showPages(pages, container) {
      const isZooming = pages.some(({ pageIndex, box }) =>
        view.pages.some((previous) => previous.pageIndex === pageIndex && previous.box.width !== box.width),
      );
      view = { pages, container, pixelRatio: Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO) };
      const width = Math.round(container.width * view.pixelRatio);
      const height = Math.round(container.height * view.pixelRatio);
      if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
      void renderMissingTiles();
      if (isZooming) deferRendering();
      drawPages();
    },

    dispose() {
      isDisposed = true;
      clearTimeout(zoomTimer);
      tilesByKey.forEach(({ bitmap }) => bitmap?.close());
    },
  };
}
