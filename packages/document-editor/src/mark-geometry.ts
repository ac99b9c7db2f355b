import {
  ANNOTATION_DEFAULTS,
  isAnnotation,
  type EditOperation,
  type Language,
  type OperationOfType,
} from '@project-documentation/domain';
import { formatDateTime } from '@project-documentation/translations';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;
export type Mark = OperationOfType<'ink' | 'shape' | 'text' | 'signature'>;

export interface StampLocale {
  language: Language;
  timeZone: string;
}

/** An SVG path command with its absolute coordinates. */
export interface PathSegment {
  command: 'M' | 'L' | 'C';
  points: Point[];
}

/** Coordinates are in the unit of the page size, from the displayed page's top left corner. */
export type Primitive =
  | { type: 'path'; segments: PathSegment[]; color: string; strokeWidth: number }
  | { type: 'text'; baselineStart: Point; text: string; color: string; fontSize: number }
  /** The image keeps its aspect ratio and is centred in the box. */
  | { type: 'image'; box: Rectangle; pngBase64: string };

export const LINE_HEIGHT = 1.2;
/** From the top of a line to its baseline, in em. */
export const BASELINE_OFFSET = 0.94;
/** An upper estimate of a name's average character width, in em. */
const CHARACTER_WIDTH = 0.62;
const STAMP_COLOR = '#14181F';
const ARROW_HEAD_ANGLE = Math.PI / 7;
/** The distance of the control points that make a cubic curve approximate a quarter circle. */
const KAPPA = 0.5523;

export function isMark(operation: EditOperation): operation is Mark {
  return isAnnotation(operation) || operation.type === 'signature';
}

function scalePoint(point: Point, page: Size): Point {
  return { x: point.x * page.width, y: point.y * page.height };
}

/** The line to the first point makes a single point a dot. */
function buildPolyline(points: Point[]): PathSegment[] {
  return [
    { command: 'M', points: points.slice(0, 1) },
    ...points.map((point): PathSegment => ({ command: 'L', points: [point] })),
  ];
}

function buildArrow(start: Point, end: Point, strokeWidth: number): PathSegment[] {
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const headLength = Math.min(strokeWidth * 6, Math.hypot(end.x - start.x, end.y - start.y));
  const getHeadPoint = (angle: number): Point => ({
    x: end.x - headLength * Math.cos(direction + angle),
    y: end.y - headLength * Math.sin(direction + angle),
  });
  return [
    ...buildPolyline([start, end]),
    ...buildPolyline([getHeadPoint(ARROW_HEAD_ANGLE), end, getHeadPoint(-ARROW_HEAD_ANGLE)]),
  ];
}

function buildEllipse(start: Point, end: Point): PathSegment[] {
  const getPoint = (unitX: number, unitY: number): Point => ({
    x: (start.x + end.x + unitX * (end.x - start.x)) / 2,
    y: (start.y + end.y + unitY * (end.y - start.y)) / 2,
  });
  return [
    { command: 'M', points: [getPoint(1, 0)] },
    { command: 'C', points: [getPoint(1, KAPPA), getPoint(KAPPA, 1), getPoint(0, 1)] },
    { command: 'C', points: [getPoint(-KAPPA, 1), getPoint(-1, KAPPA), getPoint(-1, 0)] },
    { command: 'C', points: [getPoint(-1, -KAPPA), getPoint(-KAPPA, -1), getPoint(0, -1)] },
    { command: 'C', points: [getPoint(KAPPA, -1), getPoint(1, -KAPPA), getPoint(1, 0)] },
  ];
}

function buildSegments(mark: OperationOfType<'ink' | 'shape'>, page: Size, strokeWidth: number): PathSegment[] {
  if (mark.type === 'ink') return buildPolyline(mark.points.map((point) => scalePoint(point, page)));
  const start = scalePoint(mark.start, page);
  const end = scalePoint(mark.end, page);
  if (mark.shape === 'arrow') return buildArrow(start, end, strokeWidth);
  if (mark.shape === 'ellipse') return buildEllipse(start, end);
  return buildPolyline([start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }, start]);
}

function buildTextLines(lines: string[], topLeft: Point, fontSize: number, color: string): Primitive[] {
  return lines.map((text, index) => ({
    type: 'text',
    baselineStart: { x: topLeft.x, y: topLeft.y + fontSize * (BASELINE_OFFSET + index * LINE_HEIGHT) },
    text,
    color,
    fontSize,
  }));
}

/** A stamp is the signature above a rule, with the signer's name and the time below. All of it lies in its box. */
function buildStamp(mark: OperationOfType<'signature'>, page: Size, locale: StampLocale): Primitive[] {
  const { x, y } = scalePoint(mark, page);
  const width = mark.width * page.width;
  const height = mark.height * page.height;
  const lines = [mark.signerName];
  if (mark.signedAt) lines.push(formatDateTime(mark.signedAt, locale.language, locale.timeZone));
  const fontSize = Math.min(height * 0.13, ...lines.map((line) => width / (line.length * CHARACTER_WIDTH)));
  const captionY = y + height - lines.length * fontSize * LINE_HEIGHT;
  const ruleY = captionY - fontSize / 4;
  const rule = buildPolyline([
    { x, y: ruleY },
    { x: x + width, y: ruleY },
  ]);
  return [
    { type: 'image', box: { x, y, width, height: ruleY - y }, pngBase64: mark.pngBase64 },
    { type: 'path', segments: rule, color: STAMP_COLOR, strokeWidth: fontSize / 20 },
    ...buildTextLines(lines, { x, y: captionY }, fontSize, STAMP_COLOR),
  ];
}

/** The one definition of how a mark looks. The editor draws the result as SVG, and the server as PDF content. */
export function buildPrimitives(mark: Mark, page: Size, locale: StampLocale): Primitive[] {
  if (mark.type === 'signature') return buildStamp(mark, page, locale);
  const color = mark.color ?? ANNOTATION_DEFAULTS.color;
  if (mark.type === 'text') {
    const fontSize = (mark.fontSize ?? ANNOTATION_DEFAULTS.fontSize) * page.width;
    return buildTextLines(mark.text.split('\n'), scalePoint(mark, page), fontSize, color);
  }
  const strokeWidth = (mark.strokeWidth ?? ANNOTATION_DEFAULTS.strokeWidth) * page.width;
  return [{ type: 'path', segments: buildSegments(mark, page, strokeWidth), color, strokeWidth }];
}

export function getBoundingBox(points: Point[]): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** The width of a text is estimated. */
export function getPrimitiveBounds(primitive: Primitive): Rectangle {
  if (primitive.type === 'image') return primitive.box;
  if (primitive.type === 'path') return getBoundingBox(primitive.segments.flatMap(({ points }) => points));
  const { baselineStart, fontSize, text } = primitive;
  return {
    x: baselineStart.x,
    y: baselineStart.y - fontSize * BASELINE_OFFSET,
    width: text.length * fontSize * CHARACTER_WIDTH,
    height: fontSize * LINE_HEIGHT,
  };
}

export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

/** The largest font size for a PDF form field. Both values are in points. */
export function getFieldFontSize(fieldHeight: number): number {
  return Math.min(10, fieldHeight / LINE_HEIGHT);
}
