import type { Point, Rectangle, Size } from '../mark-geometry';

/** The pages below each other, in document units. */
export interface DocumentLayout extends Size {
  pages: Rectangle[];
}

/** A document point is shown at `point * scale + { x, y }`, in CSS pixels. */
export interface Transform extends Point {
  scale: number;
}

/** A page that is at least partly on screen. `box` is in CSS pixels. */
export interface VisiblePage {
  pageIndex: number;
  box: Rectangle;
}

const MARGIN = 12;
const PAGE_GAP_FRACTION = 0.02;
const MAX_SCALE = 10;
const MAX_READING_WIDTH = 900;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

export function layOutPages(pageSizes: Size[]): DocumentLayout {
  const width = Math.max(...pageSizes.map((size) => size.width));
  const gap = width * PAGE_GAP_FRACTION;
  let nextY = 0;
  const pages = pageSizes.map((size) => {
    const page = { ...size, x: (width - size.width) / 2, y: nextY };
    nextY += size.height + gap;
    return page;
  });
  return { width, height: nextY - gap, pages };
}

export function getFitScale(page: Size, container: Size): number {
  const scale = Math.min((container.width - 2 * MARGIN) / page.width, (container.height - 2 * MARGIN) / page.height);
  return Math.max(scale, Number.EPSILON);
}

/** A plan or photo opens whole. A portrait PDF opens at reading width. */
export function getInitialTransform(page: Rectangle, container: Size, isPdf: boolean): Transform {
  const isTextPage = isPdf && page.height > page.width;
  const readingArea = { width: Math.min(container.width, MAX_READING_WIDTH), height: Infinity };
  return alignPageTop(page, container, getFitScale(page, isTextPage ? readingArea : container));
}

export function alignPageTop(page: Rectangle, container: Size, scale: number): Transform {
  return { scale, x: container.width / 2 - (page.x + page.width / 2) * scale, y: MARGIN - page.y * scale };
}

/** `point` is in fractions of the page. */
export function centerPoint(page: Rectangle, point: Point, container: Size, scale: number): Transform {
  return {
    scale,
    x: container.width / 2 - (page.x + point.x * page.width) * scale,
    y: container.height / 2 - (page.y + point.y * page.height) * scale,
  };
}

/** Centres the document along an axis on which it fits, and otherwise keeps its edges from entering the view. */
export function constrainTransform({ x, y, scale }: Transform, layout: Size, container: Size): Transform {
  const constrainOffset = (offset: number, freeSpace: number): number =>
    freeSpace >= 2 * MARGIN ? freeSpace / 2 : clampNumber(offset, freeSpace - MARGIN, MARGIN);
  return {
    scale,
    x: constrainOffset(x, container.width - layout.width * scale),
    y: constrainOffset(y, container.height - layout.height * scale),
  };
}

/** The document point under `origin` stays where it is. */
export function zoomTransform(transform: Transform, factor: number, origin: Point, minScale: number): Transform {
  const scale = clampNumber(transform.scale * factor, Math.min(minScale, transform.scale), MAX_SCALE);
  const ratio = scale / transform.scale;
  return { scale, x: origin.x - (origin.x - transform.x) * ratio, y: origin.y - (origin.y - transform.y) * ratio };
}

export function listVisiblePages(
  { pages }: DocumentLayout,
  { x, y, scale }: Transform,
  container: Size,
): VisiblePage[] {
  return pages.flatMap((page, pageIndex) => {
    const top = page.y * scale + y;
    const height = page.height * scale;
    if (top >= container.height || top + height <= 0) return [];
    return { pageIndex, box: { x: page.x * scale + x, y: top, width: page.width * scale, height } };
  });
}

/** The page with the largest visible height. */
export function findCurrentPage(visiblePages: VisiblePage[], container: Size): VisiblePage | undefined {
  const getVisibleHeight = ({ box }: VisiblePage): number =>
    Math.round(Math.min(box.y + box.height, container.height) - Math.max(box.y, 0));
  return [...visiblePages].sort((first, second) => getVisibleHeight(second) - getVisibleHeight(first))[0];
}

export function findPageAt(visiblePages: VisiblePage[], { x, y }: Point): VisiblePage | undefined {
  return visiblePages.find(({ box }) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height);
}

/** Converts a position on screen to fractions of a page. A position outside it gives the nearest point of its edge. */
export function convertToPagePoint({ box }: VisiblePage, position: Point): Point {
  const toFraction = (value: number): number => Number(clampNumber(value, 0, 1).toFixed(5));
  return { x: toFraction((position.x - box.x) / box.width), y: toFraction((position.y - box.y) / box.height) };
}
