import type { Folder, Memo } from '@project-documentation/domain';
import { and, eq, not } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { isAnyOf } from '../../database/queries';
import { memos } from '../../database/schema';
import { readSnapshot } from '../../database/transaction';
import type { FileResponse } from '../../http/send-file';
import { omitIdempotency, type RequestContext } from '../../request-context';
import { runProjectTransaction } from '../../transactions/project-transaction';
import type { ProjectAccess } from '../access/project-access';
import { requireFolderLevel, requireProjectLevel, requireVisibleProject } from '../access/require-access';
import { appendAuditEvent } from '../audit/append-audit-event';
import { getCompany } from '../company/get-company';
import { EVIDENCE_PATHS, listEvidenceEntries } from '../evidence/evidence-entries';
import { getFolderRow } from '../folders/folder-rows';
import { listVisibleFolders } from '../folders/list-folders';
import { getPrincipalNames } from '../groups/list-groups';
import { selectMemos } from '../memos/select-memos';
import { listChecklistLines, listCommentLines, type TextSettings } from '../printing/memo-texts';
import { planExport, type ExportedMemo } from './plan-export';
import { createZipStream, type ZipEntry } from './zip-stream';

const INDEX_PATH = 'index.html';
const TABLE_PATH = 'memos.xlsx';

interface ExportQuery {
  folderId?: string;
  allVersions?: boolean;
  evidence?: boolean;
}

/** Returns the access and the name of what is exported. */
function authorizeExport(
  context: RequestContext,
  projectId: string,
  { folderId, evidence }: ExportQuery,
): Promise<{ access: ProjectAccess; title: string }> {
  return runProjectTransaction(omitIdempotency(context), projectId, async (transaction) => {
    const { database, user, project, projectLevel, levelsByFolderId } = transaction;
    const folder = folderId ? await getFolderRow(database, folderId) : null;
    requireVisibleProject(transaction);
    if (folder) requireFolderLevel(transaction, folder, 'view');
    if (evidence) requireProjectLevel(transaction, 'manage');
    const title = (folder ?? project).name;
    await appendAuditEvent(transaction, { type: 'project-exported', subjectId: projectId, name: title });
    return { access: { user, project, projectLevel, levelsByFolderId }, title };
  });
}

async function selectContent(
  database: Database,
  access: ProjectAccess,
  { folderId, evidence }: ExportQuery,
): Promise<{ folders: Folder[]; memos: Memo[] }> {
  const visibleFolders = await listVisibleFolders(database, access, { includeDeleted: evidence });
  const folders = visibleFolders.filter(({ pathIds }) => !folderId || pathIds.includes(folderId));
  const readableIds = folders.filter(({ level }) => level !== null).map(({ id }) => id);
  const condition = and(
    eq(memos.projectId, access.project.id),
    isAnyOf(memos.folderId, readableIds),
    not(memos.awaitingUpload),
    not(evidence ? memos.erased : memos.deleted),
  );
  return { folders, memos: await selectMemos({ database, user: access.user }, condition) };
}

function listMemoEntries({ memo, files, textPath }: ExportedMemo, settings: TextSettings): ZipEntry[] {
  if (!textPath)
    return files.map(({ path, version }) => ({
      path,
      content: version,
      modifiedAt: version.number === 1 ? memo.createdAt : version.createdAt,
    }));
  const paragraphs = [
    memo.title,
    memo.description,
    listChecklistLines(memo, settings).join('\n'),
    ...listCommentLines(memo, settings),
  ];
  return [
    {
      path: textPath,
      content: Buffer.from(`${paragraphs.filter(Boolean).join('\n\n')}\n`),
      modifiedAt: memo.createdAt,
    },
  ];
}

export async function exportProject(
  context: RequestContext,
  projectId: string,
  query: ExportQuery,
): Promise<FileResponse> {
  const { evidence = false, allVersions = false } = query;
  const { access, title } = await authorizeExport(context, projectId, query);
  const content = await readSnapshot(context.database, (database) => selectContent(database, access, query));
  // In an evidence export, every file in a folder is covered by the history. Notes are in the history itself.
  const reservedPaths = [INDEX_PATH, TABLE_PATH, ...(evidence ? Object.values(EVIDENCE_PATHS) : [])];
  const folders = planExport(content.folders, content.memos, {
    allVersions: allVersions || evidence,
    hasTextFiles: !evidence,
    reservedPaths,
  });

  const { name: companyName, timeZone } = await getCompany(context);
  const settings = { language: context.user.language, timeZone, namesById: await getPrincipalNames(context) };
  const { indexPage, memoTable } = await context.taskPool.runTask(
    'renderExportOverview',
    {
      ...settings,
      title,
      companyName,
      folders,
    },
    { companyId: context.user.companyId },
  );
  const entries: ZipEntry[] = [
    { path: INDEX_PATH, content: Buffer.from(indexPage) },
    { path: TABLE_PATH, content: Buffer.from(memoTable) },
    ...folders.flatMap((folder) => folder.memos.flatMap((memo) => listMemoEntries(memo, settings))),
  ];
  // The checkpoint is written after the content was read, so that it covers every exported file.
  const evidenceEntries = evidence ? await listEvidenceEntries(context, projectId, entries) : [];

  const stream = createZipStream(
    context.storage,
    folders.map(({ directoryPath }) => directoryPath),
    [...evidenceEntries, ...entries],
  );
  return { content: stream, mimeType: 'application/zip', fileName: `${title}.zip` };
}
