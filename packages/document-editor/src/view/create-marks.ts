import type { OperationOfType } from '@project-documentation/domain';
import { v4 as createId } from 'uuid';
import type { Point, Size } from '../mark-geometry';
import type { EditorCommand, EditorTool } from '../protocol';
import { clampNumber, convertToPagePoint, type VisiblePage } from './viewport';

export type Stroke = OperationOfType<'ink' | 'shape'>;
type StrokeTool = 'ink' | 'arrow' | 'rectangle' | 'ellipse';

// Sizes on screen, in CSS pixels. A mark made while zoomed into a plan is therefore as fine as the plan's detail.
const STROKE_WIDTH = 3;
const FONT_SIZE = 18;
const STAMP_SIZE: Size = { width: 220, height: 110 };
const MAX_RELATIVE_SIZE = 0.1;
const MAX_INK_POINTS = 10_000;

export function isStrokeTool(tool: EditorTool): tool is StrokeTool {
  return tool === 'ink' || tool === 'arrow' || tool === 'rectangle' || tool === 'ellipse';
}

function getRelativeSize(screenSize: number, page: VisiblePage): number {
  return Math.min(screenSize / page.box.width, MAX_RELATIVE_SIZE);
}

export function startStroke(tool: StrokeTool, color: string, page: VisiblePage, position: Point): Stroke {
  const point = convertToPagePoint(page, position);
  const fields = { id: createId(), pageIndex: page.pageIndex, color, strokeWidth: getRelativeSize(STROKE_WIDTH, page) };
  return tool === 'ink'
    ? { type: 'ink', ...fields, points: [point] }
    : { type: 'shape', ...fields, shape: tool, start: point, end: point };
}

export function extendStroke(stroke: Stroke, page: VisiblePage, position: Point): Stroke {
  const point = convertToPagePoint(page, position);
  if (stroke.type === 'shape') return { ...stroke, end: point };
  return { ...stroke, points: [...stroke.points, point].slice(0, MAX_INK_POINTS) };
}

export function startText(color: string, page: VisiblePage, position: Point): OperationOfType<'text'> {
  return {
    type: 'text',
    id: createId(),
    pageIndex: page.pageIndex,
    ...convertToPagePoint(page, { x: position.x, y: position.y - FONT_SIZE / 2 }),
    color,
    fontSize: getRelativeSize(FONT_SIZE, page),
    text: '',
  };
}

export function createStamp(
  { signerName, pngBase64, signedAt }: Extract<EditorCommand, { type: 'place-signature' }>,
  page: VisiblePage,
  position: Point,
): OperationOfType<'signature'> {
  const scale = Math.min(1, (page.box.width * 0.4) / STAMP_SIZE.width, (page.box.height * 0.4) / STAMP_SIZE.height);
  const width = (STAMP_SIZE.width * scale) / page.box.width;
  const height = (STAMP_SIZE.height * scale) / page.box.height;
  const center = convertToPagePoint(page, position);
  return {
    type: 'signature',
    id: createId(),
    pageIndex: page.pageIndex,
    x: clampNumber(center.x - width / 2, 0, 1 - width),
    y: clampNumber(center.y - height / 2, 0, 1 - height),
    width,
    height,
    signerName,
    pngBase64,
    signedAt,
  };
}
