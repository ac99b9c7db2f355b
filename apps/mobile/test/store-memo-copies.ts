import { randomUUID } from 'node:crypto';
import { rebuildMemos } from '../src/memos/rebuild-memos';
import { storeServerMemos } from '../src/sync/store-project-page';

/** Stores older copies of a memo as if the server had sent them, which is far faster than creating them there. */
export function storeMemoCopies({ account }, memo, count) {
  const copies = Array.from({ length: count }, (_value, index) => ({
    ...memo,
    id: randomUUID(),
    createdAt: new Date(Date.parse(memo.createdAt) - index - 1).toISOString(),
  }));
  return account.database.runTransaction(async (transaction) => {
    await storeServerMemos(transaction, copies);
    await rebuildMemos(
      transaction,
      account.userId,
      copies.map(({ id }) => id),
      copies,
    );
  });
}
