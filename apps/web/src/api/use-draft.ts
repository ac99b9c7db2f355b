import { useLocalStorage } from '@mantine/hooks';
import { useCompany } from './use-company';

/** State that survives a reload. It is stored in the browser for the signed-in user. */
export function useDraft<Value>(
  key: string,
): [draft: Value | undefined, setDraft: (value: Value) => void, clearDraft: () => void] {
  const { currentUser } = useCompany();
  return useLocalStorage<Value | undefined>({ key: `draft:${currentUser.id}:${key}`, getInitialValueInEffect: false });
}
