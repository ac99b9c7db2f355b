import { Button, Center, Loader, Stack, Text, Title } from '@mantine/core';
import { isTransientError } from '@project-documentation/api-client';
import { describeError } from '@project-documentation/translations';
import { CircleAlertIcon, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { PagedList } from '../api/queries';
import { language } from '../i18n/language';
import { commonText } from '../i18n/texts';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap={8} px="md" py={64} mx="auto" maw={440} ta="center">
      <Icon size={36} strokeWidth={1.4} color="var(--textMuted)" />
      <Title order={2}>{title}</Title>
      <Text c="dimmed" mb={8}>
        {message}
      </Text>
      {children}
    </Stack>
  );
}

export function LoadingState(): ReactNode {
  return (
    <Center flex={1} p={48}>
      <Loader size="sm" role="status" aria-label={commonText.loading} />
    </Center>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  /** Shown for an empty list. */
  empty?: EmptyStateProps;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading, error or empty state, or its data. Loaded data stays while the server is unreachable. */
export function QueryView<Data>({ query: { data, error, refetch }, empty, children }: QueryViewProps<Data>): ReactNode {
  if (error && (data === undefined || !isTransientError(error))) {
    return (
      <EmptyState icon={CircleAlertIcon} title={commonText.loadingFailed} message={describeError(error, language)}>
        <Button variant="default" onClick={() => refetch()}>
          {commonText.retry}
        </Button>
      </EmptyState>
    );
  }
  if (data === undefined) return <LoadingState />;
  if (empty && Array.isArray(data) && data.length === 0) return <EmptyState {...empty} />;
  return children(data);
}

export function LoadMoreButton({ list }: { list: PagedList<unknown> }): ReactNode {
  return (
    list.loadMore && (
      <Button variant="default" mx="auto" onClick={list.loadMore}>
        {commonText.showMore}
      </Button>
    )
  );
}
