/** Returns the time that a device reported, in UTC. A missing time, or one from a fast clock, becomes receivedAt. */
export function resolveDeviceTime(reportedAt: string | undefined, receivedAt: string): string {
  const timestamp = reportedAt === undefined ? receivedAt : new Date(reportedAt).toISOString();
  return timestamp < receivedAt ? timestamp : receivedAt;
}
