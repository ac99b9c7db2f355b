import { useEffect, useEffectEvent, useState } from 'react';
import type { PdfField } from '../pdfium';
import type { Viewport } from './use-viewport';

/** CSS pixels per point at which a form's 10-point text is readable. */
const READING_SCALE = 1.4;
const EDGE_MARGIN = 24;

export interface FieldFocus {
  activeField: PdfField | undefined;
  activateField: (field: PdfField | undefined) => void;
  stepField: (direction: 'next' | 'previous') => void;
}

/** Tracks the form field that has the focus, and keeps it readable and in view. */
export function useFieldFocus(
  fields: PdfField[],
  pageWidths: number[],
  viewport: Viewport,
  isFilling: boolean,
): FieldFocus {
  const [activeField, activateField] = useState<PdfField>();
  if (activeField && !isFilling) activateField(undefined);

  const revealField = useEffectEvent(({ pageIndex, box }: PdfField) => {
    const pageWidth = pageWidths[pageIndex] ?? 1;
    const page = viewport.visiblePages.find((candidate) => candidate.pageIndex === pageIndex)?.box;
    if (page && page.width >= pageWidth * READING_SCALE - 1) {
      const left = page.x + box.x * page.width;
      const top = page.y + box.y * page.height;
      const bottom = top + box.height * page.height;
      if (left >= 0 && left < viewport.size.width - 2 * EDGE_MARGIN && top >= 0 && bottom <= viewport.size.height)
        return;
    }
    // A field wider than the view is shown from its start.
    const halfViewWidth = (viewport.center.x - EDGE_MARGIN) / Math.max(pageWidth * READING_SCALE, page?.width ?? 0);
    const x = box.x + Math.min(box.width / 2, halfViewWidth);
    viewport.focusPoint({ pageIndex, x, y: box.y + box.height / 2 }, READING_SCALE);
  });

  // The height changes when the keyboard opens.
  useEffect(() => {
    if (activeField) revealField(activeField);
  }, [activeField, viewport.size.height]);

  function stepField(direction: 'next' | 'previous'): void {
    const index = activeField ? fields.indexOf(activeField) + (direction === 'next' ? 1 : -1) : 0;
    activateField(fields.at(index % fields.length));
  }

  return { activeField, activateField, stepField };
}
