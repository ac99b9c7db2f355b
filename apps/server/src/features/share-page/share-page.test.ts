import { routes } from '@project-documentation/domain';
import { addDays, addYears, formatISO } from 'date-fns';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  advanceClock,
  buildIdParams,
  createComment,
  createCompany,
  createFolder,
  createJpeg,
  createMemo,
  createUser,
  createVideo,
  deleteMemo,
  getErrorCode,
  GPS_EXIF,
  server,
  uploadMemo,
  uploadProcessedMemo,
  waitForJobs,
} from '../../../test';

function createLink(client, target, fields = {}) {
  return client.request(routes.createShareLink, {
    body: { targetType: target.projectId ? 'folder' : 'project', targetId: target.id, ...fields },
  });
}

const fetchStatus = async (url) => (await fetch(url)).status;
const fetchText = async (url, headers) => (await fetch(url, { headers })).text();
const fetchBytes = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

describe('creating a share link', () => {
  it("reads a date as the end of that day in the company's time zone", async () => {
    const { admin, folder } = await createCompany();
    await admin.request(routes.updateCompany, { body: { timeZone: 'Asia/Tokyo' } });
    const date = formatISO(addDays(new Date(), 10), { representation: 'date' });

    expect((await createLink(admin, folder, { expiresAt: date })).expiresAt).toBe(`${date}T14:59:59.999Z`);
  });

  it.each([
    ['expiry_in_past', addDays(new Date(), -1)],
    ['expiry_too_late', addDays(addYears(new Date(), 1), 2)],
    [undefined, addDays(new Date(), 364)],
  ])('gives the error %s for an expiry of %s', async (code, expiry) => {
    const { admin, folder } = await createCompany();

    expect(await getErrorCode(createLink(admin, folder, { expiresAt: expiry.toISOString() }))).toBe(code);
  });

  it('mails the link with names kept as text', async () => {
    const { admin, project } = await createCompany();
    const link = await createLink(admin, await createFolder(admin, project, '<b>Roof</b>'), {
      recipientEmails: ['client@example.com'],
    });
    await waitForJobs();

    const mail = server.mails.find(({ text }) => text.includes(link.url));

    expect(mail).toMatchObject({ to: 'client@example.com', html: expect.stringContaining('&lt;b&gt;Roof') });
  });
});

describe('a share link', () => {
  it('acceptance check 8: is refused as expired after its default of 30 days', async () => {
    const { admin, folder } = await createCompany();
    const { url } = await createLink(admin, folder);
    advanceClock({ days: 32 });

    expect(await fetchStatus(url)).toBe(410);
    expect(await fetchText(url)).toContain('This link has expired.');
  });

  it('refuses its files once it is revoked', async () => {
    const { admin, folder } = await createCompany();
    const memo = await uploadProcessedMemo(admin, folder, await createJpeg());
    const link = await createLink(admin, folder);
    const fetchStatuses = () =>
      Promise.all(
        ['', '/thumbnail', '/preview', '/file', '/download'].map((path) =>
          fetchStatus(`${link.url}/memos/${memo.id}${path}`),
        ),
      );
    expect(await fetchStatuses()).toEqual([200, 200, 200, 200, 200]);

    await admin.request(routes.revokeShareLink, buildIdParams(link));

    expect(await fetchStatuses()).toEqual([410, 410, 410, 410, 410]);
  });

  it.each([
    [false, 410],
    [true, 200],
  ])('of a deactivated user with transferCredentials=%s answers %i', async (transferCredentials, expectedStatus) => {
    const { admin, folder } = await createCompany();
    const creator = await createUser(admin, { target: folder, level: 'manage' });
    const { url } = await createLink(creator, folder);

    await admin.request(routes.updateUser, {
      ...buildIdParams(creator.user),
      body: { active: false, transferCredentials },
    });

    expect(await fetchStatus(url)).toBe(expectedStatus);
  });
});

describe('the share page', () => {
  async function shareSubfolder() {
    const { admin, project } = await createCompany();
    const parent = await createFolder(admin, project, 'Confidential');
    const folder = await createFolder(admin, parent, 'Roof');
    return { admin, parent, folder, url: (await createLink(admin, folder)).url };
  }

  it('shows no name above the folder, comment, position or e-mail address', async () => {
    const { admin, folder, url } = await shareSubfolder();
    const child = await createFolder(admin, folder, 'South');
    const memo = await createMemo(admin, child, { description: 'Ridge closed', lat: 48.123, lng: 9.456 });
    await createComment(admin, memo, 'Internal remark');

    const pages = (
      await Promise.all(['', `/folders/${child.id}`, `/memos/${memo.id}`].map((path) => fetchText(url + path)))
    ).join();

    expect(pages).toContain('Ridge closed');
    expect(pages).not.toMatch(/Confidential|Town hall|Internal remark|48\.123|@example\.com/);
  });

  it('counts the memos below a subfolder, without deleted and unsent ones', async () => {
    const { admin, folder, url } = await shareSubfolder();
    const child = await createFolder(admin, folder, 'South');
    await createMemo(admin, child);
    await createMemo(admin, await createFolder(admin, child, 'Dormer'));
    await createMemo(admin, child, { kind: 'photo' });
    await deleteMemo(admin, await createMemo(admin, child));

    expect(await fetchText(url)).toContain('South<small>2 entries');
  });

  it('does not link to an empty subfolder', async () => {
    const { admin, folder, url } = await shareSubfolder();
    const child = await createFolder(admin, folder, 'South');

    expect(await fetchText(url)).not.toContain(child.id);
  });

  it('answers 404 for a folder, memo or file outside the shared subtree', async () => {
    const { admin, parent, url } = await shareSubfolder();
    const { id } = await uploadMemo(admin, parent, Buffer.from('x'));

    expect(
      await Promise.all(
        [`/folders/${parent.id}`, `/memos/${id}`, `/memos/${id}/file`].map((path) => fetchStatus(url + path)),
      ),
    ).toEqual([404, 404, 404]);
  });

  it("omits the creator's memo that awaits its upload", async () => {
    const { admin, folder, url } = await shareSubfolder();
    await createMemo(admin, folder, { kind: 'photo', title: 'Unsent' });

    expect(await fetchText(url)).not.toContain('Unsent');
  });

  it('delivers a photo upright and without EXIF data', async () => {
    const { admin, folder, url } = await shareSubfolder();
    const { id } = await uploadMemo(admin, folder, await createJpeg({ exif: GPS_EXIF, orientation: 6 }));

    const { width, exif } = await sharp(await fetchBytes(`${url}/memos/${id}/download`)).metadata();

    expect({ width, exif }).toEqual({ width: 600, exif: undefined });
  });

  it('delivers a video without its location', async () => {
    const { admin, folder, url } = await shareSubfolder();
    const video = createVideo();
    const { id } = await uploadMemo(admin, folder, video);

    const sharedVideo = await fetchBytes(`${url}/memos/${id}/file`);

    const listBoxes = (bytes) => ['moov', 'loci'].filter((box) => bytes.includes(box));
    expect([listBoxes(video), listBoxes(sharedVideo)]).toEqual([['moov', 'loci'], ['moov']]);
  });

  it('keeps HTML in a title as text', async () => {
    const { admin, folder, url } = await shareSubfolder();
    await createMemo(admin, folder, { title: '<img src=x>' });

    expect(await fetchText(url)).toContain('&lt;img src=x&gt;');
  });

  it("uses the browser's language", async () => {
    const { url } = await shareSubfolder();

    expect(await fetchText(url, { 'accept-language': 'de-DE,de;q=0.9' })).toContain('Hier wurde noch nichts abgelegt.');
  });

  it('is not indexed and sends no referrer', async () => {
    const { headers } = await fetch((await shareSubfolder()).url);

    expect(Object.fromEntries(headers)).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
  });
});
