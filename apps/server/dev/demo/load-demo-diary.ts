import {
  buildAnswerOperations,
  draftSiteDiary,
  findSiteDiaryTemplate,
  getLocalDate,
  routes,
  type Folder,
} from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { subDays } from 'date-fns';
import sharp from 'sharp';
import { requireRow } from '../../src/errors';
import { DEMO_ACCOUNTS, type DemoUser } from './demo-accounts';

const SIGNATURE_SVG = `<svg width="600" height="200"><path fill="none" stroke="#14224f" stroke-width="5" stroke-linecap="round"
  d="M30 160C50 20 70 20 85 130C110 20 130 20 140 150M220 40L200 160M280 40C200 90 200 100 270 155S300 90 325 125S360 150 380 50C370 170 400 90 420 135S500 100 570 110"/></svg>`;

/** Writes and signs yesterday's daily site report. */
export async function loadDemoDiary(manager: DemoUser, folder: Folder): Promise<void> {
  const { company, formTemplates, users } = await manager.request(routes.getManifest);
  const {
    id: formTemplateVersionId,
    name,
    fields,
  } = requireRow(findSiteDiaryTemplate(formTemplates, 'de')?.versions[0], 'the diary template');
  const date = getLocalDate(subDays(new Date(), 1), company.timeZone);
  const sources = await manager.request(routes.getDiarySources, { params: { id: folder.projectId, date } });
  const answers = {
    ...draftSiteDiary({ ...sources, date, fields, users, timeZone: company.timeZone }),
    workStart: '07:00',
    workEnd: '16:30',
    weather: ['Bewölkt'],
    temperature: 7.5,
    firms: [
      { firm: company.name, trade: 'Dachdeckung', headcount: 3 },
      { firm: 'Stuckateur Weiß', trade: 'Innenputz', headcount: 2 },
    ],
  };

  const { id } = await manager.request(routes.createMemo, {
    body: {
      folderId: folder.id,
      kind: 'form',
      title: `${name} ${formatDate(date, 'de')}`,
      formTemplateVersionId,
      diaryDate: date,
    },
  });
  const pngBase64 = (await sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer()).toString('base64');
  const signature = {
    type: 'formSignature',
    fieldId: 'signature',
    signerName: DEMO_ACCOUNTS.manager.displayName,
    pngBase64,
  } as const;
  await manager.request(routes.createEdit, {
    params: { id },
    body: { baseVersionId: null, operations: [...buildAnswerOperations(fields, {}, answers), signature] },
  });
}
