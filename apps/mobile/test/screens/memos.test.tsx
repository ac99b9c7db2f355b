import { routes } from '@project-documentation/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { killApp, pressButton, renderApp, typeText } from '../render-app';
import { pressButtons, renderAppAt, submitPrompt, waitForServerState, waitForTextRemoval } from '../screen-actions';
import { createFolderMember, createTestCompany } from '../test-company';
import { createTestPhoto } from '../test-files';
import { createTestMemo, createTestUser, fetchFolderMemos, fetchMemo, fetchSentMessages } from '../test-server';

async function renderMemo(fields) {
  const { admin, folder } = await createTestCompany();
  const memo = await createTestMemo(admin, folder, fields);
  return { admin, folder, memo, phone: await renderAppAt(admin, `memos/${memo.id}`) };
}

async function sendComment(text) {
  await typeText('Write a comment', text);
  await pressButton('Send');
}

describe('comments', () => {
  it('acceptance check 5: "@Site check" gives B a push and a Dashboard mention, and A neither', async () => {
    const { admin: userA, folder } = await createTestCompany();
    const userB = await createFolderMember(userA, folder, 'view');
    await userA.client.request(routes.createGroup, { body: { name: 'Site', memberIds: [userA.id, userB.id] } });
    for (const user of [userA, userB])
      await user.client.request(routes.setPushToken, { body: { platform: 'ios', token: user.id } });
    const memo = await createTestMemo(userA, folder);
    const phoneA = await renderAppAt(userA, `memos/${memo.id}`);

    await sendComment('@Site check');

    const fetchPushes = async () =>
      (await fetchSentMessages('pushes')).filter(({ payload }) => payload.memoId === memo.id);
    await waitForServerState(fetchPushes, [{ deviceToken: userB.id }]);
    expect((await userA.client.request(routes.listNotifications)).items).toEqual([]);
    await killApp(phoneA);
    await renderApp(userB);
    await screen.findByText('Mentions');
    expect(await screen.findByText('Anna Admin: @Site check')).toBeVisible();
  });

  it("shows a colleague's comment while the memo is open", async () => {
    const { admin, folder, memo } = await renderMemo();
    const member = await createFolderMember(admin, folder, 'view');

    await member.client.request(routes.createComment, { params: { id: memo.id }, body: { body: 'On my way' } });

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
  });

  it('completes a name after "@"', async () => {
    await renderMemo();

    await typeText('Write a comment', 'Ask @an');
    await pressButton('Anna Admin');

    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Ask @Anna Admin ');
  });

  it('names a mentioned user who cannot read the memo', async () => {
    const { admin } = await renderMemo();
    await createTestUser(admin);

    await typeText('Write a comment', '@Ben Bauer look');

    expect(await screen.findByText(/not notified: Ben Bauer/)).toBeVisible();
  });

  it('edits an own comment', async () => {
    const { admin, memo } = await renderMemo();
    await sendComment('Tomorow');

    await pressButton('Edit comment');
    fireEvent.changeText(screen.getAllByLabelText('Edit comment').at(-1), 'Tomorrow');
    await pressButton('Save');

    await waitForServerState(() => fetchMemo(admin, memo.id), { comments: [{ body: 'Tomorrow' }] });
  });

  it('shows the reply field right after a tap on a push', async () => {
    const { admin, folder } = await createTestCompany();
    const phone = await renderApp(admin);
    const memo = await createTestMemo(admin, folder);

    phone.device.notifications.tap({ memoId: memo.id, commentId: null });

    expect(await screen.findByLabelText('Write a comment')).toBeVisible();
  });
});

describe('the Memo detail', () => {
  it('records who ticked a checklist item', async () => {
    const { admin, memo } = await renderMemo({ kind: 'checklist', checklistItems: [{ text: 'Scaffold' }] });

    await pressButton('Scaffold', 'checkbox');

    await waitForServerState(() => fetchMemo(admin, memo.id), { checklistItems: [{ done: true, doneBy: admin.id }] });
  });

  const checklistItems = Array.from({ length: 1_000 }, (_value, index) => ({ text: `Tile ${index + 1}` }));

  it('renders only the first items of a checklist of 1,000', async () => {
    await renderMemo({ kind: 'checklist', checklistItems });

    expect((await screen.findAllByText(/^Tile/)).length).toBeLessThan(50);
  });

  it('keeps the items that the editor of a long checklist has not shown', async () => {
    const { admin, memo } = await renderMemo({ kind: 'checklist', checklistItems });

    await pressButton('Edit');
    await typeText('Item 1', 'Ridge');
    fireEvent.press(screen.getByText('Save'));

    await waitForServerState(() => fetchMemo(admin, memo.id), {
      checklistItems: [{ text: 'Ridge' }, ...checklistItems.slice(1)],
    });
  });

  it('adds an item to a checklist', async () => {
    const { admin, memo } = await renderMemo({ kind: 'checklist' });

    await pressButton('Add an item');
    await submitPrompt('Add an item', 'Safety net');

    await waitForServerState(() => fetchMemo(admin, memo.id), { checklistItems: [{ text: 'Safety net' }] });
  });

  it('shows the previous title in the change history', async () => {
    const { admin, memo } = await renderMemo();
    await admin.client.request(routes.updateMemo, { params: { id: memo.id }, body: { title: 'Downpipe' } });

    await pressButtons('More', 'Change history');

    expect(await screen.findByText('Title: Gutter → Downpipe')).toBeOnTheScreen();
  });

  it('offers Retry when a video fails to play', async () => {
    const { admin, folder } = await createTestCompany();
    const phone = await renderAppAt(admin, `folders/${folder.id}`);
    phone.device.network.setConnectionType('none');
    phone.device.files.media = phone.device.files.video;
    await pressButtons('Add', 'From the photo library', /^video/);
    await screen.findByLabelText('video.mp4');

    fireEvent(screen.UNSAFE_getByType(phone.device.VideoPlayer), 'error', new Error('the stream ended'));
    await pressButton('Retry');

    expect(await screen.findByLabelText('video.mp4')).toBeOnTheScreen();
  });

  it("opens a photo among the folder's other photos", async () => {
    const { admin, folder } = await createTestCompany();
    const phone = await renderAppAt(admin, `folders/${folder.id}`);
    phone.device.files.media = [createTestPhoto('Gutter.png'), createTestPhoto('Chimney.png')];

    await pressButtons('Add', 'From the photo library');
    await screen.findByText('Chimney');
    await pressButtons(/Gutter/, 'View Gutter');

    expect(await screen.findByText(/^\d of 2$/)).toBeVisible();
  });
});

describe('defects', () => {
  it('gets its number after being reported offline for an outside firm', async () => {
    const { phone } = await renderMemo();
    phone.device.network.setConnectionType('none');

    await pressButtons('More', 'Mark as defect', 'Responsible', 'Outside firm');
    await submitPrompt('Name of the firm', 'Gerüstbau Nord');
    await screen.findByText('Gerüstbau Nord');
    await pressButton('Save');
    await screen.findByText(/The number is assigned/);
    phone.device.network.setConnectionType('wifi');

    expect(await screen.findByText('#1 Open')).toBeVisible();
  });

  async function renderAssignedDefect() {
    const { admin, folder } = await createTestCompany();
    const member = await createFolderMember(admin, folder, 'edit');
    await createTestMemo(member, folder, {
      defect: { assignee: { type: 'user', id: member.id }, dueDate: '2020-01-01' },
    });
    await renderApp(member);
    await screen.findByText('Assigned to me');
  }

  it('appears as overdue on the Dashboard of its assignee', async () => {
    await renderAssignedDefect();

    expect(screen.getByText('#1 Overdue')).toBeVisible();
  });

  it('can be resolved with edit access, but not accepted', async () => {
    await renderAssignedDefect();

    await pressButtons(/Gutter/, 'Mark as resolved');

    await screen.findByText('#1 Resolved');
    expect(screen.queryByLabelText('Accept')).toBeNull();
  });

  it('lists a photo of its repair', async () => {
    await renderMemo({ defect: {} });

    await pressButtons('Photograph the repair', 'Take photo');

    expect(await screen.findByText('Photos of the repair', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('is reported with a photo from the list of its project', async () => {
    const { admin, folder } = await createTestCompany();
    await renderAppAt(await createFolderMember(admin, folder, 'edit'), `projects/${folder.projectId}`);

    await pressButtons(/^Defects/, 'Report a defect', 'Take photo');

    await waitForServerState(() => fetchFolderMemos(admin, folder), [{ kind: 'photo', defect: { number: 1 } }]);
  });

  it('is filtered by status in the list of its project', async () => {
    const { admin, folder } = await createTestCompany();
    await createTestMemo(admin, folder, { title: 'Gutter', defect: {} });
    await createTestMemo(admin, folder, { title: 'Chimney', defect: { status: 'resolved' } });
    await renderAppAt(admin, `projects/${folder.projectId}`);
    await pressButton(/^Defects/);
    await screen.findByText('Gutter');

    await pressButton('Resolved');

    await waitForTextRemoval('Gutter');
    expect(screen.getByText('Chimney')).toBeOnTheScreen();
  });
});
