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
import { phoneHomeTranslations } from '@project-documentation/translations/phone-home';
import { phoneMemoTranslations } from '@project-documentation/translations/phone-memos';
import { planTranslations } from '@project-documentation/translations/phone-plans';
import { phoneProjectTranslations } from '@project-documentation/translations/phone-projects';
import { uploadTranslations } from '@project-documentation/translations/phone-uploads';

export const namespaces = {
  access: accessTranslations,
  accounts: accountTranslations,
  admin: adminTranslations,
  common: commonTranslations,
  defects: defectTranslations,
  forms: formTranslations,
  history: historyTranslations,
  home: phoneHomeTranslations,
  memos: phoneMemoTranslations,
  projects: phoneProjectTranslations,
  capture: captureTranslations,
  files: fileTranslations,
  uploads: uploadTranslations,
  documents: documentEditorTranslations,
  plans: planTranslations,
};
