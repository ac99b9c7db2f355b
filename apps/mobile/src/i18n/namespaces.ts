import { accessTranslations } from '@project-documentation/translations/access';
import { accountTranslations } from '@project-documentation/translations/accounts';
import { adminTranslations } from '@project-documentation/translations/admin';
import { commonTranslations } from '@project-documentation/translations/common';
import { defectTranslations } from '@project-documentation/translations/defects';
import { documentEditorTranslations } from '@project-documentation/translations/document-editor';
import { formTranslations } from '@project-documentation/translations/forms';
import { historyTranslations } from '@project-documentation/translations/history';
import { captureTranslations } from '@project-documentation/translations/phone-capture';
import { fileTranslations } from '@project-documentation/translations/phone-files';
import { homeTranslations } from '@project-documentation/translations/home';
import { memoTranslations } from '@project-documentation/translations/memos';
import { planTranslations } from '@project-documentation/translations/plans';
import { projectTranslations } from '@project-documentation/translations/projects';
import { uploadTranslations } from '@project-documentation/translations/phone-uploads';

export const namespaces = {
  access: accessTranslations,
  accounts: accountTranslations,
  admin: adminTranslations,
  common: commonTranslations,
  defects: defectTranslations,
  forms: formTranslations,
  history: historyTranslations,
  home: homeTranslations,
  memos: memoTranslations,
  projects: projectTranslations,
  capture: captureTranslations,
  files: fileTranslations,
  uploads: uploadTranslations,
  documents: documentEditorTranslations,
  plans: planTranslations,
};
