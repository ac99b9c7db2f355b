import type { Language } from '@project-documentation/domain';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import type { ProjectRow } from '../../database/schema';
import { findCompanyLogo, getCompany, type CompanyScope } from '../company/get-company';
import { writePrintImage, type PrintImage } from './print-images';

export interface Letterhead {
  companyName: string;
  text: string;
  logo?: PrintImage;
}

export type LabelRow = [label: string, value: string];

export async function getLetterhead(scope: CompanyScope, directory: string, text = ''): Promise<Letterhead> {
  const logo = await findCompanyLogo(scope);
  return { companyName: (await getCompany(scope)).name, text, logo: logo && (await writePrintImage(directory, logo)) };
}

export function listProjectRows(project: ProjectRow, language: Language): LabelRow[] {
  const { labels } = documentTranslations[language];
  const rows: LabelRow[] = [
    [labels.project, project.name],
    [labels.projectNumber, project.projectNumber ?? ''],
    [labels.customer, project.customerName ?? ''],
    [labels.address, project.address ?? ''],
  ];
  return rows.filter(([, value]) => value !== '');
}
