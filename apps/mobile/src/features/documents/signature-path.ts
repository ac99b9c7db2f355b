export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];

export const STROKE_WIDTH = 3;

/** SVG path data that curves through the midpoints between samples. A stroke of one point is a dot. */
export function buildSignaturePath(strokes: Stroke[]): string {
  return strokes
    .flatMap((stroke) =>
      stroke.map(({ x, y }, index) => {
        const next = stroke[index + 1] ?? { x, y };
        return index === 0 ? `M${x} ${y} l0.1 0` : `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
      }),
    )
    .join(' ');
}

/** The smallest rectangle that holds all ink. */
export function getSignatureBounds(strokes: Stroke[]): Point & { width: number; height: number } {
  const points = strokes.flat();
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues) - STROKE_WIDTH;
  const y = Math.min(...yValues) - STROKE_WIDTH;
  return { x, y, width: Math.max(...xValues) + STROKE_WIDTH - x, height: Math.max(...yValues) + STROKE_WIDTH - y };
}
