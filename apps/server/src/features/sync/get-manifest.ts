import type { Manifest } from '@project-documentation/domain';
import { encodeCursor } from '../../database/pagination';
import { readSnapshot } from '../../database/transaction';
import type { RequestContext } from '../../request-context';
import { listProjectAccess } from '../access/project-access';
import { getCompany } from '../company/get-company';
import { listGroups } from '../groups/list-groups';
import { toProject } from '../projects/list-projects';
import { listChecklistTemplates } from '../templates/checklist-templates';
import { listTemplates } from '../templates/folder-templates';
import { listFormTemplates } from '../templates/form-templates';
import { listUsers } from '../users/list-users';
import { getEpoch } from './epoch';
import { getLatestCursor } from './project-cursor';

export function getManifest(context: RequestContext): Promise<Manifest> {
  return readSnapshot(context.database, async (database) => {
    const scope = { database, user: context.user };
    const epoch = await getEpoch(database);
    const accessList = await listProjectAccess(database, context.user);
    return {
      epoch,
      company: await getCompany(scope),
      projects: accessList.map((access) => ({
        ...toProject(access),
        cursor: encodeCursor(getLatestCursor(access, epoch)),
      })),
      users: await listUsers(scope),
      groups: await listGroups(scope),
      templates: await listTemplates(scope),
      formTemplates: await listFormTemplates(scope),
      checklistTemplates: await listChecklistTemplates(scope),
      services: {
        mail: context.mailSender !== null,
        push: Object.keys(context.pushSenders).length > 0,
        geocoder: context.geocoder !== null,
      },
    };
  });
}
