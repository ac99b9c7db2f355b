import { pinColors } from '@project-documentation/design-tokens';
import type { Pin } from '@project-documentation/domain';
import sharp, { type Sharp } from 'sharp';
import { groupRows } from '../../database/queries';
import { readFileSource, type FileSource } from '../media/file-source';
import { openImage } from '../media/open-image';
import { renderPdfPage, usePdf } from '../media/pdfium';

const EXCERPT_WIDTH = 800;
const EXCERPT_HEIGHT = 600;
/** A page is rendered at 1.5 pixels per point within these bounds, so an excerpt shows about 19 cm of the paper. */
const PAGE_PIXELS = { min: 1_600, max: 5_000 };

export interface Marker extends Pin {
  memoId: string;
  status: keyof typeof pinColors;
}

async function cropExcerpts(page: Sharp, markers: Marker[]): Promise<[memoId: string, jpeg: Uint8Array][]> {
  const { data, info } = await page.flatten({ background: 'white' }).raw().toBuffer({ resolveWithObject: true });
  const [width, height] = [Math.min(EXCERPT_WIDTH, info.width), Math.min(EXCERPT_HEIGHT, info.height)];
  const getStart = (center: number, size: number, pageSize: number): number =>
    Math.round(Math.min(Math.max(center - size / 2, 0), pageSize - size));

  const excerpts: [string, Uint8Array][] = [];
  for (const marker of markers) {
    const [x, y] = [marker.x * info.width, marker.y * info.height];
    const [left, top] = [getStart(x, width, info.width), getStart(y, height, info.height)];
    const svg = `<svg width="${width}" height="${height}"><g transform="translate(${x - left} ${y - top})" fill="${pinColors[marker.status]}">
      <circle r="48" opacity="0.2"/><circle r="18" stroke="white" stroke-width="5"/></g></svg>`;
    const excerpt = sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } }).extract({
      left,
      top,
      width,
      height,
    });
    excerpts.push([
      marker.memoId,
      await excerpt
        .composite([{ input: Buffer.from(svg) }])
        .jpeg({ quality: 85 })
        .toBuffer(),
    ]);
  }
  return excerpts;
}

/** Returns a JPEG for each marker by its memoId. A marker on a page that the plan no longer has gets none. */
export async function renderPlanExcerpts({
  file,
  isPdf,
  markers,
}: {
  file: FileSource;
  isPdf: boolean;
  markers: Marker[];
}): Promise<Map<string, Uint8Array>> {
  if (!isPdf)
    return new Map(
      await cropExcerpts((await openImage(file)).resize(PAGE_PIXELS.min, PAGE_PIXELS.min, { fit: 'inside' }), markers),
    );

  return usePdf(await readFileSource(file), async (pdf) => {
    const excerpts = [];
    for (const [pageIndex, pageMarkers] of groupRows(markers, (marker) => marker.pageIndex)) {
      const page = pdf.document.pages[pageIndex];
      if (!page) continue;
      const size = Math.min(
        Math.max(Math.max(page.size.width, page.size.height) * 1.5, PAGE_PIXELS.min),
        PAGE_PIXELS.max,
      );
      excerpts.push(...(await cropExcerpts(await renderPdfPage(pdf, page, size), pageMarkers)));
    }
    return new Map(excerpts);
  });
}
