import type { Rectangle, Size } from '@project-documentation/document-editor';

export type MatrixValues = [number, number, number, number, number, number];

/** A coordinate system whose origin is the bottom left corner of a page or widget as the reader sees it. */
export interface UprightSpace extends Size {
  /** Maps this space to the unrotated PDF coordinates. */
  matrix: MatrixValues;
}

/** `rotation` is a page's /Rotate or a widget's /MK /R, in degrees. */
export function getUprightSpace({ x, y, width, height }: Rectangle, rotation: number): UprightSpace {
  switch (rotation) {
    case 90:
      return { width: height, height: width, matrix: [0, 1, -1, 0, x + width, y] };
    case 180:
      return { width, height, matrix: [-1, 0, 0, -1, x + width, y + height] };
    case 270:
      return { width: height, height: width, matrix: [0, -1, 1, 0, x, y + height] };
    default:
      return { width, height, matrix: [1, 0, 0, 1, x, y] };
  }
}
