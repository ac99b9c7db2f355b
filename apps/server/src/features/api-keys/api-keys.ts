import { randomUUID } from 'node:crypto';
import type { ApiKey, CreateApiKeyInput } from '@project-documentation/domain';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { apiKeys } from '../../database/schema';
import { omitIdempotency, type RequestContext } from '../../request-context';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import { requireAdmin, requireCompanyRow } from '../access/require-access';
import { API_KEY_PREFIX } from '../accounts/find-caller';
import { computeSha256, generateToken } from '../accounts/secrets';
import { appendAuditEvent } from '../audit/append-audit-event';
import { publishCredentialChange } from '../events/publish-events';

const VISIBLE_PREFIX_LENGTH = 10;

const { companyId, keyHash, ...apiKeyColumns } = getTableColumns(apiKeys);

export async function listApiKeys({ database, user }: RequestContext): Promise<ApiKey[]> {
  requireAdmin(user);
  return database
    .select(apiKeyColumns)
    .from(apiKeys)
    .where(eq(apiKeys.companyId, user.companyId))
    .orderBy(desc(apiKeys.createdAt), apiKeys.id);
}

export async function createApiKey(
  context: RequestContext,
  input: CreateApiKeyInput,
): Promise<ApiKey & { key: string }> {
  requireAdmin(context.user);
  const key = API_KEY_PREFIX + generateToken();
  return runCompanyTransaction(omitIdempotency(context), async (transaction) => {
    const { database, user, timestamp } = transaction;
    const apiKey = {
      id: randomUUID(),
      ...input,
      keyPrefix: key.slice(0, VISIBLE_PREFIX_LENGTH),
      createdBy: user.id,
      createdAt: timestamp,
      lastUsedAt: null,
    };
    await database.insert(apiKeys).values({ ...apiKey, companyId: user.companyId, keyHash: computeSha256(key) });
    await appendAuditEvent(transaction, { type: 'api-key-created', subjectId: apiKey.id, name: apiKey.name });
    return { ...apiKey, key };
  });
}

export async function revokeApiKey(context: RequestContext, keyId: string): Promise<void> {
  requireAdmin(context.user);
  await runCompanyTransaction(context, async (transaction) => {
    const { database, user } = transaction;
    const apiKey = requireCompanyRow(
      user,
      await database.select().from(apiKeys).where(eq(apiKeys.id, keyId)),
      `API key ${keyId}`,
    );
    await database.delete(apiKeys).where(eq(apiKeys.id, keyId));
    await appendAuditEvent(transaction, { type: 'api-key-revoked', subjectId: keyId, name: apiKey.name });
    publishCredentialChange(transaction);
  });
}
