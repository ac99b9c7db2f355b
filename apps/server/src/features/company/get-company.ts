import type { Company } from '@project-documentation/domain';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { getOnlyRow, prepareQuery } from '../../database/queries';
import { companies, companyLogos } from '../../database/schema';
import { requireRow } from '../../errors';
import type { FileResponse } from '../../http/send-file';

/** Both a request context and a transaction have this shape. */
export interface CompanyScope {
  database: Database;
  user: { companyId: string };
}

const selectCompany = prepareQuery('select_company', (database) =>
  database
    .select()
    .from(companies)
    .where(eq(companies.id, sql.placeholder('companyId'))),
);

export function getCompany({ database, user }: CompanyScope): Promise<Company> {
  return selectCompany(database, user).then(getOnlyRow);
}

export async function findCompanyLogo({ database, user }: CompanyScope): Promise<Buffer | undefined> {
  const [logo] = await database.select().from(companyLogos).where(eq(companyLogos.companyId, user.companyId));
  return logo?.png;
}

export async function getLogoFile(scope: CompanyScope): Promise<FileResponse> {
  return { content: requireRow(await findCompanyLogo(scope), 'the logo'), mimeType: 'image/png', fileName: 'logo.png' };
}
