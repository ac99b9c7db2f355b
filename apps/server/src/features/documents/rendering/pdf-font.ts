import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { ops, PdfString, type EmbeddedFont, type PDF } from '@libpdf/core';
import type { Point } from '@project-documentation/document-editor';

export type Operator = ReturnType<typeof ops.stroke>;

interface TextStyle {
  font: EmbeddedFont;
  /** The font's name in the resources of the content stream. */
  resourceName: string;
  fontSize: number;
}

export async function embedUnicodeFont(pdf: PDF): Promise<EmbeddedFont> {
  return pdf.embedFont(
    await readFile(createRequire(import.meta.url).resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf')),
  );
}

/** Spells out each character without a glyph as its code point, so that it never shows as another character. */
export function convertToDrawableText(font: EmbeddedFont, text: string): string {
  return text.normalize('NFC').replace(/[^\n]/gu, (character) => {
    if (/\s/.test(character)) return ' ';
    if (/\p{Default_Ignorable_Code_Point}/u.test(character)) return '';
    if (font.canEncode(character)) return character;
    return `[U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`;
  });
}

/** `baselineStart` is in PDF coordinates, whose y axis points up. */
export function buildTextOperators(
  text: string,
  baselineStart: Point,
  { font, resourceName, fontSize }: TextStyle,
): Operator[] {
  const glyphIds = font.encodeTextToGids(text).map((glyphId) => glyphId.toString(16).padStart(4, '0'));
  return [
    ops.beginText(),
    ops.setFont(resourceName, fontSize),
    ops.moveText(baselineStart.x, baselineStart.y),
    ops.showText(PdfString.fromHex(glyphIds.join(''))),
    ops.endText(),
  ];
}
