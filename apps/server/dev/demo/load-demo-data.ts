import {
  DEFAULT_TIME_ZONE,
  getLocalDate,
  routes,
  type CreateMemoInput,
  type Folder,
} from '@project-documentation/domain';
import { addDays, set, subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { users as usersTable } from '../../src/database/schema';
import { requireRow } from '../../src/errors';
import { isFfmpegAvailable } from '../../src/features/media/ffmpeg';
import type { Services } from '../../src/services';
import { createDemoMemo } from './create-demo-memo';
import { createDemoUsers, DEMO_ACCOUNTS, type DemoUsers } from './demo-accounts';
import { DEMO_PROJECTS, type DemoMemo, type DemoProject } from './demo-projects';
import { loadDemoDiary } from './load-demo-diary';

const MEMOS_PER_DAY = 4;
const UNREAD_MEMO_COUNT = 6;
const DIARY_FOLDER_PATH = 'Bautagebuch';
const FAVORITE_FOLDER_PATH = 'Baustellenfotos/Dach';

interface DemoCompany {
  users: DemoUsers;
  siteGroupId: string;
  hasFfmpeg: boolean;
  /** Counts down, so that the last memo is the newest. */
  remainingMemoCount: number;
}

function buildDefectFields(
  { defect }: DemoMemo,
  planMemoId: string | undefined,
  siteGroupId: string,
): Pick<CreateMemoInput, 'pin' | 'defect'> {
  if (!defect || !planMemoId) return {};
  return {
    pin: { planMemoId, pageIndex: 0, x: defect.x, y: defect.y },
    defect: {
      status: defect.isResolved ? 'resolved' : 'open',
      assignee: defect.firm ? { type: 'firm', name: defect.firm } : { type: 'group', id: siteGroupId },
      dueDate: getLocalDate(addDays(new Date(), defect.dueInDays), DEFAULT_TIME_ZONE),
    },
  };
}

async function loadMemos(
  company: DemoCompany,
  folders: Folder[],
  memosByFolderPath: DemoProject['memosByFolderPath'],
): Promise<void> {
  const { users } = company;
  let planMemoId: string | undefined;
  for (const [path, demoMemos] of Object.entries(memosByFolderPath)) {
    const folderId = requireRow(
      folders.find((folder) => folder.path === path),
      `folder ${path}`,
    ).id;
    for (const demoMemo of demoMemos) {
      const index = --company.remainingMemoCount;
      if (['video', 'audio'].includes(demoMemo.content) && !company.hasFfmpeg) continue;
      const day = subDays(new Date(), Math.floor(index / MEMOS_PER_DAY));
      const createdAt = set(day, { hours: 14 - 2 * (index % MEMOS_PER_DAY), minutes: (index * 17) % 60 }).toISOString();
      const crewMember = index % 3 === 1 ? users.carpenter : users.roofer;
      const author =
        demoMemo.defect || ['plan', 'note', 'table'].includes(demoMemo.content) ? users.manager : crewMember;

      const fields = {
        folderId,
        createdAt,
        imported: index >= UNREAD_MEMO_COUNT,
        ...buildDefectFields(demoMemo, planMemoId, company.siteGroupId),
      };
      const { id } = await createDemoMemo(author, demoMemo, fields);
      if (demoMemo.content === 'plan') planMemoId = id;
      for (const [name, body] of demoMemo.comments ?? [])
        await users[name].request(routes.createComment, { params: { id }, body: { body } });
    }
  }
}

async function loadProject(
  company: DemoCompany,
  { templateName, isArchived, memosByFolderPath, ...fields }: DemoProject,
): Promise<void> {
  const { admin, manager } = company.users;
  const { items: templates } = await admin.request(routes.listTemplates);
  const templateId = requireRow(
    templates.find(({ name }) => name === templateName),
    `template ${templateName}`,
  ).id;
  await admin.request(routes.updateTemplate, {
    params: { id: templateId },
    body: { defaultGrants: [{ groupId: company.siteGroupId, level: 'edit' }] },
  });

  const { id } = await manager.request(routes.createProject, { body: { ...fields, templateId } });
  const { items: folders } = await manager.request(routes.listFolders, { params: { id } });
  await loadMemos(company, folders, memosByFolderPath);
  if (isArchived) await manager.request(routes.archiveProject, { params: { id } });

  const favoriteFolder = folders.find(({ path }) => path === FAVORITE_FOLDER_PATH);
  if (!favoriteFolder) return;
  await loadDemoDiary(
    manager,
    requireRow(
      folders.find(({ path }) => path === DIARY_FOLDER_PATH),
      `folder ${DIARY_FOLDER_PATH}`,
    ),
  );
  for (const user of Object.values(company.users)) {
    await user.request(routes.addFavorite, { params: { targetType: 'project', targetId: id } });
    await user.request(routes.addFavorite, { params: { targetType: 'folder', targetId: favoriteFolder.id } });
  }
}

/** Creates the demo company through the HTTP API, unless its admin exists. */
export async function loadDemoDataOnce({ database, settings }: Services): Promise<void> {
  if ((await database.$count(usersTable, eq(usersTable.email, DEMO_ACCOUNTS.admin.email))) > 0) return;
  console.log('Loading demo data');
  const users = await createDemoUsers(`http://127.0.0.1:${settings.port}`);
  const group = await users.admin.request(routes.createGroup, {
    body: { name: 'Site', memberIds: [users.roofer.userId, users.carpenter.userId] },
  });
  const remainingMemoCount = DEMO_PROJECTS.flatMap((project) => Object.values(project.memosByFolderPath).flat()).length;
  const company = { users, siteGroupId: group.id, hasFfmpeg: await isFfmpegAvailable(), remainingMemoCount };
  for (const project of DEMO_PROJECTS) await loadProject(company, project);
}
