import type { MemoVersion, Position } from '@project-documentation/domain';

/** What could be read from a file. */
export interface MediaInfo {
  fields?: Partial<
    Pick<
      MemoVersion,
      'width' | 'height' | 'durationSeconds' | 'pageCount' | 'formFieldCount' | 'editRestriction' | 'capturedAt'
    >
  >;
  position?: Position;
  text?: string;
  thumbnail?: Uint8Array;
  /** Set when decoding is so slow that it should happen only once. The thumbnail is then made from it. */
  preview?: Uint8Array;
}

/** Cameras without a GPS fix write 0,0. */
export function toValidPosition(lat: number, lng: number): Position | undefined {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : undefined;
}

/** Cameras without a clock write 1904, 1970 or zeros. */
export function toValidCaptureTime(localTime: string, utcOffset = ''): string | undefined {
  const time = new Date(`${localTime}Z`);
  const isValid =
    time.getUTCFullYear() > 1970 && time.getUTCFullYear() < 3000 && time.toISOString().startsWith(localTime);
  return isValid ? localTime + (/^[+-]\d\d:\d\d$/.test(utcOffset) ? utcOffset : '') : undefined;
}
