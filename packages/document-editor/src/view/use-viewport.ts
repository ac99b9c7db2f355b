import { useLayoutEffect, useMemo, useState, type RefObject } from 'react';
import type { Point, Rectangle, Size } from '../mark-geometry';
import type { DocumentPoint } from '../protocol';
import type { OpenDocument } from './open-document';
import {
  alignPageTop,
  centerPoint,
  constrainTransform,
  findCurrentPage,
  getFitScale,
  getInitialTransform,
  layOutPages,
  listVisiblePages,
  zoomTransform,
  type Transform,
  type VisiblePage,
} from './viewport';

const EMPTY_PAGE: Rectangle = { x: 0, y: 0, width: 1, height: 1 };
/** How much larger than the whole page the excerpt around a pin is shown. */
const EXCERPT_ZOOM = 3;

export interface Viewport {
  size: Size;
  center: Point;
  visiblePages: VisiblePage[];
  currentPage: VisiblePage | undefined;
  panBy(offset: Point): void;
  zoomBy(factor: number, origin: Point): void;
  goToPage(pageIndex: number): void;
  fitPage(): void;
  /** Never zooms out. `minScale` is in CSS pixels per document unit. */
  focusPoint(point: DocumentPoint, minScale?: number): void;
}

function useElementSize(elementRef: RefObject<HTMLElement | null>): Size {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const observer = new ResizeObserver(() => setSize({ width: element.clientWidth, height: element.clientHeight }));
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);
  return size;
}

export function useViewport(containerRef: RefObject<HTMLElement | null>, document: OpenDocument): Viewport {
  const size = useElementSize(containerRef);
  const layout = useMemo(() => layOutPages(document.pageSizes), [document]);
  // Null until the user moves the view, so that the initial fit follows the container's size.
  const [movedTransform, setMovedTransform] = useState<Transform | null>(null);

  const getPage = (pageIndex = 0): Rectangle => layout.pages[pageIndex] ?? EMPTY_PAGE;
  const resolveTransform = (transform: Transform | null): Transform =>
    constrainTransform(transform ?? getInitialTransform(getPage(), size, !document.imageUrl), layout, size);
  const updateTransform = (update: (transform: Transform) => Transform): void =>
    setMovedTransform((previous) => update(resolveTransform(previous)));

  const { x, y, scale } = resolveTransform(movedTransform);
  const visiblePages = useMemo(
    () => (size.width > 0 ? listVisiblePages(layout, { x, y, scale }, size) : []),
    [layout, x, y, scale, size],
  );
  const currentPage = findCurrentPage(visiblePages, size);
  const fitScale = getFitScale(getPage(currentPage?.pageIndex), size);

  return {
    size,
    center: { x: size.width / 2, y: size.height / 2 },
    visiblePages,
    currentPage,
    panBy: (offset) =>
      updateTransform((previous) => ({ ...previous, x: previous.x + offset.x, y: previous.y + offset.y })),
    zoomBy: (factor, origin) => updateTransform((previous) => zoomTransform(previous, factor, origin, fitScale)),
    goToPage: (pageIndex) => updateTransform((previous) => alignPageTop(getPage(pageIndex), size, previous.scale)),
    fitPage: () => setMovedTransform(alignPageTop(getPage(currentPage?.pageIndex), size, fitScale)),
    focusPoint(point, minScale = getFitScale(getPage(point.pageIndex), size) * EXCERPT_ZOOM) {
      updateTransform((previous) =>
        centerPoint(getPage(point.pageIndex), point, size, Math.max(previous.scale, minScale)),
      );
    },
  };
}
