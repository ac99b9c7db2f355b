import { Anchor, Divider, Flex, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { palettes } from '@project-documentation/design-tokens';
import type { DeviceInput } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { Link, Navigate, useLocation } from 'react-router';
import { useSessionStore } from '../../api/session';
import { accountText, commonText, desktopText } from '../../i18n/texts';

export const BROWSER_DEVICE: DeviceInput = { useCookie: true, deviceName: desktopText.browserDevice };

/** Leads on to the requested page as soon as there is a session. */
export function SignedOutLayout({
  title,
  links,
  children,
}: {
  title: string;
  links: Record<string, string>;
  children: ReactNode;
}): ReactNode {
  const session = useSessionStore((state) => state.session);
  const requestedPath = useLocation().state as string | null;
  useDocumentTitle(`${title} – ${commonText.appName}`);
  if (session) return <Navigate to={requestedPath ?? '/'} replace />;
  return (
    <Flex mih="100dvh">
      <Stack component="header" visibleFrom="md" w="42%" p={64} justify="center" bg={palettes.light.primary} c="white">
        <img src="/icon.svg" alt="" width={96} height={96} style={{ marginLeft: -18 }} />
        <Text fz={36} fw={650} lh={1.1}>
          {commonText.appName}
        </Text>
        <Text fz={20} maw={380}>
          {accountText.tagline}
        </Text>
      </Stack>
      <Stack component="main" w={400} p="md" m="auto">
        <Title>{title}</Title>
        {children}
        <Divider />
        <Group justify="space-between">
          {Object.entries(links).map(([path, label]) => (
            <Anchor key={path} component={Link} to={path} state={requestedPath}>
              {label}
            </Anchor>
          ))}
        </Group>
      </Stack>
    </Flex>
  );
}
