import { spawnSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { routes } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  buildIdParams,
  createComment,
  createCompany,
  createJpeg,
  createProject,
  createUser,
  deleteMemo,
  runDelayedJobs,
  server,
  updateMemo,
  uploadMemo,
  waitForJobs,
} from '../../../test';
import { startLocalTimestampAuthority } from '../../../test/local-timestamp-authority';
import { createTestDirectory } from '../../../test/test-directory';
import { createRfc3161Authority } from '../../adapters/rfc3161/rfc3161-authority';
import { checkpoints } from '../../database/schema';
import { computeSha256 } from '../accounts/secrets';
import { createCheckpoint, createDailyCheckpoints } from './checkpoints';

const PHOTO_PATH = 'General/Dach Süd.jpg';

async function createProjectWithHistory() {
  const authority = await startLocalTimestampAuthority();
  server.services.timestampAuthority = createRfc3161Authority(authority.url);
  onTestFinished(async () => {
    await waitForJobs();
    server.services.timestampAuthority = null;
  });

  const { admin, project, folder } = await createCompany();
  const photo = await uploadMemo(admin, folder, await createJpeg(), { title: 'Wet ceiling', fileName: 'Dach Süd.jpg' });
  await createCheckpoint(server.services, project.id);
  await createComment(admin, photo, 'Line one\nline "two" ü');

  const fetchEntries = async (target = project) =>
    unzipSync(await admin.downloadFile(routes.exportProject, { ...buildIdParams(target), query: { evidence: true } }));

  /** Extracts the entries, follows the guide, and returns the script's last line. */
  async function runVerification(entries) {
    const directory = await createTestDirectory();
    for (const [entryPath, content] of Object.entries(entries).filter(([name]) => !name.endsWith('/'))) {
      await mkdir(path.dirname(path.join(directory, entryPath)), { recursive: true });
      await writeFile(path.join(directory, entryPath), content);
    }
    return spawnSync('sh', ['verify.sh', authority.certificatePath], { cwd: directory, encoding: 'utf8' })
      .stdout.trim()
      .split('\n')
      .at(-1);
  }

  return { admin, project, photo, authority, fetchEntries, runVerification };
}

/** Changes one byte, and updates SHA256SUMS to match. */
function changeByte(entries, entryPath, index) {
  const content = entries[entryPath].with(index, entries[entryPath][index] ^ 1);
  const checksums = strFromU8(entries.SHA256SUMS).replace(computeSha256(entries[entryPath]), computeSha256(content));
  return { ...entries, [entryPath]: content, SHA256SUMS: strToU8(checksums) };
}

const listCheckpoints = (project) =>
  server.services.database
    .select()
    .from(checkpoints)
    .where(eq(checkpoints.projectId, project.id))
    .orderBy(checkpoints.number);

describe('an evidence export', () => {
  it('verifies by following its guide', async () => {
    const { fetchEntries, runVerification } = await createProjectWithHistory();

    expect(await runVerification(await fetchEntries())).toBe('VERIFIED');
  });

  it.each([
    [PHOTO_PATH, 500, 'FAILED: the history does not hold these files'],
    ['history.jsonl', 17, 'FAILED: the history differs from the checkpoints'],
    ['checkpoints/000002.txt', 3, 'FAILED: checkpoints/000002.txt does not continue the chain'],
    ['checkpoints/000002.tsr', 110, 'FAILED: checkpoints/000002.tsr is not valid'],
  ])('fails after one byte of %s is changed', async (entryPath, index, expectedLine) => {
    const { fetchEntries, runVerification } = await createProjectWithHistory();

    expect(await runVerification(changeByte(await fetchEntries(), entryPath, index))).toBe(expectedLine);
  });

  it('holds a deleted memo', async () => {
    const { admin, photo, fetchEntries } = await createProjectWithHistory();
    await deleteMemo(admin, photo);

    expect(Object.keys(await fetchEntries())).toContain(PHOTO_PATH);
  });

  it('still verifies after an erasure removed content', async () => {
    const { admin, photo, fetchEntries, runVerification } = await createProjectWithHistory();
    await deleteMemo(admin, photo);
    await admin.request(routes.eraseMemo, buildIdParams(photo));

    const entries = await fetchEntries();

    expect(strFromU8(entries['history.jsonl'])).not.toContain('Wet ceiling');
    expect(await runVerification(entries)).toBe('VERIFIED');
  });

  it('covers a file that moved in from another project', async () => {
    const { admin, photo, fetchEntries, runVerification } = await createProjectWithHistory();
    const other = await createProject(admin);
    await updateMemo(admin, photo, { folderId: other.folder.id });

    expect(await runVerification(await fetchEntries(other.project))).toBe('VERIFIED');
  });

  it('needs manage level on the project', async () => {
    const { admin, project } = await createCompany();
    const member = await createUser(admin, { target: project, level: 'edit' });

    expect(
      (await member.fetchFile(routes.exportProject, { ...buildIdParams(project), query: { evidence: true } })).status,
    ).toBe(403);
  });
});

describe('a checkpoint', () => {
  it('gets its timestamp when an unreachable authority returns', async () => {
    const { project, authority } = await createProjectWithHistory();
    authority.state.isAvailable = false;
    await createCheckpoint(server.services, project.id);
    await waitForJobs();

    authority.state.isAvailable = true;
    await runDelayedJobs('timestampCheckpoint');

    expect((await listCheckpoints(project))[1].timestampResponse).toBeInstanceOf(Buffer);
  });

  it('is written by the daily job only for a changed project', async () => {
    const { project } = await createCompany();

    await createDailyCheckpoints(server.services);
    await createDailyCheckpoints(server.services);

    expect(await listCheckpoints(project)).toHaveLength(1);
  });
});
