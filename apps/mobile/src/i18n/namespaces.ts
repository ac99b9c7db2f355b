import { commonTranslations } from '@project-documentation/translations/common';

export const namespaces = {
  common: commonTranslations,
};
