import { describeError } from '@project-documentation/translations';
import { useTranslation } from 'react-i18next';
import { DeviceFullError } from '../../files/free-space';
import { useLanguage } from '../../i18n/use-language';

export function useDescribeCaptureError(): (error: unknown) => string {
  const { t } = useTranslation('capture');
  const language = useLanguage();
  return (error) => (error instanceof DeviceFullError ? t('deviceFull') : describeError(error, language));
}
