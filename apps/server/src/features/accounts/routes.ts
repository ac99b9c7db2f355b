import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { deleteAccount } from '../erasure/erase-user';
import { getUser } from '../users/list-users';
import { disablePush, enablePush, listDeviceSessions, revokeDeviceSession } from './device-sessions';
import { logIn } from './log-in';
import { changePassword } from './passwords';
import { buildSessionResponse, clearSessionCookies, REFRESH_COOKIE } from './session-cookies';
import { endSession, refreshSession } from './sessions';
import { logInWithCode, requestSignInCode } from './sign-in-codes';
import { signUp } from './sign-up';

export function registerAccountRoutes(router: Router): void {
  const { services } = router;
  const { settings } = services;

  router.addPublicRoute(routes.signUp, async ({ body, ip }, reply) =>
    buildSessionResponse(reply, settings, await signUp(services, body, ip), body.useCookie),
  );
  router.addPublicRoute(routes.logIn, async ({ body, ip }, reply) =>
    buildSessionResponse(reply, settings, await logIn(services, body, ip), body.useCookie),
  );
  router.addPublicRoute(routes.requestSignInCode, ({ body, ip }) => requestSignInCode(services, body.email, ip));
  router.addPublicRoute(routes.logInWithCode, async ({ body, ip }, reply) =>
    buildSessionResponse(reply, settings, await logInWithCode(services, body, ip), body.useCookie),
  );
  router.addPublicRoute(routes.refreshSession, async ({ body, cookies }, reply) => {
    const session = await refreshSession(services, body.refreshToken ?? cookies[REFRESH_COOKIE.name] ?? '');
    return buildSessionResponse(reply, settings, session, body.refreshToken === undefined);
  });
  router.addPublicRoute(routes.logOut, async ({ body, cookies }, reply) => {
    await endSession(services, body.refreshToken ?? cookies[REFRESH_COOKIE.name] ?? '');
    clearSessionCookies(reply);
  });

  router.addRoute(routes.getCurrentUser, (context) => getUser(context, context.user.id));
  router.addRoute(routes.changePassword, (context, { body }) => changePassword(context, body));
  router.addRoute(routes.deleteAccount, (context, { body }) => deleteAccount(context, body.password));
  router.addRoute(routes.setPushToken, (context, { body }) => enablePush(context, body));
  router.addRoute(routes.deletePushToken, disablePush);
  router.addRoute(routes.listDeviceSessions, async (context, { params, query }) =>
    slicePage(await listDeviceSessions(context, params.id), query),
  );
  router.addRoute(routes.revokeDeviceSession, (context, { params }) => revokeDeviceSession(context, params.id));
}
