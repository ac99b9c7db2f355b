import { routes } from '@project-documentation/domain';
import { Fragment, type ReactNode } from 'react';
import { PendingState } from '../../ui';
import { MissingContent } from '../folders/MissingContent';
import { useMemoContext, type MemoContext } from './memo-context';

/** Renders its child function once the memo is on the device, and until then says why it is not. */
export function MemoLoader({
  memoId,
  children,
}: {
  memoId: string;
  children: (context: MemoContext) => ReactNode;
}): ReactNode {
  const query = useMemoContext(memoId);
  if (query.data) return <Fragment key={memoId}>{children(query.data)}</Fragment>;
  if (query.data === undefined) return <PendingState query={query} />;
  return (
    <MissingContent
      id={memoId}
      fetchProjectId={async (client) => (await client.request(routes.getMemo, { params: { id: memoId } })).projectId}
    />
  );
}
