import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS, routes } from '@project-documentation/domain';
import { expect, it } from 'vitest';
import { buildIdParams } from '../requests';
import { isStressRun } from '../stress';
import { createTestDirectory } from '../test-directory';
import { generateBytes } from '../test-files';
import { uploadMemo } from '../upload-requests';
import { startDeployment } from './own-deployment';

// There is no quick form: ZIP64 begins at 4 GB.
it.runIf(isStressRun)(
  'exports nine files of 500 MB, under a 128 MB heap, as an archive that unzip verifies',
  async () => {
    const { admin, project, folder } = await startDeployment({ NODE_OPTIONS: '--max-old-space-size=128' });
    const content = generateBytes(LIMITS.maxFileSizeBytes);
    for (let index = 0; index < 9; index++) await uploadMemo(admin, folder, content);
    const archivePath = path.join(await createTestDirectory(), 'export.zip');

    await writeFile(archivePath, (await admin.fetchFile(routes.exportProject, buildIdParams(project))).body);

    expect(execFileSync('unzip', ['-t', archivePath], { encoding: 'utf8' }).match(/\.bin +OK/g)).toHaveLength(9);
  },
);
