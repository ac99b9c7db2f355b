import { getLocalDate, type Manifest, type Project, type User } from '@project-documentation/domain';
import { createContext, useContext } from 'react';
import { commonText } from '../i18n/texts';

interface CompanyData extends Manifest {
  currentUser: User;
  /** Today in the company's time zone. */
  currentDate: string;
  findName: (userOrGroupId: string) => string | undefined;
  getName: (userOrGroupId: string) => string;
  findProject: (projectId: string | undefined) => Project | undefined;
}

export const CompanyContext = createContext<CompanyData | null>(null);

export function buildCompanyData(manifest: Manifest, sessionUser: User): CompanyData {
  const namesById = new Map([
    ...manifest.users.map(({ id, displayName }) => [id, displayName] as const),
    ...manifest.groups.map(({ id, name }) => [id, name] as const),
  ]);
  const projectsById = new Map<string | undefined, Project>(manifest.projects.map((project) => [project.id, project]));
  return {
    ...manifest,
    currentUser: manifest.users.find(({ id }) => id === sessionUser.id) ?? sessionUser,
    get currentDate() {
      return getLocalDate(new Date(), manifest.company.timeZone);
    },
    findName: (id) => namesById.get(id),
    getName: (id) => namesById.get(id) ?? commonText.unknownUser,
    findProject: (projectId) => projectsById.get(projectId),
  };
}

export function useCompany(): CompanyData {
  const companyData = useContext(CompanyContext);
  if (!companyData) throw new Error('useCompany requires CompanyContext');
  return companyData;
}
