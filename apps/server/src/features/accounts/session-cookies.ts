import type { CookieSerializeOptions } from '@fastify/cookie';
import type { Session } from '@project-documentation/domain';
import { secondsInDay } from 'date-fns/constants';
import type { FastifyReply } from 'fastify';
import type { ServerSettings } from '../../services';
import { SESSION_IDLE_DAYS, type IssuedSession } from './sessions';

export const REFRESH_COOKIE = { name: 'refresh_token', path: '/auth' };
/** Accepted only by routes that return a file, all of which are GET routes. */
export const DOWNLOAD_COOKIE = { name: 'download_token', path: '/api/v1' };

/** With useCookie, the refresh token goes into an HttpOnly cookie and never reaches the page's scripts. */
export function buildSessionResponse(
  reply: FastifyReply,
  settings: ServerSettings,
  { downloadToken, ...session }: IssuedSession,
  useCookie = false,
): Session {
  if (!useCookie) return session;
  const options: CookieSerializeOptions = {
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl.startsWith('https:'),
    maxAge: SESSION_IDLE_DAYS * secondsInDay,
  };
  reply.setCookie(REFRESH_COOKIE.name, session.refreshToken, { ...options, path: REFRESH_COOKIE.path });
  reply.setCookie(DOWNLOAD_COOKIE.name, downloadToken, { ...options, path: DOWNLOAD_COOKIE.path });
  return { ...session, refreshToken: null };
}

export function clearSessionCookies(reply: FastifyReply): void {
  for (const { name, path } of [REFRESH_COOKIE, DOWNLOAD_COOKIE]) reply.clearCookie(name, { path });
  // The browser's cache holds thumbnails, which the next user of the computer must not see.
  reply.header('clear-site-data', '"cache"');
}
