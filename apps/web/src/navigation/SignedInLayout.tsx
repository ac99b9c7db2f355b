import { Box } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { ModalsProvider } from '@mantine/modals';
import { routes, type Manifest, type User } from '@project-documentation/domain';
import { lazy, Suspense, useMemo, type ReactNode } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import { useApiQuery } from '../api/queries';
import { restoreSession, useSessionStore } from '../api/session';
import { buildCompanyData, CompanyContext } from '../api/use-company';
import { useLiveUpdates } from '../api/use-live-updates';
import { ImportStatusBar } from '../features/import/ImportStatusBar';
import { desktopText } from '../i18n/texts';
import { LoadingState, QueryView } from '../ui/states';
import { TopBar } from './TopBar';
import { useUrlParameters } from './use-url-parameters';

const MemoPanel = lazy(async () => ({ default: (await import('../features/memos/MemoPanel')).MemoPanel }));

function Workspace({ manifest, user }: { manifest: Manifest; user: User }): ReactNode {
  const companyData = useMemo(() => buildCompanyData(manifest, user), [manifest, user]);
  const { isOffline } = useLiveUpdates();
  const { parameters } = useUrlParameters();
  // A file that is dropped beside a drop target would replace the page.
  useWindowEvent('dragover', (event) => event.preventDefault());
  useWindowEvent('drop', (event) => event.dataTransfer?.files.length && event.preventDefault());

  return (
    <CompanyContext value={companyData}>
      <ModalsProvider modalProps={{ zIndex: 250 }}>
        <Box className="column" h="100dvh">
          <TopBar isOffline={isOffline} />
          <div className="columns">
            <main className="columns">
              <Outlet />
            </main>
            {parameters.memo && (
              <aside className="side-panel" aria-label={desktopText.memo}>
                <Suspense fallback={<LoadingState />}>
                  <MemoPanel memoId={parameters.memo} />
                </Suspense>
              </aside>
            )}
          </div>
          <ImportStatusBar />
        </Box>
      </ModalsProvider>
    </CompanyContext>
  );
}

export function SignedInLayout(): ReactNode {
  const { session, restoreError } = useSessionStore();
  const { pathname, search } = useLocation();
  const manifestQuery = useApiQuery(routes.getManifest, {}, { enabled: Boolean(session) });
  if (session === null) return <Navigate to="/login" replace state={pathname + search} />;
  if (!session)
    return (
      <QueryView query={{ data: undefined, error: restoreError, refetch: restoreSession }}>{() => null}</QueryView>
    );
  return (
    <QueryView query={manifestQuery}>{(manifest) => <Workspace manifest={manifest} user={session.user} />}</QueryView>
  );
}
