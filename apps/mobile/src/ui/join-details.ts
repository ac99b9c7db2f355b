/** Joins the parts of a subtitle, and skips the missing ones. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
