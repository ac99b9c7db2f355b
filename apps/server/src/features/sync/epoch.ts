import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database';
import { getOnlyRow, prepareQuery } from '../../database/queries';
import { databaseEpoch } from '../../database/schema';

const selectEpoch = prepareQuery('select_epoch', (database) => database.select().from(databaseEpoch));

export async function getEpoch(database: Database): Promise<string> {
  return getOnlyRow(await selectEpoch(database, {})).epoch;
}

/** Makes every device download its projects again and resend its accepted changes of the last 7 days. */
export async function replaceEpoch(database: Database): Promise<void> {
  await database.update(databaseEpoch).set({ epoch: randomUUID() });
}
