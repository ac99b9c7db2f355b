import { routes } from '@project-documentation/domain';
import { Fragment, type ReactNode } from 'react';
import { useFirstValue } from '../../runtime/use-first-value';
import { PendingState } from '../../ui';
import { MissingContent } from '../folders/MissingContent';
import { useMemoContext, type MemoContext } from './memo-context';

interface MemoLoaderProps {
  memoId: string;
  /** For an editor: it stays open if its memo leaves the device, and a saved change is then listed as rejected. */
  staysOpen?: boolean;
  children: (context: MemoContext) => ReactNode;
}

/** Renders its child function once the memo is on the device, and until then says why it is not. */
export function MemoLoader({ memoId, staysOpen, children }: MemoLoaderProps): ReactNode {
  const query = useMemoContext(memoId);
  const firstContext = useFirstValue(staysOpen ? query.data : null);
  const context = query.data ?? firstContext;
  if (context) return <Fragment key={memoId}>{children(context)}</Fragment>;
  if (query.data === undefined) return <PendingState query={query} />;
  return (
    <MissingContent
      id={memoId}
      fetchProjectId={async (client) => (await client.request(routes.getMemo, { params: { id: memoId } })).projectId}
    />
  );
}
