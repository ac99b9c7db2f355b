import { eq } from 'drizzle-orm';
import { upsertRows } from './batch-statements';
import type { Reader, Transaction } from './database';
import { accountValues, manifests } from './schema';

type AccountValueKey = typeof accountValues.$inferSelect.key;
export type StoredManifest = typeof manifests.$inferSelect.manifest;

export async function getAccountValue(reader: Reader, key: AccountValueKey): Promise<string | undefined> {
  const [row] = await reader.select().from(accountValues).where(eq(accountValues.key, key));
  return row?.value;
}

export function setAccountValue(transaction: Transaction, key: AccountValueKey, value: string): Promise<void> {
  return upsertRows(transaction, accountValues, [{ key, value }]);
}

/** Null before the first sync. */
export async function getManifest(reader: Reader): Promise<StoredManifest | null> {
  const [row] = await reader.select().from(manifests);
  return row?.manifest ?? null;
}
