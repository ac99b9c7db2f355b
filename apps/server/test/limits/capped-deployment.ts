import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { createProject, signUp } from '../requests';
import { startServerProcess } from '../server-process';
import { createTestResources } from '../test-server';

const MAX_HEAP_MEGABYTES = 192;
const MAX_SERVER_MEGABYTES = 512;

/**
 * Runs the production build for the tests of one file. A test fails if it makes the server's process end, or exceed
 * its memory cap at any moment.
 */
export function useCappedDeployment(settings: Record<string, string> = {}) {
  let resources, server, database;

  beforeAll(async () => {
    resources = await createTestResources();
    server = await startServerProcess(resources, {
      NODE_OPTIONS: `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
      DATABASE_POOL_SIZE: '4',
      ...settings,
    });
    database = new pg.Client(resources.databaseUrl);
    await database.connect();
  });

  afterEach(async () => {
    expect((await fetch(`${server.url}/ready`)).status).toBe(200);
    if (process.platform === 'linux') expect(server.getPeakRssMegabytes()).toBeLessThan(MAX_SERVER_MEGABYTES);
  });

  afterAll(async () => {
    await Promise.all([database.end(), server.stop()]);
    await resources.dispose();
  });

  return {
    async createCompany() {
      const admin = await signUp(server.url, { companyName: 'Acme' });
      return { admin, ...(await createProject(admin)) };
    },
    /** Inserts copies of a row with new ids, which is much faster than thousands of requests. */
    async copyRow(table: 'memos' | 'comments', { id }: { id: string }, copyCount: number) {
      await database.query(
        `insert into ${table} select copy.* from ${table} original, generate_series(1, $2) as copy_index,
           jsonb_populate_record(original, jsonb_build_object('id', md5(original.id::text || copy_index))) copy
         where original.id = $1`,
        [id, copyCount],
      );
      await database.query(`
        update memos set comment_count = count
        from (select memo_id, count(*) from comments group by memo_id) counts where id = memo_id`);
    },
  };
}
