/** Opens the web client's sign-up page with the invite code filled in. */
export function buildSignUpUrl(serverUrl: string, inviteCode: string): string {
  return `${serverUrl}/signup?code=${encodeURIComponent(inviteCode)}`;
}
