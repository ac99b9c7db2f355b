import { describe, expect, it, onTestFinished } from 'vitest';
import { DEV_SETTINGS } from '../../dev/dev-settings';
import { createJpeg } from '../../test/test-files';
import { createTaskPool } from './task-pool';

describe('a task that exceeds its timeout', () => {
  async function exceedTimeout() {
    const pool = createTaskPool(DEV_SETTINGS);
    onTestFinished(() => pool.close());
    return {
      pool,
      error: await pool.runTask('renderLogo', await createJpeg(), { timeoutMs: 1 }).catch((error) => error),
    };
  }

  it('is refused', async () => {
    expect((await exceedTimeout()).error).toMatchObject({ code: 'processing_limit_exceeded' });
  });

  it('leaves the pool usable', async () => {
    const { pool } = await exceedTimeout();

    expect(await pool.runTask('renderLogo', await createJpeg())).toBeInstanceOf(Uint8Array);
  });
});
