/** m:ss, which reads the same in English and German. */
export function formatDuration(durationSeconds: number): string {
  const wholeSeconds = Math.round(durationSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
