import type { Position } from '@project-documentation/domain';
import type { MemoRow } from '../../database/schema';

/** A memo takes its date and, unless it has one, its position from its first file. Returns the fields that change. */
export function getCaptureFields(
  memo: MemoRow,
  { capturedAt, position }: { capturedAt?: string | null; position?: Position },
): Partial<MemoRow> {
  const captureDate = capturedAt?.slice(0, 10) ?? memo.captureDate;
  return { ...(captureDate !== memo.captureDate && { captureDate }), ...(memo.lat === null && position) };
}
