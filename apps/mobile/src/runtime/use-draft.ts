import { eq } from 'drizzle-orm';
import { useState } from 'react';
import { upsertRows } from '../database/batch-statements';
import { drafts } from '../database/schema';
import { useAccount } from './runtime-context';
import { useDatabaseQuery } from './use-database-query';

export interface Draft<Value> {
  /** The stored draft, or initialValue without one. */
  value: Value;
  isLoaded: boolean;
  hasDraft: boolean;
  setValue: (value: Value) => void;
  clear: () => Promise<void>;
}

/** State that is written to SQLite on every change, so that it survives the app being killed. */
export function useDraft<Value>(key: string, initialValue: Value): Draft<Value> {
  const { database, dependencies } = useAccount();
  const { data: storedRows } = useDatabaseQuery({
    key: ['draft', key],
    topics: [],
    query: (reader) => reader.select().from(drafts).where(eq(drafts.key, key)),
  });
  const [change, setChange] = useState<{ key: string; value: Value | undefined }>();
  const draftValue = change?.key === key ? change.value : (storedRows?.[0]?.value as Value | undefined);

  async function saveValue(value: Value | undefined): Promise<void> {
    setChange({ key, value });
    await database.runTransaction(async (transaction) => {
      if (value === undefined || value === null) await transaction.delete(drafts).where(eq(drafts.key, key));
      else await upsertRows(transaction, drafts, [{ key, value }]);
    });
  }

  return {
    value: draftValue ?? initialValue,
    isLoaded: storedRows !== undefined,
    hasDraft: draftValue !== undefined,
    setValue: (value) => void saveValue(value).catch(dependencies.reportError),
    clear: () => saveValue(undefined),
  };
}
