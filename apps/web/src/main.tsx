import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router';
import { queryClient } from './api/queries';
import { restoreSession } from './api/session';
import { language } from './i18n/language';
import { router } from './navigation/router';
import { resolveCssVariables, theme } from './ui/theme';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './ui/styles.css';

const styleNonce = document.querySelector<HTMLMetaElement>('meta[property="csp-nonce"]')?.nonce ?? '';
// The scroll lock of Mantine's dialogs reads its nonce from this global.
Object.assign(window, { __webpack_nonce__: styleNonce });
document.documentElement.lang = language;

void restoreSession();

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
      getStyleNonce={() => styleNonce}
    >
      <QueryClientProvider client={queryClient}>
        <Notifications position="bottom-center" />
        {/* During a transition, links would still hold the previous URL's filters. */}
        <RouterProvider router={router} useTransitions={false} />
      </QueryClientProvider>
    </MantineProvider>
  </StrictMode>,
);
