import { routes } from '@project-documentation/domain';
import {
  buildIdParams,
  createAdmin,
  createFolder,
  createGroup,
  createJpeg,
  createKeyClient,
  createProject,
  createTestClient,
  createUser,
  grantAccess,
  server,
  startUpload,
  uploadProcessedMemo,
  waitForJobs,
} from '..';
import { buildMemoReportInput, generateReport, STAMP_BASE64 } from '../document-requests';

/** The title, tag and comment of the fixture's memo. No response to a non-reader may contain it. */
export const CONFIDENTIAL_TEXT = 'confidential';

const createBearerClient = (accessToken: string) => createTestClient(server.url, { accessToken, refreshToken: null });

/** A company with one of everything. The admin owns the memo, upload and report, and a manager created the project. */
export async function createResources() {
  const admin = await createAdmin();
  const creatingManager = await createUser(admin, { role: 'manager' });
  const { project, folder } = await createProject(creatingManager);
  const plan = await uploadProcessedMemo(admin, folder, await createJpeg({ width: 80, height: 60 }));
  const pin = { planMemoId: plan.id, pageIndex: 0, x: 0.5, y: 0.5 };
  const memo = await uploadProcessedMemo(admin, folder, await createJpeg({ width: 80, height: 60 }), {
    title: CONFIDENTIAL_TEXT,
    tags: [CONFIDENTIAL_TEXT],
    pin,
  });
  await admin.request(routes.setCompanyLogo, { body: { imageBase64: STAMP_BASE64 } });
  const webhook = await admin.request(routes.createWebhook, {
    body: { url: `${server.url}/health`, events: ['memo-created'], active: false },
  });
  const { settings } = buildMemoReportInput(project);

  return {
    admin,
    creatingManager,
    project,
    folder,
    memo,
    webhook,
    colleague: (await createUser(admin)).user,
    group: await createGroup(admin, 'Office'),
    comment: await admin.request(routes.createComment, { ...buildIdParams(memo), body: { body: CONFIDENTIAL_TEXT } }),
    upload: await startUpload(admin, memo, Buffer.from('content')),
    report: (await generateReport(admin, buildMemoReportInput(project))).report,
    reportTemplate: await admin.request(routes.createReportTemplate, { body: { name: 'Report', settings } }),
    delivery: await admin.request(routes.sendTestEvent, buildIdParams(webhook)),
    manifest: await admin.request(routes.getManifest),
  };
}

export type Resources = Awaited<ReturnType<typeof createResources>>;

export async function createActors({ admin, creatingManager, project, folder, upload }: Resources) {
  const groupMember = await createUser(admin);
  await grantAccess(admin, project, await createGroup(admin, 'Site', [groupMember]), 'edit');
  const deactivatedAdmin = await createUser(admin, { role: 'admin' });
  await admin.request(routes.updateUser, { ...buildIdParams(deactivatedAdmin.user), body: { active: false } });
  const shareLink = await admin.request(routes.createShareLink, {
    body: { targetType: 'project', targetId: project.id },
  });
  await waitForJobs();

  return {
    admin,
    creatingManager,
    otherManager: await createUser(admin, { role: 'manager' }),
    noGrant: await createUser(admin),
    viewGrant: await createUser(admin, { target: project, level: 'view' }),
    editGrant: await createUser(admin, { target: project, level: 'edit' }),
    manageGrant: await createUser(admin, { target: project, level: 'manage' }),
    groupEditGrant: groupMember,
    folderManageGrant: await createUser(admin, { target: folder, level: 'manage' }),
    otherFolderGrant: await createUser(admin, { target: await createFolder(admin, project), level: 'manage' }),
    deactivatedAdmin,
    otherCompanyAdmin: await createAdmin(),
    readKey: await createKeyClient(admin, 'read'),
    writeKey: await createKeyClient(admin, 'write'),
    shareToken: createBearerClient(shareLink.token),
    uploadToken: createBearerClient(upload.uploadToken),
    noCredentials: createBearerClient(''),
  };
}

export type ActorName = keyof Awaited<ReturnType<typeof createActors>>;
