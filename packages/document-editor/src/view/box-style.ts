import type { CSSProperties } from 'react';
import type { Point, Rectangle } from '../mark-geometry';

/** Positions an element on its page, from fractions of the page. */
export function getPointStyle({ x, y }: Point): CSSProperties {
  return { left: `${x * 100}%`, top: `${y * 100}%` };
}

export function getBoxStyle(box: Rectangle): CSSProperties {
  return { ...getPointStyle(box), width: `${box.width * 100}%`, height: `${box.height * 100}%` };
}
