import { hasLevel } from '@project-documentation/domain';
import { folders } from '../../src/database/schema';
import { getEditBase } from '../../src/memos/edit-base';
import { listMemos } from '../../src/memos/get-memo';
import * as actions from '../../src/outbox/memo-actions';
import { retryRejectedChanges, saveRejectedChangesToFolder } from '../../src/outbox/rejected-changes';
import { markMemosAsRead, setFavorite } from '../../src/outbox/user-state-actions';
import { replaceFile } from '../../src/uploads/upload-actions';
import { createSourceFile, listRejectedEntries, recordFile } from '../phone-scenario';
import { createTestPhoto, TEST_PNG_BASE64 } from '../test-files';
import { TEST_PASSWORD } from '../test-server';

const DAY_MS = 86_400_000;

/** Returns a unique text, which the end of the simulation looks for on the server and among the rejected changes. */
function createMarker({ company }, kind) {
  const marker = `${kind}-${company.markers.length}-marker`;
  company.markers.push(marker);
  return marker;
}

const createPhoto = (step) => createTestPhoto(`${createMarker(step, 'file')}.png`);
const isEditable = ({ versions }) => versions.length > 0 && !versions.at(-1).signed;

/** An action that needs a memo does nothing while the phone shows none that fits. */
const withMemo =
  (runAction, isSuitable = () => true) =>
  async (step) => {
    const memo = step.random.pickItem((await listMemos(step.account.database)).filter(isSuitable));
    if (memo) await runAction(step, memo);
  };

const withFolder =
  (runAction) =>
  async (step, ...otherArguments) => {
    const rows = await step.account.database.select().from(folders).orderBy(folders.name);
    const folder = step.random.pickItem(rows.filter(({ level }) => hasLevel(level, 'edit')));
    if (folder) await runAction(step, folder, ...otherArguments);
  };

const withRejectedMemoId = (runAction) => async (step) => {
  const entry = step.random.pickItem(await listRejectedEntries(step.phone));
  if (entry) await runAction(step, entry.targetId);
};

/** As in the editor, a document can be changed only once its file is on the device. */
async function editDocument(step, memo, createOperation) {
  const base = getEditBase(memo);
  const path = await step.account.fileCache
    .fetchFile({ ...base.sourceVersion, memoId: memo.id }, 'file')
    .catch(() => null);
  if (path)
    await actions.createEdit(step.account, memo.id, base, [{ pageIndex: 0, x: 0.1, y: 0.1, ...createOperation() }]);
}

const createChecklist = withFolder((step, { id: folderId }) => {
  const fields = {
    title: 'List',
    description: createMarker(step, 'memo'),
    checklistItems: [{ text: 'A' }, { text: 'B' }],
  };
  return actions.createMemo(step.account, { folderId, kind: 'checklist', ...fields });
});

const recordPhoto = withFolder((step, folder) => recordFile(step.phone, folder, createPhoto(step)));

export const USER_ACTIONS = {
  createChecklist,
  createAnotherChecklist: createChecklist,
  recordPhoto,
  recordAnotherPhoto: recordPhoto,
  changeTitle: withMemo((step, { id }) => actions.updateMemo(step.account, id, { title: createMarker(step, 'title') })),
  createComment: withMemo((step, { id }) =>
    actions.createComment(step.account, id, { body: `@Site ${createMarker(step, 'comment')}` }),
  ),
  toggleItem: withMemo(
    ({ account, random }, { id, checklistItems }) => {
      const item = random.pickItem(checklistItems);
      return actions.updateChecklist(account, id, { updatedItems: [{ id: item.id, done: !item.done }] });
    },
    ({ checklistItems }) => checklistItems.length > 0,
  ),
  moveMemo: withMemo(
    withFolder(({ account }, folder, memo) => actions.updateMemo(account, memo.id, { folderId: folder.id })),
  ),
  deleteMemo: withMemo(
    ({ account, random }, { id }) => random.isTrue(0.4) && actions.deleteMemo(account, id),
    // Deleting such a memo discards its file on purpose.
    ({ awaitingUpload }) => !awaitingUpload,
  ),
  replaceFile: withMemo(
    (step, memo) => replaceFile(step.account, memo, createSourceFile(step.phone, createPhoto(step))),
    isEditable,
  ),
  annotateDocument: withMemo(
    (step, memo) => editDocument(step, memo, () => ({ type: 'text', text: createMarker(step, 'mark') })),
    isEditable,
  ),
  signDocument: withMemo(
    (step, memo) =>
      editDocument(step, memo, () => ({
        type: 'signature',
        width: 0.5,
        height: 0.5,
        pngBase64: TEST_PNG_BASE64,
        signerName: createMarker(step, 'mark'),
      })),
    ({ versions }) => versions.length > 0,
  ),
  readMemo: withMemo(({ account }, { id }) => markMemosAsRead(account, [id])),
  changeFavorite: withFolder(({ account, random }, { id }) =>
    setFavorite(account, { targetType: 'folder', targetId: id }, random.isTrue(0.7)),
  ),
  retryRejected: withRejectedMemoId(({ account }, memoId) => retryRejectedChanges(account, memoId)),
  // It fails and changes nothing if the base file of an edit cannot be downloaded.
  saveRejected: withRejectedMemoId(
    withFolder(({ account }, folder, memoId) =>
      saveRejectedChangesToFolder(account, memoId, folder).catch(ignoreDownloadFailure),
    ),
  ),
};

function ignoreDownloadFailure(error) {
  if (error.name !== 'NetworkError' && !error.message.startsWith('GET')) throw error;
}

export const DEVICE_EVENTS = {
  changeConnection: ({ phone, random }) =>
    phone.device.network.setConnectionType(random.pickItem(['none', 'wifi', 'cellular'])),
  restartApp: ({ phone }) => phone.restart(),
  passTime: ({ phone }) => phone.device.clock.advance(120_000),
  setWrongTime: ({ phone, random }) => phone.device.clock.shiftTime(random.pickItem([-400, -1, 1, 400]) * DAY_MS),
  async signInAgain({ phone, random }) {
    if (!random.isTrue(0.3)) return;
    // A successful sign-in first signs out. A failed request leaves the session as it is.
    await phone.runtime.session.logIn({ email: phone.user.email, password: TEST_PASSWORD }).catch(() => undefined);
  },
};
