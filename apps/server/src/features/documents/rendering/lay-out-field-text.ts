import { layoutText, type EmbeddedFont } from '@libpdf/core';
import {
  BASELINE_OFFSET,
  getFieldFontSize,
  LINE_HEIGHT,
  type Point,
  type Size,
} from '@project-documentation/document-editor';

const PADDING = 2;
const SHRINK_FACTOR = 0.92;
const MIN_FONT_SIZE = 0.5;

export interface FieldFormat {
  isMultiline?: boolean;
  /** Set for a comb field, which has one cell per character. */
  cellCount?: number;
  /** 0 is left, 1 centred and 2 right. */
  alignment?: number;
}

interface FieldLayout {
  fontSize: number;
  runs: { text: string; baselineStart: Point }[];
}

/** Shrinks the font until the whole text fits, because a field clips what overflows. */
function fitLines(
  font: EmbeddedFont,
  text: string,
  box: Size,
  isMultiline: boolean,
): { fontSize: number; lines: string[] } {
  const maxWidth = box.width - 2 * PADDING;
  for (let fontSize = getFieldFontSize(box.height); ; fontSize *= SHRINK_FACTOR) {
    const lines = isMultiline
      ? layoutText(text, font, fontSize, maxWidth, fontSize).lines.map((line) => line.text)
      : [text.replaceAll('\n', ' ')];
    const fitsHeight = lines.length <= 1 || lines.length * fontSize * LINE_HEIGHT <= box.height;
    const fitsWidth = lines.every((line) => font.widthOfTextAtSize(line, fontSize) <= maxWidth);
    if ((fitsHeight && fitsWidth) || fontSize < MIN_FONT_SIZE) return { fontSize, lines };
  }
}

/** Positions a field's text in its box. The y axis points up. */
export function layOutFieldText(
  font: EmbeddedFont,
  text: string,
  box: Size,
  { isMultiline = false, cellCount, alignment = 0 }: FieldFormat,
): FieldLayout {
  const { fontSize, lines } = fitLines(font, text, box, isMultiline);
  const freeHeight = box.height - lines.length * fontSize * LINE_HEIGHT;
  const topMargin = isMultiline ? Math.min(PADDING, freeHeight / 2) : freeHeight / 2;
  const firstBaseline = box.height - topMargin - fontSize * BASELINE_OFFSET;

  if (cellCount && text.length <= cellCount) {
    const runs = Array.from(text, (character, index) => {
      const x = ((index + 0.5) * box.width) / cellCount - font.widthOfTextAtSize(character, fontSize) / 2;
      return { text: character, baselineStart: { x, y: firstBaseline } };
    });
    return { fontSize, runs };
  }
  const runs = lines.map((line, index) => {
    const x = PADDING + ((box.width - 2 * PADDING - font.widthOfTextAtSize(line, fontSize)) * alignment) / 2;
    return { text: line, baselineStart: { x, y: firstBaseline - index * fontSize * LINE_HEIGHT } };
  });
  return { fontSize, runs };
}
