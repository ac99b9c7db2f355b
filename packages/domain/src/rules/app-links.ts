export const APP_SCHEME = 'projectdocs';

/** The content of an invite's QR code. It carries the server address, so that a new user types neither. */
export function buildInviteLink(serverUrl: string, inviteCode: string): string {
  return `${APP_SCHEME}://invite?code=${encodeURIComponent(inviteCode)}&server=${encodeURIComponent(serverUrl)}`;
}
