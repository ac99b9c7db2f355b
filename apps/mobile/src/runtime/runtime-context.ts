import { createContext, use } from 'react';
import type { Account } from './account';
import type { AppRuntime } from './runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const CurrentAccountContext = createContext<Account | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider');
  return runtime;
}

export function useAccount(): Account {
  const account = use(CurrentAccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}
