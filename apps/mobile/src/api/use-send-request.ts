import type { ApiClient } from '@project-documentation/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDependencies } from '../runtime/hooks';
import { useAccount } from '../runtime/runtime-context';
import { SERVER_QUERY_KEY } from './use-server-query';

/** Sends a write that needs a connection, and resolves once the screens show its result. */
export function useSendRequest(): ApiClient['request'] {
  const { client, sync } = useAccount();
  const queryClient = useQueryClient();
  return async (route, ...input) => {
    const response = await client.request(route, ...input);
    await Promise.all([sync.refresh(), queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] })]);
    return response;
  };
}

/** The id of the edited entity. A new one keeps its id across attempts, so a lost response creates no duplicate. */
export function useEntityId(entity: { id: string } | undefined): string {
  const [newId] = useState(useDependencies().createId);
  return entity?.id ?? newId;
}
